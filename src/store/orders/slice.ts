import { createEntityAdapter, createSlice, type EntityState } from '@reduxjs/toolkit';
import type { Order } from '../../utils/orders/order';

export type OrdersState = EntityState<Order, string>;

export const ordersAdapter = createEntityAdapter<Order>({
  sortComparer: (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
});

/** Mirrors the storage: these actions follow a write that succeeded. */
export const ordersSlice = createSlice({
  name: 'orders',
  initialState: ordersAdapter.getInitialState(),
  reducers: { orderWritten: ordersAdapter.setOne, orderDeleted: ordersAdapter.removeOne },
});

export const { orderWritten, orderDeleted } = ordersSlice.actions;
