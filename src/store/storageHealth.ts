import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RowSubject } from '../db/storage/rowChecker';
import type { RowName } from '../db/storage/stateRows';
import { olderOrdersLoaded } from './orders/slice';

export interface StorageHealth {
  /** Rows whose latest write failed. */
  unwritten: RowName[];
  damaged: RowSubject[];
}

const initialState: StorageHealth = { unwritten: [], damaged: [] };

export const storageHealthSlice = createSlice({
  name: 'storageHealth',
  initialState,
  reducers: {
    writeEnded(health, { payload }: PayloadAction<{ name: RowName; succeeded: boolean }>) {
      health.unwritten = health.unwritten.filter((name) => name !== payload.name);
      if (!payload.succeeded) health.unwritten.push(payload.name);
    },
    damageAcknowledged(health) {
      health.damaged = [];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(olderOrdersLoaded, (health, { payload }) => {
      health.damaged.push(...payload.damaged);
    }),
});

export const { writeEnded, damageAcknowledged } = storageHealthSlice.actions;
export const writesRetried = createAction('storageHealth/writesRetried');
