import { checkEntry, type NumberProblem } from '../numbers/entry';
import { figuresOf, type Figures } from './figures';
import { quantityRule, type Line, type Terms } from './line';

export interface CountedLine extends Terms {
  status: 'counted';
  line: Line;
  figures: Figures;
}

export interface InvalidLine extends Terms {
  status: 'invalid';
  line: Line;
  problem: NumberProblem | { kind: 'palletWithdrawn' };
}

/** A line whose product has left the catalog. */
interface DiscontinuedLine {
  status: 'discontinued';
  line: Line;
}

export type EditableLine = CountedLine | InvalidLine;
export type LeftOutLine = InvalidLine | DiscontinuedLine;

/** A line with its figures, or with the reason it has none. */
export type WorkedLine = CountedLine | LeftOutLine;

/** Today's terms of each product in the catalog, by its id. */
export type TermsById = ReadonlyMap<string, Terms>;

/** A line's own terms if it has been saved, or else today's. */
export function termsFor(line: Line, today: TermsById): Terms | null {
  return line.savedTerms ?? today.get(line.productId) ?? null;
}

/** Lets go of a line's saved terms, unless they are all that is left of its product. */
export function onTodaysTerms(line: Line, today: TermsById): Line {
  return today.has(line.productId) ? { ...line, savedTerms: null } : line;
}

export function workLine(line: Line, terms: Terms | null): WorkedLine {
  if (!terms) return { status: 'discontinued', line };

  const quantity = checkEntry(line.quantity, quantityRule(line.unit));
  if (quantity.kind !== 'value') return { status: 'invalid', line, ...terms, problem: quantity };
  // The catalog dropped this size since the line was made. Five of another size is another order.
  if (!terms.product.allowedPallets.includes(line.palletSize)) {
    return { status: 'invalid', line, ...terms, problem: { kind: 'palletWithdrawn' } };
  }
  const figures = figuresOf(quantity.value, line, terms.product);
  return { status: 'counted', line, ...terms, figures };
}

export function isCounted(worked: WorkedLine): worked is CountedLine {
  return worked.status === 'counted';
}
