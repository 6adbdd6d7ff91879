import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Terms } from '../../utils/calculation/line';
import type { TermsById } from '../../utils/calculation/workedLine';
import type { Product } from '../../utils/catalog/product';
import type { Today } from '../../utils/orders/content';
import { listPriceOf, type PriceEntry } from '../../utils/pricing/price';
import { selectIsWarehouse, selectPickedVatRate } from '../settings/selectors';
import type { RootState } from '../types';

const NO_PRICES: PriceEntry[] = [];

const selectPrices = (state: RootState): PriceEntry[] =>
  selectIsWarehouse(state) ? state.prices.data : NO_PRICES;

const entryFor = (prices: PriceEntry[], productId: string): PriceEntry | undefined =>
  prices.find((price) => price.productId === productId);

export const selectPriceEntry = (state: RootState, productId: string): PriceEntry | undefined =>
  entryFor(selectPrices(state), productId);

// Memoised a product at a time, so that typing one price leaves the other products' lines alone.
const termsOf = weakMapMemoize((product: Product, entry: PriceEntry | undefined): Terms => ({
  product,
  price: listPriceOf(entry),
}));

export const selectTermsById = createSelector(
  [(state: RootState) => state.manufacturer.products, selectPrices],
  (products, prices): TermsById =>
    new Map(
      products.map((product) => [product.id, termsOf(product, entryFor(prices, product.id))]),
    ),
);

export const selectToday = createSelector(
  [selectTermsById, selectPickedVatRate],
  (terms, vatRate): Today => ({ terms, vatRate }),
);
