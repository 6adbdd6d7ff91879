import { toDecimal, type Decimal } from './decimal';

export const MAX_NUMBER_LENGTH = 24;

export type Reading =
  | { kind: 'value'; value: Decimal }
  | { kind: 'ambiguous'; readings: [asDecimal: Decimal, asThousands: Decimal] }
  | { kind: 'empty' | 'notANumber' | 'tooLong' };

const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
/** Thousands split by one mark throughout, then perhaps a fraction after a different mark. */
const GROUPED = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function join(whole = '', fraction = ''): Decimal {
  return toDecimal(`0${whole.replace(/\D/g, '')}.${fraction}0`);
}

/**
 * Reads a number as people type it. Both decimal marks count in every language, because a phone's
 * keypad offers only its region's. That leaves "1.250" with two readings, and we never guess.
 */
export function readNumber(typed: string): Reading {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (text === '') return { kind: 'empty' };
  if (text.length > MAX_NUMBER_LENGTH) return { kind: 'tooLong' };

  const ambiguous = AMBIGUOUS.exec(text);
  if (ambiguous) {
    return { kind: 'ambiguous', readings: [join(ambiguous[1], ambiguous[2]), join(text)] };
  }
  const plain = PLAIN.exec(text);
  if (plain) return { kind: 'value', value: join(plain[1], plain[2]) };

  const grouped = GROUPED.exec(text);
  return grouped ? { kind: 'value', value: join(grouped[1], grouped[3]) } : { kind: 'notANumber' };
}
