import type { Decimal } from '../numbers/decimal';

export const PALLET_SIZES = ['120x80', '120x120'] as const;
export type PalletSize = (typeof PALLET_SIZES)[number];

export interface Footprint {
  lengthMm: number;
  widthMm: number;
}

export const DECKS: Record<PalletSize, Footprint> = {
  '120x80': { lengthMm: 1200, widthMm: 800 },
  '120x120': { lengthMm: 1200, widthMm: 1200 },
};

/** An empty pallet, as the manufacturer's config describes it. */
export interface PalletSpec {
  heightMm: number;
  weightKg: Decimal;
  safeLoadKg: number;
}

export type PalletSpecs = Record<PalletSize, PalletSpec>;

export function palletSizeLabel(size: PalletSize): string {
  return size.replace('x', '×');
}
