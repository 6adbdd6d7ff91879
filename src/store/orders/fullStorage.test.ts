import { launchApp, openApp } from '../../../test/support/app';
import { storedRows } from '../../../dev/sampleUse';
import { memoryStorage } from '../../../test/support/memoryStorage';
import { saveOpenOrder, saveOrder } from './saveOrder';
import { selectOpenOrder, selectOrderCount, selectOrders, selectOrdersLoading } from './selectors';
import { deleteOrder, openOrder } from './thunks';

let rows;
const openFull = (stored = new Map(rows)) => openApp({ storage: memoryStorage(stored) });
const launchFull = (stored = new Map(rows)) => launchApp({ storage: memoryStorage(stored) });
const orderKeys = () => [...rows.keys()].filter((key) => key.startsWith('zidar:order:'));
const numberOf = ({ clientLabel }) => Number(clientLabel.split(' ').at(-1));

beforeAll(async () => {
  rows = await storedRows({ role: 'warehouse', lines: 30, orders: 500 });
});

test('500 orders of 30 lines survive a restart on a storage that refuses rows over 2 MB', async () => {
  const orders = (await openFull()).select(selectOrders);
  expect(orders.map((order) => [numberOf(order), order.lines.length])).toEqual(
    Array.from({ length: 500 }, (_, index) => [500 - index, 30]),
  );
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

test.each([
  ['the oldest', 0],
  ['a recent', -2],
])('%s order, corrupt, is kept aside and leaves the other 499 readable', async (_name, index) => {
  const key = orderKeys().at(index);
  const corrupt = rows.get(key).replace('"savedTerms":3', '"savedTerms":99');
  const app = await openFull(new Map(rows).set(key, corrupt));
  expect([app.select(selectOrderCount), app.state().storageHealth.damaged]).toEqual([
    499,
    ['order'],
  ]);
  expect([...app.storage.rows].filter(([other]) => other.endsWith(key))).toEqual([
    [expect.stringMatching(/^zidar-damaged:/), corrupt],
  ]);
});

test('an old order in a newer format stops the launch before anything is written', async () => {
  const [key] = orderKeys();
  const storage = memoryStorage(
    new Map(rows).set(key, rows.get(key).replace('"version":1', '"version":12')),
  );
  await expect(launchApp({ storage })).rejects.toThrow('newerFormat');
  expect(storage.written).toEqual([]);
});

describe('before the older orders have loaded', () => {
  test('the store has the newest, and the open one however old', async () => {
    const before = await openFull();
    before.dispatch(openOrder(before.select(selectOrders).at(-1).id));
    await before.settle();
    const app = await launchFull(before.storage.rows);
    expect(app.select(selectOrdersLoading)).toBe(true);
    expect(app.select(selectOrders).slice(0, 3).map(numberOf)).toEqual([500, 499, 498]);
    expect(numberOf(app.select(selectOpenOrder))).toBe(1);
    await app.ordersLoaded();
    expect([app.select(selectOrdersLoading), app.select(selectOrderCount)]).toEqual([false, 500]);
  });

  test('a 501st order is still refused', async () => {
    const app = await launchFull();
    expect(await app.dispatch(saveOrder('Copy', { asCopy: true }))).toBe('tooManyOrders');
  });

  test('a deleted order does not come back with them', async () => {
    const app = await launchFull();
    await app.dispatch(deleteOrder(app.select(selectOrders)[1].id));
    expect(app.select(selectOrders).map(numberOf)).not.toContain(499);
    expect(app.select(selectOrderCount)).toBe(499);
  });
});
