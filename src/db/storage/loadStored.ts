import type { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage/types';
import type { Order } from '../../utils/orders/order';
import { DAMAGED_PREFIX, decodeRow, ORDER_PREFIX, ROW_PREFIX } from './format';
import { orderRow } from './orderRow';
import { STATE_ROWS, type RowName, type StateRows } from './stateRows';

export type RowSubject = RowName | 'order';

export interface Stored {
  rows: Partial<StateRows>;
  orders: Order[];
  /** What each row that had to be set aside held. */
  damaged: RowSubject[];
}

export type LoadFailure = { kind: 'readFailed' | 'newerFormat' | 'cannotSetAside' };

interface Damage {
  key: string;
  text: string;
  subject: RowSubject;
}

async function readRows(storage: KeyValueStorage): Promise<Map<string, string>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX));
  const texts = new Map<string, string>();
  for (const [key, text] of await storage.multiGet(keys)) if (text !== null) texts.set(key, text);
  // Taking a row that did not come back for an empty one would save defaults over it.
  if (texts.size < keys.length) throw new Error('A listed row did not come back');
  return texts;
}

function decodeRows(
  texts: Map<string, string>,
): Omit<Stored, 'damaged'> & { damage: Damage[]; newer: boolean } {
  const damage: Damage[] = [];
  let newer = false;
  function decode<Data>(
    key: string,
    subject: RowSubject,
    schema: z.ZodType<Data>,
  ): Data | undefined {
    const text = texts.get(key);
    if (text === undefined) return undefined;
    const row = decodeRow(text, schema);
    if (row.kind === 'sound') return row.data;
    if (row.kind === 'newer') newer = true;
    else damage.push({ key, text, subject });
    return undefined;
  }
  const state = <Name extends RowName>(name: Name): StateRows[Name] | undefined =>
    decode(ROW_PREFIX + name, name, STATE_ROWS[name]);

  const rows = {
    settings: state('settings'),
    prices: state('prices'),
    customerDraft: state('customerDraft'),
    warehouseDraft: state('warehouseDraft'),
  };
  const orders = [...texts.keys()]
    .filter((key) => key.startsWith(ORDER_PREFIX))
    .flatMap((key) => decode(key, 'order', orderRow) ?? []);
  return { rows, orders, damage, newer };
}

/**
 * Reads and checks every row before the store exists, since redux-persist would save its defaults
 * over whatever it failed to read. After a failed read or a newer format, nothing is written.
 */
export async function loadStored(
  storage: KeyValueStorage,
  now: string,
): Promise<{ kind: 'loaded'; stored: Stored } | LoadFailure> {
  const texts = await readRows(storage).catch(() => null);
  if (!texts) return { kind: 'readFailed' };

  const { rows, orders, damage, newer } = decodeRows(texts);
  if (newer) return { kind: 'newerFormat' };

  for (const { key, text, subject } of damage) {
    try {
      await storage.setItem(`${DAMAGED_PREFIX}${now}:${key}`, text);
      await storage.removeItem(key);
    } catch {
      // An order is safe where it is. Any other row would be written over once the store opens.
      if (subject !== 'order') return { kind: 'cannotSetAside' };
    }
  }
  return { kind: 'loaded', stored: { rows, orders, damaged: damage.map((row) => row.subject) } };
}
