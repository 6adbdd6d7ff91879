import { asSaved } from '../../utils/orders/content';
import { MAX_ORDERS, type Order } from '../../utils/orders/order';
import { draftSaved, inDraftOf } from '../draft/slice';
import { noticeShown } from '../notice/slice';
import { selectToday } from '../prices/selectors';
import { selectIsWarehouse } from '../settings/selectors';
import type { AppThunk } from '../types';
import { selectOpenOrder, selectOrder, selectOrderCount } from './selectors';
import { orderWritten } from './slice';

export type SaveResult = 'saved' | 'tooManyOrders' | 'writeFailed';

/** Writes the order, and only then puts it in the store. Call it while holding `orderLock`. */
export const writeOrder =
  (order: Order): AppThunk<Promise<SaveResult>> =>
  async (dispatch, _getState, { orders }) => {
    try {
      await orders.save(order);
    } catch {
      return 'writeFailed';
    }
    dispatch(orderWritten(order));
    return 'saved';
  };

/**
 * Saves the warehouse's draft under the draft's own id, so that a double tap or a retry can never
 * make two orders. A copy takes a new id, and becomes the open order.
 */
export const saveOrder =
  (clientLabel: string, { asCopy = false } = {}): AppThunk<Promise<SaveResult>> =>
  (dispatch, getState, { device, orderLock }) => {
    const draft = getState().warehouseDraft.data;
    const content = asSaved(draft, selectToday(getState()));
    const id = asCopy ? device.newId() : draft.id;

    return orderLock.runExclusive(async () => {
      const before = selectOrder(getState(), id);
      if (!before && selectOrderCount(getState()) >= MAX_ORDERS) return 'tooManyOrders';

      const updatedAt = device.now();
      const { status = 'draft', createdAt = updatedAt } = before ?? {};
      const order: Order = { id, clientLabel, status, createdAt, updatedAt, ...content };
      const result = await dispatch(writeOrder(order));
      if (result === 'saved') {
        dispatch(inDraftOf('warehouse', draftSaved({ draftId: draft.id, order })));
        if (selectIsWarehouse(getState())) dispatch(noticeShown({ message: 'orders.saved' }));
      }
      return result;
    });
  };

/** Saves the open order under the label it has. A failure stays on screen, with Retry. */
export const saveOpenOrder = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const order = selectOpenOrder(getState());
  if (order && (await dispatch(saveOrder(order.clientLabel))) === 'saved') return true;
  dispatch(
    noticeShown({ message: 'orders.writeFailed', stays: true, action: { kind: 'saveAgain' } }),
  );
  return false;
};
