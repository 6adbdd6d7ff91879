import Big from 'big.js';
import { toDecimal, type Decimal } from '../numbers/decimal';
import { readEntry, type Entry } from '../numbers/entry';
import { MAX_QUANTITY, type Unit } from './line';

export type Step = 1 | -1;

/** The valid quantity one step away, or null where there is none in that direction. */
export function stepQuantity(quantity: Entry, unit: Unit, step: Step): Decimal | null {
  const reading = readEntry(quantity);
  if (reading.kind === 'ambiguous') return null;
  if (reading.kind !== 'value') return step > 0 ? '1' : null;

  const current = Big(reading.value);
  // From 1.5 pallets, the steps lead to 2 and to 1.
  const from =
    unit === 'pallet' ? current.round(0, step > 0 ? Big.roundDown : Big.roundUp) : current;
  const next = from.plus(step);
  if (next.lte(0)) return null;
  if (next.lte(MAX_QUANTITY)) return toDecimal(next);
  return step < 0 ? MAX_QUANTITY : null;
}
