import type { Decimal } from '../numbers/decimal';
import { checkEntry, EMPTY_ENTRY, valueOf, type Entry, type NumberRule } from '../numbers/entry';

export const PRICE_BASES = ['piece', 'pallet'] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

export const PRICE_RULES: Record<PriceBasis, NumberRule> = {
  piece: { max: '9999.99', maxPlaces: 2, allowZero: true },
  pallet: { max: '999999.99', maxPlaces: 2, allowZero: true },
};

/** In RON before VAT, as are all prices. */
export interface UnitPrice {
  amount: Decimal;
  basis: PriceBasis;
}

export type ListPrice = Record<PriceBasis, Decimal | null>;

/** One product's row of the price list, as typed. */
export interface PriceEntry extends Record<PriceBasis, Entry> {
  productId: string;
  updatedAt: string;
}

/** A row with a fault prices nothing, so a mistyped pallet price never falls back to pieces. */
export function listPriceOf(entry: PriceEntry | undefined): ListPrice {
  const piece = checkEntry(entry?.piece ?? EMPTY_ENTRY, PRICE_RULES.piece);
  const pallet = checkEntry(entry?.pallet ?? EMPTY_ENTRY, PRICE_RULES.pallet);
  const sound = [piece, pallet].every(({ kind }) => kind === 'value' || kind === 'empty');
  return sound ? { piece: valueOf(piece), pallet: valueOf(pallet) } : { piece: null, pallet: null };
}
