import Big from 'big.js';
import { toDecimal, toMoney, type Decimal } from '../numbers/decimal';
import type { NumberRule } from '../numbers/entry';

/** Stored until the user picks a rate. Nothing is priced on it before then. */
export const DEFAULT_VAT_RATE = '0.19';
/** Romania's standard rate since 1 August 2025. */
export const STANDARD_VAT_RATE = '0.21';

export const VAT_PERCENT_RULE: NumberRule = { max: '100', maxPlaces: 2, allowZero: true };

export const toPercent = (rate: Decimal): Decimal => toDecimal(Big(rate).times(100));
export const toRate = (percent: Decimal): Decimal => toDecimal(Big(percent).times('0.01'));

/** "0.21" typed as a percentage is a rate by mistake: no country taxes a fifth of one percent. */
export function looksLikeRate(percent: Decimal): boolean {
  return Big(percent).gt(0) && Big(percent).lt(1);
}

export interface Bill {
  net: Decimal;
  vatRate: Decimal;
  vat: Decimal;
  total: Decimal;
}

/** VAT is rounded once, on the sum, so that net, VAT and total add up as shown. */
export function addVat(net: Decimal, vatRate: Decimal): Bill {
  const vat = toMoney(Big(net).times(vatRate));
  return { net: toMoney(Big(net)), vatRate, vat, total: toMoney(Big(net).plus(vat)) };
}
