import Big from 'big.js';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { quotient, toDecimal, type Decimal } from '../numbers/decimal';
import type { Blocks } from './figures';

export type Measures = Record<'m2' | 'm3', Decimal>;

function measure(lines: readonly Blocks[], rate: 'pcsPerM2' | 'pcsPerM3'): Decimal {
  let [numerator, denominator] = [Big(0), Big(1)];
  for (const [perUnit, group] of Object.entries(groupBy(lines, ({ product }) => product[rate]))) {
    const pieces = sumBy(group, ({ figures }) => figures.pieces);
    numerator = numerator.times(perUnit).plus(denominator.times(pieces));
    denominator = denominator.times(perUnit);
  }
  return quotient(toDecimal(numerator), toDecimal(denominator), 2);
}

/** The area and volume of one line or many: added as exact fractions, and rounded once. */
export function measuresOf(lines: readonly Blocks[]): Measures {
  return { m2: measure(lines, 'pcsPerM2'), m3: measure(lines, 'pcsPerM3') };
}
