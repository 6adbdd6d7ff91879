import type { AppThunk } from '../types';
import { pricesSlice, type PriceEdit } from './slice';

export const editPrice =
  (edit: PriceEdit): AppThunk =>
  (dispatch, _getState, { device }) => {
    dispatch(pricesSlice.actions.priceEdited({ ...edit, updatedAt: device.now() }));
  };
