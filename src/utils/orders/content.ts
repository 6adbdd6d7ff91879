import isEqual from 'lodash/isEqual';
import type { Line, Terms } from '../calculation/line';
import { termsFor, type TermsById } from '../calculation/workedLine';
import type { Decimal } from '../numbers/decimal';
import { settleEntry } from '../numbers/entry';
import { unitPriceOf } from '../pricing/charge';
import type { OrderContent } from './order';

/** The catalog, the price list and the picked VAT rate as they are now. */
export interface Today {
  terms: TermsById;
  vatRate: Decimal | null;
}

function lineAsSaved(line: Line, savedTerms: Terms | null): Line {
  return {
    ...line,
    quantity: settleEntry(line.quantity),
    touched: true,
    formerPieces: null,
    savedTerms,
  };
}

/** Fixes today's terms on whatever has none of its own yet. */
export function asSaved(draft: OrderContent, today: Today): OrderContent {
  return {
    lines: draft.lines.map((line) => lineAsSaved(line, termsFor(line, today.terms))),
    vatRate: draft.vatRate ?? today.vatRate,
  };
}

export function isSameLine(saved: Line | undefined, line: Line, terms: Terms | null): boolean {
  return line === saved || isEqual(lineAsSaved(line, terms), saved);
}

/** A line that today's list cannot price keeps the price it was saved with. */
function repriceLine(line: Line, today: Today): Line {
  const price = today.terms.get(line.productId)?.price;
  if (!line.savedTerms || !price) return line;
  const priced = unitPriceOf({ ...line, unitPriceOverride: null }, price) !== null;
  return priced ? { ...line, savedTerms: { ...line.savedTerms, price } } : line;
}

/** Today's list prices and VAT rate. Overrides and product figures stay as saved. */
export function atTodaysPrices(draft: OrderContent, today: Today): OrderContent {
  return {
    lines: draft.lines.map((line) => repriceLine(line, today)),
    vatRate: today.vatRate ?? draft.vatRate,
  };
}

export function hasOlderPrices(draft: OrderContent, today: Today): boolean {
  if (draft.vatRate && today.vatRate && draft.vatRate !== today.vatRate) return true;
  return draft.lines.some((line) => {
    const price = today.terms.get(line.productId)?.price;
    if (!line.savedTerms || !price) return false;
    const current = unitPriceOf(line, price);
    const saved = unitPriceOf(line, line.savedTerms.price);
    return current !== null && (current.amount !== saved?.amount || current.basis !== saved.basis);
  });
}
