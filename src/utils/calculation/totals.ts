import Big from 'big.js';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { PALLET_SIZES, type PalletSize, type PalletSpecs } from '../catalog/pallet';
import { sum, type Decimal } from '../numbers/decimal';
import { isCounted, type WorkedLine } from './workedLine';

export interface Totals {
  pieces: number;
  weightKg: Decimal;
  /** Summed line by line. */
  palletsToShip: number;
  /** The same, for each size in use. */
  pallets: { size: PalletSize; count: number }[];
  linesLeftOut: number;
}

export function totalsOf(lines: readonly WorkedLine[]): Totals {
  const counted = lines.filter(isCounted);
  const bySize = groupBy(counted, ({ line }) => line.palletSize);
  return {
    pieces: sumBy(counted, ({ figures }) => figures.pieces),
    weightKg: sum(counted.map(({ figures }) => figures.weightKg)),
    palletsToShip: sumBy(counted, ({ figures }) => figures.palletsToShip),
    pallets: PALLET_SIZES.filter((size) => size in bySize).map((size) => ({
      size,
      count: sumBy(bySize[size], ({ figures }) => figures.palletsToShip),
    })),
    linesLeftOut: lines.length - counted.length,
  };
}

export function weightWithPallets(totals: Totals, specs: PalletSpecs): Decimal {
  const empties = totals.pallets.map(({ size, count }) => Big(specs[size].weightKg).times(count));
  return sum([totals.weightKg, ...empties]);
}
