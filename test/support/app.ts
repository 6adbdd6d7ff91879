import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import catalog from '../../src/db/manufacturer/catalog.json';
import config from '../../src/db/manufacturer/config.json';
import { changeLine } from '../../src/store/draft/changeLine';
import { selectLines } from '../../src/store/draft/selectors';
import { addProduct } from '../../src/store/draft/thunks';
import { actOnNotice } from '../../src/store/notice/thunks';
import { openStore } from '../../src/store/openStore';
import { editPrice } from '../../src/store/prices/thunks';
import { rolePicked, vatRatePicked } from '../../src/store/settings/slice';
import { memoryStorage } from './memoryStorage';

/** The shipped files. `changes` maps a product id to new figures, or to null to remove it. */
export function filesWith(changes = {}) {
  const products = catalog.products
    .filter(({ id }) => changes[id] !== null)
    .map((product) => ({ ...product, ...changes[product.id] }));
  return {
    catalog: { products },
    config,
    images: Object.fromEntries(products.map(({ id }) => [id, 1])),
  };
}

let clock = Date.parse('2027-01-07T10:00:00Z');

const servicesWith = (overrides) => ({
  device: {
    appVersion: '1.0.0',
    languageTags: () => ['en'],
    now: () => new Date((clock += 1000)).toISOString(),
    newId: randomUUID,
  },
  shipping: null,
  ...overrides,
});

/** The real store on a storage stand-in, at its first screen, with shorthands for what a user does. */
export async function launchApp({
  storage = memoryStorage(),
  files = filesWith(),
  ...services
} = {}) {
  const launch = await openStore(servicesWith({ storage, ...services }), files);
  if (launch.kind !== 'ready') throw new Error(launch.kind);
  const { dispatch, getState } = launch.store;

  const app = {
    storage,
    dispatch,
    select: (selector, ...args) => selector(getState(), ...args),
    state: getState,
    lines: () => selectLines(getState()),
    edit: (id, edit) => dispatch(changeLine(id, edit)),
    type: (id, typed) => app.edit(id, { kind: 'quantity', quantity: { typed } }),
    ordersLoaded: () =>
      dispatch((_dispatch, _getState, { orderLock }) => orderLock.waitForUnlock()),
    undo: () => dispatch(actOnNotice()),
    price: (productId, typed, basis = 'piece') =>
      dispatch(editPrice({ productId, basis, entry: { typed } })),
    add(productId, typed) {
      const product = getState().manufacturer.products.find(({ id }) => id === productId);
      if (!dispatch(addProduct(product))) return null;
      const { id } = app.lines().at(-1);
      if (typed !== undefined) app.type(id, typed);
      return id;
    },
    /** redux-persist writes on a timer, a tick for each changed key of a row. */
    async settle() {
      for (let tick = 0; tick < 5; tick++) await sleep(1);
      await storage.idle();
    },
    async restart(options = {}) {
      await app.settle();
      return openApp({ storage: memoryStorage(storage.rows), files, ...services, ...options });
    },
  };
  return app;
}

/** The same, once it has all its orders. */
export async function openApp(options) {
  const app = await launchApp(options);
  await app.ordersLoaded();
  return app;
}

/** A warehouse at 19% VAT that sells Wall block 20 at 5 RON. */
export async function openWarehouse(options) {
  const app = await openApp(options);
  app.dispatch(rolePicked('warehouse'));
  app.dispatch(vatRatePicked('0.19'));
  app.price('wall-20', '5');
  return app;
}
