import { emptyDraft } from '../../utils/calculation/draft';
import { onTodaysTerms } from '../../utils/calculation/workedLine';
import { atTodaysPrices } from '../../utils/orders/content';
import type { Order, Status } from '../../utils/orders/order';
import { selectDraft } from '../draft/selectors';
import { draftReplaced, draftRepriced, inDraftOf } from '../draft/slice';
import { changeDraft } from '../draft/thunks';
import { noticeShown } from '../notice/slice';
import { selectTermsById, selectToday } from '../prices/selectors';
import type { AppThunk } from '../types';
import { writeOrder, type SaveResult } from './saveOrder';
import { selectHasUnsavedWork, selectOrder } from './selectors';
import { orderDeleted } from './slice';

/** Changes an order's label or status. Its lines are left as they were last saved. */
export const amendOrder =
  (
    id: string,
    change: Partial<Pick<Order, 'clientLabel' | 'status'>>,
  ): AppThunk<Promise<SaveResult>> =>
  (dispatch, getState, { device, orderLock }) =>
    orderLock.runExclusive(async () => {
      const order = selectOrder(getState(), id);
      if (!order) return 'writeFailed';
      return dispatch(writeOrder({ ...order, ...change, updatedAt: device.now() }));
    });

export const setStatus =
  (orderId: string, status: Status, undoTo?: Status): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if ((await dispatch(amendOrder(orderId, { status }))) !== 'saved') {
      dispatch(noticeShown({ message: 'orders.statusFailed', stays: true }));
    } else if (undoTo) {
      const action = { kind: 'undoStatus', orderId, status: undoTo } as const;
      dispatch(noticeShown({ message: 'orders.statusChanged', action }));
    }
  };

export const deleteOrder =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { device, orders, orderLock }) => {
    const linesAsSaved = selectHasUnsavedWork(getState()) ? null : selectDraft(getState()).lines;

    return orderLock.runExclusive(async () => {
      try {
        await orders.remove(id);
      } catch {
        dispatch(noticeShown({ message: 'orders.deleteFailed', stays: true }));
        return false;
      }
      dispatch(orderDeleted(id));

      const draft = getState().warehouseDraft.data;
      if (draft.id === id) {
        // Unsaved work outlives its order, as a draft that was never saved.
        const kept = draft.lines === linesAsSaved ? [] : draft.lines;
        const lines = kept.map((line) => onTodaysTerms(line, selectTermsById(getState())));
        dispatch(inDraftOf('warehouse', draftReplaced({ ...emptyDraft(device.newId()), lines })));
      }
      return true;
    });
  };

/**
 * Puts a saved order in the Calculator, or with a null id a new one. Where that would drop unsaved
 * work, it changes nothing and returns false.
 */
export const openOrder =
  (id: string | null, { discardUnsaved = false } = {}): AppThunk<boolean> =>
  (dispatch, getState, { device }) => {
    const state = getState();
    if (id === selectDraft(state).id) return true;
    const unsaved = selectHasUnsavedWork(state);
    if (unsaved && !discardUnsaved) return false;

    const order = id === null ? undefined : selectOrder(state, id);
    const draft = order
      ? { ...emptyDraft(order.id), lines: order.lines, vatRate: order.vatRate }
      : emptyDraft(device.newId());
    const undo = [draftReplaced(selectDraft(state))];
    dispatch(
      changeDraft(draftReplaced(draft), unsaved ? { message: 'orders.discarded', undo } : null),
    );
    return true;
  };

/** Updates the whole order, or with a `lineId` that line's list price alone. */
export const updateToTodaysPrices =
  (lineId?: string): AppThunk =>
  (dispatch, getState) => {
    const before = selectDraft(getState());
    const all = atTodaysPrices(before, selectToday(getState()));
    const one = { vatRate: before.vatRate, lines: all.lines.filter(({ id }) => id === lineId) };
    const undo = [draftRepriced(before)];
    dispatch(changeDraft(draftRepriced(lineId ? one : all), { message: 'orders.repriced', undo }));
  };
