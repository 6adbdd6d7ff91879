import catalog from '../src/db/manufacturer/catalog.json';
import config from '../src/db/manufacturer/config.json';
import type { Services } from '../src/services/types';
import { changeLine } from '../src/store/draft/changeLine';
import { selectLines } from '../src/store/draft/selectors';
import { addProduct } from '../src/store/draft/thunks';
import { openStore, type AppStore } from '../src/store/openStore';
import { saveOrder } from '../src/store/orders/saveOrder';
import { editPrice } from '../src/store/prices/thunks';
import { businessEdited, rolePicked, vatRatePicked } from '../src/store/settings/slice';
import type { LineEdit } from '../src/utils/calculation/editLine';
import { ROLES, type Role } from '../src/utils/calculation/role';
import { createBrowserContact } from './standIns/browserContact';
import { browserDevice } from './standIns/browserDevice';
import { failingDocuments } from './standIns/browserDocuments';

const SITES = ['Șantier', 'Casă', 'Hală', 'Garaj', 'Gard', 'Anexă', 'Depozit'];
const TOWNS = [
  'Timișoara',
  'Arad',
  'Lugoj',
  'Reșița',
  'Deva',
  'Buziaș',
  'Făget',
  'Sânnicolau',
  'Oravița',
];

async function storeOn(rows: Map<string, string>): Promise<AppStore> {
  let clock = Date.parse('2027-01-04T08:00:00Z');
  const services: Services = {
    contact: createBrowserContact({ hasWhatsApp: false, hasDialler: false }),
    device: { ...browserDevice, now: () => new Date((clock += 60_000)).toISOString() },
    documents: failingDocuments,
    shipping: null,
    storage: {
      getAllKeys: async () => [],
      multiGet: async () => [],
      setItem: async (key, row) => void rows.set(key, row),
      removeItem: async (key) => void rows.delete(key),
    },
  };
  const images = Object.fromEntries(catalog.products.map(({ id }) => [id, id]));
  const launch = await openStore(services, { catalog, config, images });
  if (launch.kind !== 'ready') throw new Error(launch.kind);
  return launch.store;
}

interface Use {
  role: Role;
  lines: number;
  orders?: number;
}

/**
 * The stored rows of an app in use, made through the real store, for tests and benchmarks. Each role
 * has a draft of `lines` lines. The warehouse has saved `orders` such orders, and the last is open.
 */
export async function storedRows({ role, lines, orders = 0 }: Use): Promise<Map<string, string>> {
  const rows = new Map<string, string>();
  const { dispatch, getState } = await storeOn(rows);
  const { products } = getState().manufacturer;
  const edit = (index: number, change: LineEdit): boolean =>
    dispatch(changeLine(selectLines(getState())[index]?.id ?? '', change));
  const type = (index: number, quantity: number): boolean =>
    edit(index, { kind: 'quantity', quantity: { typed: String(quantity) } });

  dispatch(vatRatePicked('0.19'));
  dispatch(
    businessEdited({ businessName: 'Depozitul de probă SRL', businessPhone: '+44 7700 900456' }),
  );
  products.forEach(({ id }, index) =>
    dispatch(editPrice({ productId: id, basis: 'piece', entry: { typed: `${4 + index},35` } })),
  );

  for (const owner of ROLES) {
    dispatch(rolePicked(owner));
    for (let index = 0; index < lines; index++) {
      const product = products[(index + 1) % products.length];
      if (product) dispatch(addProduct(product));
      type(index, 17 + ((index * 89) % 190));
      if (index % 3 === 1) edit(index, { kind: 'waste', wastePercent: '5' });
      if (index % 5 === 1) edit(index, { kind: 'note', note: `Etaj ${index}` });
    }
  }
  for (let index = 0; index < orders; index++) {
    type(index % lines, 11 + ((index * 131) % 900));
    const label = `${SITES[index % SITES.length]} ${TOWNS[index % TOWNS.length]} ${index + 1}`;
    await dispatch(saveOrder(label, { asCopy: true }));
  }
  dispatch(rolePicked(role));
  // redux-persist writes on a timer, a tick for each changed key of a row.
  for (let tick = 0; tick < 5; tick++) await new Promise<void>((next) => setTimeout(next, 1));
  return rows;
}
