import { setImmediate as nextTurn } from 'node:timers/promises';
import { openApp, openWarehouse } from '../../../test/support/app';
import { dice } from '../../../test/support/dice';
import { memoryStorage } from '../../../test/support/memoryStorage';
import { summarise } from '../../utils/orders/listing';
import { selectDraft } from '../draft/selectors';
import { saveOrder } from './saveOrder';
import { selectOrders } from './selectors';
import { amendOrder, deleteOrder, openOrder } from './thunks';

const STEPS = 4000;
const CRASHED = 'crashed';
const roll = dice(5);

const snapshot = (app) =>
  new Map(
    app
      .select(selectOrders)
      .map((order) => [order.id, `${order.clientLabel}: ${summarise(order).totals.pieces}`]),
  );

/** One run of the app, on a storage that is slow, fails, and may lose power before or after any write. */
async function launch(disk, seen) {
  for (;;) {
    const storage = memoryStorage(new Map(disk));
    const run = {};
    const powerCut = new Promise((resolve) => {
      run.crash = () => resolve(void (run.disk ??= new Map(storage.rows)));
    });
    storage.before = async (call) => {
      for (let turns = roll(3); turns > 0; turns--) await nextTurn();
      if (run.app && roll(50) === 0) run.crash();
      if (roll(8) === 0) throw new Error(`${call} failed`);
    };
    for (const call of ['setItem', 'removeItem']) {
      const write = storage[call];
      storage[call] = (...args) => write(...args).then(() => roll(50) === 0 && run.crash());
    }
    try {
      run.app = await openApp({ storage });
    } catch (error) {
      expect([error.message, storage.written]).toEqual(['readFailed', []]);
      seen.failedReads++;
      continue;
    }
    run.attempt = async (thunk) => {
      const result = await Promise.race([run.app.dispatch(thunk), powerCut]);
      return run.disk ? CRASHED : result;
    };
    return run;
  }
}

/** Picks a write, and says which order it changes and into what. A copy's id is not known yet. */
function nextWrite(app, confirmed, step) {
  const id = [...confirmed.keys()][roll(confirmed.size + 1)];
  const choice = roll(10);
  if (id && (choice < 2 || confirmed.size > 25))
    return { thunk: deleteOrder(id), id, outcome: undefined };
  if (id && choice < 4) {
    const outcome = confirmed.get(id).replace(/^[^:]*/, `Renamed ${step}`);
    return { thunk: amendOrder(id, { clientLabel: `Renamed ${step}` }), id, outcome };
  }
  if (choice < 8)
    app.dispatch(openOrder(choice < 6 ? (id ?? null) : null, { discardUnsaved: true }));
  app.type(app.lines()[0]?.id ?? app.add('wall-20'), String(step));
  const asCopy = roll(5) === 0;
  return {
    thunk: saveOrder(`Site ${step}`, { asCopy }),
    id: asCopy ? undefined : app.select(selectDraft).id,
    outcome: `Site ${step}: ${step}`,
  };
}

test('through failures and power cuts, every confirmed save is there and no deleted order comes back', async () => {
  const errors = jest.spyOn(console, 'error').mockImplementation();
  const first = await openWarehouse();
  await first.settle();
  const seen = { confirmed: 0, refused: 0, crashes: 0, failedReads: 0 };
  const confirmed = new Map();
  let run = await launch(first.storage.rows, seen);

  for (let step = 1; step <= STEPS; step++) {
    const { thunk, id, outcome } = nextWrite(run.app, confirmed, step);
    const result = await run.attempt(thunk);
    if (result === CRASHED) run = await launch(run.disk, seen);

    const found = snapshot(run.app);
    const target = id ?? [...found.keys()].find((key) => !confirmed.has(key));
    // A write cut off by a crash may have landed or not. Nothing else may differ.
    const landed =
      result === CRASHED ? found.get(target) === outcome : result === 'saved' || result === true;
    if (landed && outcome) confirmed.set(target, outcome);
    if (landed && !outcome) confirmed.delete(target);
    expect(Object.fromEntries(found)).toEqual(Object.fromEntries(confirmed));
    expect(run.app.state().storageHealth.damaged).toEqual([]);
    seen[result === CRASHED ? 'crashes' : landed ? 'confirmed' : 'refused']++;
  }

  await run.app.settle();
  errors.mockRestore();
  expect(seen.confirmed).toBeGreaterThan(3000);
  expect(Math.min(seen.refused, seen.crashes, seen.failedReads)).toBeGreaterThan(10);
});
