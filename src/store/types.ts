import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { MutexInterface } from 'async-mutex';
import type { Manufacturer } from '../db/manufacturer/manufacturer';
import type { OrderRepository } from '../db/storage/orderRepository';
import type { RowName, StateRows } from '../db/storage/stateRows';
import type { Services } from '../services/types';
import type { Notice } from './notice/slice';
import type { OrdersState } from './orders/slice';
import type { PersistedRow } from './persistedRow';
import type { StorageHealth } from './storageHealth';

export type RootState = { [Name in RowName]: PersistedRow<StateRows[Name]> } & {
  manufacturer: Manufacturer;
  build: { version: string; hasShippingServer: boolean };
  orders: OrdersState;
  notice: Notice | null;
  /** The line just added, which the Calculator brings into view. */
  newLineId: string | null;
  storageHealth: StorageHealth;
};

export interface Dependencies extends Omit<Services, 'storage'> {
  orders: OrderRepository;
  /** Held from reading an order in the store until its change is written and dispatched. */
  orderLock: MutexInterface;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
