import { packOrder } from '../src/db/storage/orderRow';
import { selectBill, selectTotals } from '../src/store/draft/selectors';
import { selectHasUnsavedWork, selectOrders } from '../src/store/orders/selectors';
import { summarise } from '../src/utils/orders/listing';
import { rolePicked } from '../src/store/settings/slice';
import { selectEstimate } from '../src/store/shipping/selectors';
import version1 from './fixtures/stored-v1.json';
import { openApp } from './support/app';
import { memoryStorage } from './support/memoryStorage';

const open = (rows) =>
  openApp({
    storage: memoryStorage(
      new Map(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)])),
    ),
  });

test('what version 1 stored opens with the figures it had', async () => {
  const app = await open(version1);
  expect(app.state().storageHealth.damaged).toEqual([]);
  expect(
    app
      .select(selectOrders)
      .map((order) => [order.clientLabel, order.status, summarise(order).bill?.total]),
  ).toEqual([
    ['Șantier Giroc & Bl. 4/A', 'quoted', '2580.81'],
    ['Fără prețuri', 'draft', undefined],
  ]);
  expect([app.select(selectBill).net, app.select(selectHasUnsavedWork)]).toEqual(['2186.40', true]);

  app.dispatch(rolePicked('customer'));
  expect(app.select(selectTotals)).toMatchObject({
    pieces: 422,
    weightKg: '7807',
    linesLeftOut: 1,
  });
  expect(app.select(selectEstimate)).toMatchObject({ place: 'Lugoj, jud. Timiș', cost: '330.00' });
});

test('no field of version 1 is lost between reading a row and writing it back', async () => {
  const app = await open(version1);
  await app.settle();
  const written = Object.fromEntries(
    app.storage.written.map((key) => [key, JSON.parse(app.storage.rows.get(key))]),
  );
  for (const order of app.select(selectOrders))
    written[`zidar:order:${order.id}`] = { version: 1, data: packOrder(order) };
  expect(written).toEqual(version1);
});
