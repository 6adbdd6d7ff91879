import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_ENTRY, type Entry } from '../../utils/numbers/entry';
import type { PriceBasis, PriceEntry } from '../../utils/pricing/price';

export interface PriceEdit {
  productId: string;
  basis: PriceBasis;
  entry: Entry;
}

export const pricesSlice = createSlice({
  name: 'prices',
  initialState: [] as PriceEntry[],
  reducers: {
    priceEdited(prices, { payload }: PayloadAction<PriceEdit & { updatedAt: string }>) {
      const { productId, basis, entry, updatedAt } = payload;
      const change = { [basis]: entry, updatedAt };
      const row = prices.find((price) => price.productId === productId);
      if (row) Object.assign(row, change);
      else prices.push({ productId, piece: EMPTY_ENTRY, pallet: EMPTY_ENTRY, ...change });
    },
  },
});
