import { freeze } from '@reduxjs/toolkit';
import type { CheckedRows, OlderOrders } from '../../db/storage/loadStored';
import type { AppThunk } from '../types';
import { olderOrdersLoaded } from './slice';

/**
 * Checks the orders that the launch did not wait for, a batch between frames. It holds the lock, so
 * no order is written, or counted against the limit, until all are in the store.
 */
export const loadOlderOrders =
  (batches: OlderOrders): AppThunk<Promise<void>> =>
  (dispatch, _getState, { orderLock }) =>
    orderLock.runExclusive(async () => {
      const all: CheckedRows = { orders: [], damaged: [] };
      for (const check of batches) {
        await new Promise<void>((resume) => setTimeout(resume, 0));
        const { orders, damaged } = await check();
        // The reducer would freeze them all in one go, and hold up the screen.
        all.orders.push(...freeze(orders, true));
        all.damaged.push(...damaged);
      }
      dispatch(olderOrdersLoaded(all));
    });
