import Big from 'big.js';
import { decimalPlaces, type Decimal } from './decimal';
import { readNumber, type Reading } from './readNumber';

/**
 * What a number field holds: the user's text, or a value that the app set. Only text is ever
 * questioned, so a computed 12.375 is never taken for twelve thousand.
 */
export type Entry = Decimal | { typed: string };

export const EMPTY_ENTRY: Entry = { typed: '' };

export interface NumberRule {
  max: Decimal;
  maxPlaces?: 0 | 2;
  allowZero?: boolean;
}

export type NumberProblem =
  | Exclude<Reading, { kind: 'value' }>
  | { kind: 'zero' | 'notWhole' | 'tooPrecise' }
  | { kind: 'tooLarge'; max: Decimal }
  | { kind: 'notMetres'; readings: [inMetres: Decimal, asTyped: Decimal] };

export type Checked = { kind: 'value'; value: Decimal } | NumberProblem;

export function readEntry(entry: Entry): Reading {
  return typeof entry === 'string' ? { kind: 'value', value: entry } : readNumber(entry.typed);
}

export function checkEntry(entry: Entry, rule: NumberRule): Checked {
  const reading = readEntry(entry);
  if (reading.kind !== 'value') return reading;

  const value = Big(reading.value);
  if (value.eq(0) && !rule.allowZero) return { kind: 'zero' };
  if (value.gt(rule.max)) return { kind: 'tooLarge', max: rule.max };
  if (rule.maxPlaces !== undefined && decimalPlaces(reading.value) > rule.maxPlaces) {
    return { kind: rule.maxPlaces === 0 ? 'notWhole' : 'tooPrecise' };
  }
  return reading;
}

export function valueOf(checked: Checked): Decimal | null {
  return checked.kind === 'value' ? checked.value : null;
}

export function problemOf(checked: Checked): NumberProblem | null {
  return checked.kind === 'value' ? null : checked;
}

/** Replaces text that has one reading with its value, so that "12,5" and "12.50" compare equal. */
export function settleEntry(entry: Entry): Entry {
  return valueOf(readEntry(entry)) ?? entry;
}
