import type { Reducer } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { persistReducer, type PersistState } from 'redux-persist';
import { encodeRow, FORMAT_VERSION, ROW_PREFIX } from '../db/storage/format';
import type { RowName } from '../db/storage/stateRows';
import type { KeyValueStorage } from '../services/storage/types';
import { writesRetried } from './storageHealth';

/**
 * redux-persist handles one top-level key a tick and writes after the last. With a single key, a
 * change is written on the next tick.
 */
interface Row<Data> {
  data: Data;
  retries?: number;
}

export type PersistedRow<Data> = Row<Data> & { _persist: PersistState };

interface Options<Data> {
  name: RowName;
  reducer: Reducer<Data>;
  /** Already read and checked. */
  stored: Data | undefined;
  storage: KeyValueStorage;
  onWritten(name: RowName, succeeded: boolean): void;
}

export function persistedRow<Data>(options: Options<Data>): Reducer<PersistedRow<Data>> {
  const { name, reducer, stored, storage, onWritten } = options;

  const rowReducer: Reducer<Row<Data>> = (row, action) => {
    const data = reducer(row?.data, action);
    // redux-persist never repeats a failed write, so a retry has to look like a change.
    if (writesRetried.match(action)) return { data, retries: (row?.retries ?? 0) + 1 };
    return row && row.data === data ? row : { ...row, data };
  };

  return persistReducer(
    {
      key: name,
      keyPrefix: ROW_PREFIX,
      version: FORMAT_VERSION,
      timeout: 0,
      serialize: false,
      getStoredState: async () =>
        stored === undefined
          ? undefined
          : { data: stored, _persist: { version: FORMAT_VERSION, rehydrated: false } },
      storage: {
        // Reading is done beforehand, and nothing is ever purged.
        getItem: noop,
        removeItem: noop,
        async setItem(key: string, row: Row<Data>) {
          await storage.setItem(key, encodeRow(row.data));
          onWritten(name, true);
        },
      },
      writeFailHandler: () => onWritten(name, false),
    },
    rowReducer,
  );
}
