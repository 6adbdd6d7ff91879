import { openApp } from '../../../test/support/app';
import { storedRows } from '../../../dev/sampleUse';
import { memoryStorage } from '../../../test/support/memoryStorage';
import { saveOpenOrder, saveOrder } from './saveOrder';
import { selectOrderCount, selectOrders } from './selectors';
import { openOrder } from './thunks';

let rows;
const openFull = (stored = new Map(rows)) => openApp({ storage: memoryStorage(stored) });

beforeAll(async () => {
  rows = await storedRows({ role: 'warehouse', lines: 30, orders: 500 });
});

test('500 orders of 30 lines survive a restart on a storage that refuses rows over 2 MB', async () => {
  const orders = (await openFull()).select(selectOrders);
  expect(
    orders.map(({ clientLabel, lines }) => [Number(clientLabel.split(' ').at(-1)), lines.length]),
  ).toEqual(Array.from({ length: 500 }, (_, index) => [500 - index, 30]));
});

test('the 501st order is refused and its draft kept, while a saved one can still change', async () => {
  const app = await openFull();
  expect(await app.dispatch(saveOpenOrder())).toBe(true);
  expect(await app.dispatch(saveOrder('Copy', { asCopy: true }))).toBe('tooManyOrders');
  app.dispatch(openOrder(null));
  app.add('wall-20', '5');
  expect(await app.dispatch(saveOrder('One more'))).toBe('tooManyOrders');
  const restarted = await app.restart();
  expect([restarted.select(selectOrderCount), restarted.lines().length]).toEqual([500, 1]);
});

test('a keystroke writes the draft and no order', async () => {
  const app = await openFull();
  await app.settle();
  app.storage.written = [];
  app.type(app.lines()[0].id, '77');
  await app.settle();
  expect(app.storage.written).toEqual(['zidar:warehouseDraft']);
});

test('one corrupt order leaves the other 499 readable', async () => {
  const key = [...rows.keys()].find((candidate) => candidate.startsWith('zidar:order:'));
  const app = await openFull(
    new Map(rows).set(key, rows.get(key).replace('"savedTerms":3', '"savedTerms":99')),
  );
  expect([app.select(selectOrderCount), app.state().storageHealth.damaged]).toEqual([
    499,
    ['order'],
  ]);
});
