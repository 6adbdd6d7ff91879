import { setTimeout as sleep } from 'node:timers/promises';
import { filesWith, openApp, openWarehouse } from '../../../test/support/app';
import { failing } from '../../../test/support/memoryStorage';
import { summarise } from '../../utils/orders/listing';
import { selectBill, selectTotals } from '../draft/selectors';
import { rolePicked, vatRatePicked } from '../settings/slice';
import { saveOpenOrder, saveOrder } from './saveOrder';
import {
  selectHasOlderPrices,
  selectHasUnsavedWork,
  selectOpenOrder,
  selectOrders,
} from './selectors';
import { deleteOrder, openOrder, setStatus, updateToTodaysPrices } from './thunks';

/** 100 of Wall block 20, saved and still open. */
async function withSavedOrder() {
  const app = await openWarehouse();
  const lineId = app.add('wall-20', '100');
  await app.dispatch(saveOrder('Site A'));
  return { app, lineId, order: app.select(selectOpenOrder) };
}

const listed = (app) =>
  app
    .select(selectOrders)
    .map((order) => [order.clientLabel, order.status, summarise(order).totals.pieces]);

test('an order outlives changes to the price, the VAT rate and the product, and its removal', async () => {
  const saved = await withSavedOrder();
  let { app } = saved;
  app.dispatch(openOrder(null));
  app.price('wall-20', '9');
  app.dispatch(vatRatePicked('0.21'));
  for (const change of [{ weightKg: '30' }, null]) {
    app = await app.restart({ files: filesWith({ 'wall-20': change }) });
    expect(app.select(selectOrders)).toEqual([saved.order]);
    app.dispatch(openOrder(saved.order.id));
    expect(app.select(selectTotals).weightKg).toBe('1850');
    expect(app.select(selectBill).total).toBe('595.00');
    expect(app.select(selectHasUnsavedWork)).toBe(false);
  }
});

test("a line added to an order takes today's price, and the rest only on request", async () => {
  const { app } = await withSavedOrder();
  expect(app.select(selectHasOlderPrices)).toBe(false);
  app.price('wall-20', '6');
  app.dispatch(vatRatePicked('0.21'));
  app.add('wall-20', '10');
  await app.dispatch(saveOpenOrder());
  const [stored] = (await app.restart()).select(selectOrders);
  expect(summarise(stored).bill).toMatchObject({ net: '560.00', vatRate: '0.19' });

  expect(app.select(selectHasOlderPrices)).toBe(true);
  app.dispatch(updateToTodaysPrices());
  expect(app.select(selectBill)).toMatchObject({ net: '660.00', total: '798.60' });
  expect([app.select(selectHasOlderPrices), app.select(selectHasUnsavedWork)]).toEqual([
    false,
    true,
  ]);
  await app.undo();
  expect(app.select(selectHasUnsavedWork)).toBe(false);
});

test('an order saved before any VAT rate was picked is never priced on the default', async () => {
  const app = await openApp();
  app.dispatch(rolePicked('warehouse'));
  const id = app.add('wall-20', '100');
  await app.dispatch(saveOrder('Site A'));
  app.dispatch(vatRatePicked('0.21'));
  app.edit(id, { kind: 'override', price: { amount: '5', basis: 'piece' } });
  expect(app.select(selectBill).total).toBe('605.00');
});

test('Save updates the order and keeps its status, and a copy is a new draft', async () => {
  const { app, lineId, order } = await withSavedOrder();
  app.type(lineId, '200');
  await Promise.all([app.dispatch(setStatus(order.id, 'quoted')), app.dispatch(saveOpenOrder())]);
  app.type(lineId, '300');
  await app.dispatch(saveOrder('Site B', { asCopy: true }));
  expect(app.select(selectOpenOrder).clientLabel).toBe('Site B');
  expect(listed(await app.restart())).toEqual([
    ['Site B', 'draft', 300],
    ['Site A', 'quoted', 200],
  ]);
});

test('two saves at once make one order', async () => {
  const app = await openWarehouse();
  app.add('wall-20', '1');
  await Promise.all([app.dispatch(saveOrder('Site A')), app.dispatch(saveOrder('Site A'))]);
  expect(listed(app)).toEqual([['Site A', 'draft', 1]]);
});

test('"Saved" waits for the write, and what is typed meanwhile stays unsaved', async () => {
  const app = await openWarehouse();
  const id = app.add('wall-20', '100');
  app.storage.before = () => sleep(10);
  const saving = app.dispatch(saveOrder('Site A'));
  app.type(id, '101');
  expect([app.state().notice, listed(app)]).toEqual([null, []]);
  await saving;
  expect(app.state().notice.message).toBe('orders.saved');
  expect(listed(app)).toEqual([['Site A', 'draft', 100]]);
  expect([app.select(selectTotals).pieces, app.select(selectHasUnsavedWork)]).toEqual([101, true]);
});

test('a failed save, status change or delete says so and changes nothing', async () => {
  const { app, lineId, order } = await withSavedOrder();
  app.type(lineId, '200');
  await app.settle();
  app.storage.before = failing('setItem', 'removeItem');
  for (const [thunk, message] of [
    [setStatus(order.id, 'quoted'), 'orders.statusFailed'],
    [deleteOrder(order.id), 'orders.deleteFailed'],
    [saveOpenOrder(), 'orders.writeFailed'],
  ]) {
    await app.dispatch(thunk);
    expect([app.state().notice.message, app.select(selectOrders)]).toEqual([message, [order]]);
  }
  app.storage.before = failing();
  await app.undo();
  expect(listed(app)).toEqual([['Site A', 'draft', 200]]);
});

test('unsaved work is not replaced unless the user says so, and then with Undo', async () => {
  const { app, lineId, order } = await withSavedOrder();
  app.type(lineId, '100,0');
  expect(app.select(selectHasUnsavedWork)).toBe(false);
  app.type(lineId, '7');
  expect(app.dispatch(openOrder(null))).toBe(false);
  expect(app.dispatch(openOrder(order.id))).toBe(true);
  expect(app.select(selectTotals).pieces).toBe(7);
  expect(app.dispatch(openOrder(null, { discardUnsaved: true }))).toBe(true);
  expect(app.lines()).toEqual([]);
  await app.undo();
  expect([app.select(selectOpenOrder), app.select(selectTotals).pieces]).toEqual([order, 7]);
});

test.each([
  ['100', 0],
  ['7', 7],
])(
  'deleting the open order at a quantity of %s leaves %i pieces in the Calculator',
  async (typed, pieces) => {
    const { app, lineId, order } = await withSavedOrder();
    app.type(lineId, typed);
    await app.dispatch(deleteOrder(order.id));
    const restarted = await app.restart();
    expect([listed(restarted), restarted.select(selectTotals).pieces]).toEqual([[], pieces]);
  },
);

test('unsaved work that outlives its order still counts a product that has left the catalog', async () => {
  const saved = await withSavedOrder();
  const app = await saved.app.restart({ files: filesWith({ 'wall-20': null }) });
  app.type(saved.lineId, '10');
  await app.dispatch(deleteOrder(saved.order.id));
  expect([app.select(selectTotals).weightKg, app.select(selectBill).total]).toEqual([
    '185',
    '59.50',
  ]);
});
