import Big from 'big.js';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { PALLET_SIZES, type PalletSize, type PalletSpecs } from '../catalog/pallet';
import { quotient, sum, toDecimal, type Decimal } from '../numbers/decimal';
import { isCounted, type CountedLine, type WorkedLine } from './workedLine';

export interface Totals {
  pieces: number;
  weightKg: Decimal;
  /** Pallets to ship, summed line by line, for each size in use. */
  pallets: { size: PalletSize; count: number }[];
  linesLeftOut: number;
}

const piecesIn = (lines: readonly CountedLine[]): number =>
  sumBy(lines, ({ figures }) => figures.pieces);

export function totalsOf(lines: readonly WorkedLine[]): Totals {
  const counted = lines.filter(isCounted);
  const bySize = groupBy(counted, ({ line }) => line.palletSize);
  return {
    pieces: piecesIn(counted),
    weightKg: sum(counted.map(({ figures }) => figures.weightKg)),
    pallets: PALLET_SIZES.filter((size) => size in bySize).map((size) => ({
      size,
      count: sumBy(bySize[size], ({ figures }) => figures.palletsToShip),
    })),
    linesLeftOut: lines.length - counted.length,
  };
}

/** Total m² or m³: the lines are added as exact fractions, and rounded once. */
export function totalMeasure(lines: readonly WorkedLine[], rate: 'pcsPerM2' | 'pcsPerM3'): Decimal {
  const byRate = groupBy(lines.filter(isCounted), ({ product }) => product[rate]);
  let [numerator, denominator] = [Big(0), Big(1)];
  for (const [perUnit, group] of Object.entries(byRate)) {
    numerator = numerator.times(perUnit).plus(denominator.times(piecesIn(group)));
    denominator = denominator.times(perUnit);
  }
  return quotient(toDecimal(numerator), toDecimal(denominator), 2);
}

export function weightWithPallets(totals: Totals, specs: PalletSpecs): Decimal {
  const empties = totals.pallets.map(({ size, count }) => Big(specs[size].weightKg).times(count));
  return sum([totals.weightKg, ...empties]);
}
