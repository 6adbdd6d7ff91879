import { setTimeout as sleep } from 'node:timers/promises';
import { filesWith, openApp, openWarehouse } from '../../test/support/app';
import { failing, memoryStorage } from '../../test/support/memoryStorage';
import { selectTotals, selectWorkedLines } from './draft/selectors';
import { selectSettings } from './settings/selectors';
import { rolePicked } from './settings/slice';
import { writesRetried } from './storageHealth';

const DRAFT = 'zidar:warehouseDraft';

async function usedStorage(changeDraftRow = (row) => row) {
  const app = await openWarehouse();
  app.add('wall-20', '130');
  await app.settle();
  const { rows } = app.storage;
  return memoryStorage(rows.set(DRAFT, changeDraftRow(rows.get(DRAFT))));
}

async function expectStop(storage, kind) {
  const before = new Map(storage.rows);
  await expect(openApp({ storage })).rejects.toThrow(kind);
  await sleep(20);
  expect(storage.written).toEqual([]);
  expect(storage.rows).toEqual(before);
}

afterEach(() => jest.restoreAllMocks());

test("each role's draft survives a restart, exactly as typed", async () => {
  let app = await openApp();
  app.add('wall-20', '12,');
  app.add('wall-20', '1.250');
  const customerLines = app.lines();
  app.dispatch(rolePicked('warehouse'));
  app.add('pillar-30', '7');

  app = await app.restart();
  expect(app.select(selectTotals).pieces).toBe(7);
  app.dispatch(rolePicked('customer'));
  expect(app.lines()).toEqual(customerLines);
  expect(app.select(selectTotals)).toMatchObject({ pieces: 120, linesLeftOut: 1 });
});

test.each(['getAllKeys', 'multiGet'])(
  'a failed %s writes nothing, and a retry finds the data',
  async (call) => {
    const storage = await usedStorage();
    storage.before = failing(call);
    await expectStop(storage, 'readFailed');
    storage.before = failing();
    expect((await openApp({ storage })).select(selectTotals).pieces).toBe(130);
  },
);

test('a listed row that comes back empty is a failed read', async () => {
  const storage = await usedStorage();
  storage.multiGet = async (keys) => keys.map((key) => [key, null]);
  await expectStop(storage, 'readFailed');
});

test("a read slower than redux-persist's own timeout loses nothing", async () => {
  const storage = await usedStorage();
  jest.useFakeTimers();
  storage.before = (call) => call === 'multiGet' && new Promise((done) => setTimeout(done, 60_000));
  const opening = openApp({ storage });
  await jest.advanceTimersByTimeAsync(59_000);
  expect(storage.written).toEqual([]);
  await jest.advanceTimersByTimeAsync(2000);
  jest.useRealTimers();
  expect((await opening).select(selectTotals).pieces).toBe(130);
});

test('a newer format writes nothing, even beside a corrupt row', async () => {
  const storage = await usedStorage(() => '{"version":2,"shape":"unknown"}');
  storage.rows.set('zidar:prices', '{');
  await expectStop(storage, 'newerFormat');
});

test.each([
  ['cut short', (row) => row.slice(0, 40)],
  ['empty', () => ''],
  ['of the wrong shape', (row) => row.replace('"pc"', '"bag"')],
])('a row that is %s is kept aside, reported once, and the rest loads', async (_name, damage) => {
  const storage = await usedStorage(damage);
  const damaged = storage.rows.get(DRAFT);
  const app = await openApp({ storage });
  expect(app.state().storageHealth.damaged).toEqual(['warehouseDraft']);
  expect(app.select(selectSettings)).toMatchObject({ role: 'warehouse', vatPicked: true });
  expect((await app.restart()).state().storageHealth.damaged).toEqual([]);
  expect([...storage.rows].filter(([key]) => key.startsWith('zidar-damaged:'))).toEqual([
    [expect.stringContaining(DRAFT), damaged],
  ]);
});

test('a corrupt row that cannot be kept aside is not written over', async () => {
  const storage = await usedStorage(() => '{');
  storage.before = failing('setItem');
  await expectStop(storage, 'cannotSetAside');
});

test('a failed write is reported until a retry succeeds', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await openApp();
  await app.settle();
  app.storage.before = failing('setItem');
  app.add('wall-20', '5');
  await app.settle();
  app.dispatch(writesRetried());
  await app.settle();
  expect(app.state().storageHealth.unwritten).toContain('customerDraft');

  app.storage.before = failing();
  app.dispatch(writesRetried());
  await app.settle();
  expect(app.state().storageHealth.unwritten).toEqual([]);
  expect((await app.restart()).select(selectTotals).pieces).toBe(50);
});

test('a line whose product or pallet size has left the catalog says so, and is kept', async () => {
  let app = await openApp();
  for (const id of ['wall-15', 'wall-20', 'wall-25']) app.add(id, '2');
  app = await app.restart({
    files: filesWith({ 'wall-15': null, 'wall-20': { allowedPallets: ['120x120'] } }),
  });
  expect(app.select(selectWorkedLines)).toMatchObject([
    { status: 'discontinued' },
    { problem: { kind: 'palletWithdrawn' } },
    { figures: { pieces: 25 } },
  ]);
  expect((await app.restart({ files: filesWith() })).select(selectTotals).pieces).toBe(70);
});
