import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { termsFor } from '../../utils/calculation/workedLine';
import { hasOlderPrices, isSameLine } from '../../utils/orders/content';
import type { Order } from '../../utils/orders/order';
import { selectDraft } from '../draft/selectors';
import { selectToday } from '../prices/selectors';
import type { RootState } from '../types';
import { ordersAdapter } from './slice';

export const { selectAll: selectOrders, selectTotal: selectOrderCount } =
  ordersAdapter.getSelectors((state: RootState) => state.orders);

export const selectOrdersLoading = (state: RootState): boolean => state.orders.loading;

export const selectOrder = (state: RootState, id: string): Order | undefined =>
  state.orders.entities[id];

/** The saved order that the Calculator is editing. */
export const selectOpenOrder = (state: RootState): Order | undefined =>
  selectOrder(state, selectDraft(state).id);

const isSameLineOnce = weakMapMemoize(isSameLine);

export const selectHasUnsavedWork = createSelector(
  [selectOpenOrder, selectDraft, selectToday],
  (order, { lines, vatRate }, today) => {
    if (!order) return lines.length > 0;
    return (
      lines.length !== order.lines.length ||
      vatRate !== order.vatRate ||
      lines.some(
        (line, index) => !isSameLineOnce(order.lines[index], line, termsFor(line, today.terms)),
      )
    );
  },
);

export const selectHasOlderPrices = createSelector([selectDraft, selectToday], hasOlderPrices);
