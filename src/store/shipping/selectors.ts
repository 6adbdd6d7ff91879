import { createSelector } from '@reduxjs/toolkit';
import type { Delivery } from '../../utils/calculation/draft';
import { estimateShipping, trucksFor, type Tariff } from '../../utils/shipping/estimate';
import { selectDraft, selectTotals, selectWeightWithPallets } from '../draft/selectors';
import type { RootState } from '../types';

const selectTariff = (state: RootState): Tariff => state.manufacturer.shipping;

export const selectDelivery = (state: RootState): Delivery => selectDraft(state).delivery;

export const selectEstimate = createSelector(
  [(state: RootState) => selectDelivery(state).destination, selectTotals, selectTariff],
  (destination, totals, tariff) =>
    destination && estimateShipping(destination, totals.weightKg, tariff),
);

/** The estimate counts the blocks alone. This is what the load needs with its pallets. */
export const selectTrucksWithPallets = createSelector(
  [selectWeightWithPallets, selectTariff],
  trucksFor,
);
