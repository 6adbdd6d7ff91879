import type { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage/types';
import type { Order } from '../../utils/orders/order';
import { DAMAGED_PREFIX, decodeRow, ROW_PREFIX } from './format';
import { orderRow } from './orderRow';
import { STATE_ROWS, type RowName, type StateRows } from './stateRows';

export type RowSubject = RowName | 'order';

/** Decodes rows that have been read, and keeps track of those that it cannot. */
export class RowChecker {
  metNewerFormat = false;
  private readonly damage: { key: string; text: string; subject: RowSubject }[] = [];

  constructor(private readonly texts: ReadonlyMap<string, string>) {}

  get damaged(): RowSubject[] {
    return this.damage.map(({ subject }) => subject);
  }

  state<Name extends RowName>(name: Name): StateRows[Name] | undefined {
    return this.decode(ROW_PREFIX + name, name, STATE_ROWS[name]);
  }

  orders(keys: readonly string[]): Order[] {
    return keys.flatMap((key) => this.decode(key, 'order', orderRow) ?? []);
  }

  /** Moves the damaged rows away. Returns whether all of them are now safe from being written over. */
  async setAside(storage: KeyValueStorage, now: string): Promise<boolean> {
    for (const { key, text, subject } of this.damage) {
      try {
        await storage.setItem(`${DAMAGED_PREFIX}${now}:${key}`, text);
        await storage.removeItem(key);
      } catch {
        // An order is safe where it is. Any other row is written once the store opens.
        if (subject !== 'order') return false;
      }
    }
    return true;
  }

  private decode<Data>(
    key: string,
    subject: RowSubject,
    schema: z.ZodType<Data>,
  ): Data | undefined {
    const text = this.texts.get(key);
    if (text === undefined) return undefined;
    const row = decodeRow(text, schema);
    if (row.kind === 'sound') return row.data;
    if (row.kind === 'newer') this.metNewerFormat = true;
    else this.damage.push({ key, text, subject });
    return undefined;
  }
}
