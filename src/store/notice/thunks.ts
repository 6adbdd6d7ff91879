import { saveOpenOrder } from '../orders/saveOrder';
import { setStatus } from '../orders/thunks';
import { copyText } from '../quote/thunks';
import type { AppThunk } from '../types';
import { noticeDismissed } from './slice';

/** Reads the notice from the store, so that a double tap acts once. */
export const actOnNotice = (): AppThunk<Promise<unknown>> => async (dispatch, getState) => {
  const action = getState().notice?.action;
  if (!action) return;
  dispatch(noticeDismissed());
  switch (action.kind) {
    case 'undo':
      return action.undo.map((step) => dispatch(step));
    case 'undoStatus':
      return dispatch(setStatus(action.orderId, action.status));
    case 'saveAgain':
      return dispatch(saveOpenOrder());
    case 'copy':
      return dispatch(copyText(action.text));
  }
};
