import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistStore } from 'redux-persist';
import { ManufacturerDataError } from '../db/manufacturer/fields';
import {
  parseManufacturer,
  type Manufacturer,
  type ManufacturerFiles,
} from '../db/manufacturer/manufacturer';
import { loadStored, type LoadFailure, type Stored } from '../db/storage/loadStored';
import { createOrderRepository } from '../db/storage/orderRepository';
import type { RowName, StateRows } from '../db/storage/stateRows';
import type { Services } from '../services/types';
import { draftReducerOf, newLineIdReducer } from './draft/slice';
import { noticeSlice } from './notice/slice';
import { loadOlderOrders } from './orders/loadOlderOrders';
import { ordersAdapter, ordersSlice } from './orders/slice';
import { persistedRow, type PersistedRow } from './persistedRow';
import { pricesSlice } from './prices/slice';
import { settingsSlice } from './settings/slice';
import { storageHealthSlice, writeEnded } from './storageHealth';
import type { AppDispatch, Dependencies, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type LaunchFailure = LoadFailure | { kind: 'badData'; faults: string };
export type Launch = { kind: 'ready'; store: AppStore } | LaunchFailure;

function startingAt<State>(initial: NoInfer<State>, reducer: Reducer<State>): Reducer<State> {
  return (state = initial, action) => reducer(state, action);
}

function createStore(services: Services, manufacturer: Manufacturer, stored: Stored): AppStore {
  const { storage, ...others } = services;
  const extraArgument: Dependencies = {
    ...others,
    orders: createOrderRepository(storage),
    orderLock: new Mutex(),
  };

  function onWritten(name: RowName, succeeded: boolean): void {
    const hadFailed = store.getState().storageHealth.unwritten.includes(name);
    if (hadFailed === succeeded) store.dispatch(writeEnded({ name, succeeded }));
  }
  const row = <Name extends RowName>(
    name: Name,
    reducer: Reducer<StateRows[Name]>,
  ): Reducer<PersistedRow<StateRows[Name]>> =>
    persistedRow({ name, reducer, stored: stored.rows[name], storage, onWritten });

  const build = {
    version: services.device.appVersion,
    hasShippingServer: services.shipping !== null,
  };
  const store = configureStore({
    reducer: combineReducers({
      manufacturer: () => manufacturer,
      build: () => build,
      settings: row('settings', settingsSlice.reducer),
      prices: row('prices', pricesSlice.reducer),
      customerDraft: row('customerDraft', draftReducerOf('customer', services.device.newId())),
      warehouseDraft: row('warehouseDraft', draftReducerOf('warehouse', services.device.newId())),
      newLineId: newLineIdReducer,
      orders: startingAt(
        ordersAdapter.getInitialState({ loading: true }, stored.orders),
        ordersSlice.reducer,
      ),
      notice: noticeSlice.reducer,
      storageHealth: startingAt(
        { unwritten: [], damaged: stored.damaged },
        storageHealthSlice.reducer,
      ),
    }),
    // The two development checks would walk 500 orders on every keystroke.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  return store;
}

/** Checks the bundled data, reads the storage, and only then builds the store. */
export async function openStore(services: Services, files: ManufacturerFiles): Promise<Launch> {
  let manufacturer: Manufacturer;
  try {
    manufacturer = parseManufacturer(files);
  } catch (error) {
    if (error instanceof ManufacturerDataError) return { kind: 'badData', faults: error.message };
    throw error;
  }

  const load = await loadStored(services.storage, services.device.now());
  if (load.kind !== 'loaded') return load;

  const store = createStore(services, manufacturer, load.stored);
  await new Promise<void>((rehydrated) => persistStore(store, null, rehydrated));
  void store.dispatch(loadOlderOrders(load.olderOrders));
  return { kind: 'ready', store };
}
