import { createSelector } from '@reduxjs/toolkit';
import { customerQuote, warehouseQuote, type Quote } from '../../utils/quote/quote';
import { selectPalletSpecs, selectVatRate, selectWorkedLines } from '../draft/selectors';
import { selectOpenOrder } from '../orders/selectors';
import { selectIsWarehouse, selectSettings } from '../settings/selectors';
import { selectDelivery, selectEstimate } from '../shipping/selectors';
import type { RootState } from '../types';

const selectBasis = createSelector(
  [
    selectWorkedLines,
    selectPalletSpecs,
    (state: RootState) => state.manufacturer.sample,
    (_state: RootState, date: string) => date,
  ],
  (lines, pallets, sample, date) => ({ lines, pallets, sample, date }),
);

const selectCustomerQuote = createSelector(
  [selectBasis, selectDelivery, selectEstimate],
  (basis, { address }, estimate) => customerQuote(basis, address, estimate),
);

const selectWarehouseQuote = createSelector(
  [selectBasis, selectVatRate, selectSettings, selectOpenOrder],
  (basis, vatRate, { businessName, businessPhone }, order) =>
    warehouseQuote(basis, vatRate, {
      businessName,
      businessPhone,
      clientLabel: order?.clientLabel ?? '',
    }),
);

export const selectQuote = (state: RootState, date: string): Quote =>
  selectIsWarehouse(state) ? selectWarehouseQuote(state, date) : selectCustomerQuote(state, date);
