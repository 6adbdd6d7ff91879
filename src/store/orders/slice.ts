import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CheckedRows } from '../../db/storage/loadStored';
import type { Order } from '../../utils/orders/order';

export interface OrdersState extends EntityState<Order, string> {
  /** Just after launch, older orders are still to come. */
  loading: boolean;
}

export const ordersAdapter = createEntityAdapter<Order>({
  sortComparer: (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
});

/** Mirrors the storage: these actions follow a read or a write that succeeded. */
export const ordersSlice = createSlice({
  name: 'orders',
  initialState: ordersAdapter.getInitialState({ loading: true }),
  reducers: {
    olderOrdersLoaded(state, { payload }: PayloadAction<CheckedRows>) {
      ordersAdapter.addMany(state, payload.orders);
      state.loading = false;
    },
    orderWritten: ordersAdapter.setOne,
    orderDeleted: ordersAdapter.removeOne,
  },
});

export const { olderOrdersLoaded, orderWritten, orderDeleted } = ordersSlice.actions;
