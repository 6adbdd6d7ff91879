import Big from 'big.js';
import memoize from 'lodash/memoize';
import { DECKS } from '../catalog/pallet';
import { ceiling, type Decimal } from '../numbers/decimal';
import type { Lot, PalletLoad } from './load';
import { areaOf } from './rect';

/** A mixed pallet's limit, from the ground. */
const MAX_MIXED_HEIGHT_MM = 1500;

export type EmptyPallet = Omit<PalletLoad, 'blocks'>;

/** Whole numbers add up exactly, and faster than decimals. A finer weight is rounded up. */
export const milligrams: (kg: Decimal | number) => number = memoize((kg: Decimal | number) =>
  ceiling(Big(kg).times(1_000_000)),
);

export function headroomMm({ pallet }: EmptyPallet): number {
  return MAX_MIXED_HEIGHT_MM - pallet.heightMm;
}

/** How many mixed pallets the lots fill, by weight or by volume, whichever is more. */
export function palletsFilled(lots: readonly Lot[], on: EmptyPallet): number {
  let weight = 0;
  let volume = 0;
  for (const { product, pieces } of lots) {
    weight += pieces * milligrams(product.weightKg);
    volume += pieces * areaOf(product) * product.heightMm;
  }
  return Math.max(
    weight / milligrams(on.pallet.safeLoadKg),
    volume / (areaOf(DECKS[on.size]) * headroomMm(on)),
  );
}
