import type { KeyValueStorage } from '../../services/storage/types';
import type { Order } from '../../utils/orders/order';
import { ROW_PREFIX } from './format';
import { orderBatches } from './orderBatches';
import { RowChecker, type RowSubject } from './rowChecker';
import type { StateRows } from './stateRows';

export interface CheckedRows {
  orders: Order[];
  /** What each row that had to be set aside held. */
  damaged: RowSubject[];
}

/** `orders` holds the newest, and the open one. */
export interface Stored extends CheckedRows {
  rows: Partial<StateRows>;
}

/** Each checks a few more orders. They have been read already, so none of these fails. */
export type OlderOrders = (() => Promise<CheckedRows>)[];

export type LoadFailure = { kind: 'readFailed' | 'newerFormat' | 'cannotSetAside' };

async function readRows(storage: KeyValueStorage): Promise<Map<string, string>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX));
  const texts = new Map<string, string>();
  for (const [key, text] of await storage.multiGet(keys)) if (text !== null) texts.set(key, text);
  // Taking a row that did not come back for an empty one would save defaults over it.
  if (texts.size < keys.length) throw new Error('A listed row did not come back');
  return texts;
}

/**
 * Reads every row before the store exists, since redux-persist would save its defaults over
 * whatever it failed to read. After a failed read or a newer format, nothing is written.
 */
export async function loadStored(
  storage: KeyValueStorage,
  now: string,
): Promise<{ kind: 'loaded'; stored: Stored; olderOrders: OlderOrders } | LoadFailure> {
  const texts = await readRows(storage).catch(() => null);
  if (!texts) return { kind: 'readFailed' };

  const checker = new RowChecker(texts);
  const rows = {
    settings: checker.state('settings'),
    prices: checker.state('prices'),
    customerDraft: checker.state('customerDraft'),
    warehouseDraft: checker.state('warehouseDraft'),
  };
  const [newest = [], ...older] = orderBatches(texts, rows.warehouseDraft?.id);
  const orders = checker.orders(newest);
  if (checker.metNewerFormat) return { kind: 'newerFormat' };
  if (!(await checker.setAside(storage, now))) return { kind: 'cannotSetAside' };

  const olderOrders = older.map((keys) => async (): Promise<CheckedRows> => {
    const batch = new RowChecker(texts);
    const sound = batch.orders(keys);
    await batch.setAside(storage, now);
    return { orders: sound, damaged: batch.damaged };
  });
  return { kind: 'loaded', stored: { rows, orders, damaged: checker.damaged }, olderOrders };
}
