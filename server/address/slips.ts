import type { County } from '../geo/counties';
import type { Locality } from '../geo/geodata';
import { add } from './multimap';

export type Named = [key: string, locality: Locality];

/** Shorter names are too often one letter from another word. */
const MIN_LENGTH = 4;
/** Without a county, a slip is looked for among the seats of at least this size only. */
const MIN_POPULATION = 5000;
const ANYWHERE = '*';

/** Whether one letter added, dropped, changed or swapped with the next turns one into the other. */
export function isOneSlipApart(a: string, b: string): boolean {
  if (a.length < b.length) return isOneSlipApart(b, a);
  if (a.length - b.length > 1 || a === b) return false;
  let start = 0;
  while (a[start] === b[start]) start += 1;
  let end = a.length - 1;
  while (end > start && a[end] === b[end - a.length + b.length]) end -= 1;
  if (end === start) return true;
  return a.length === b.length && end === start + 1 && a[start] === b[end] && a[end] === b[start];
}

/**
 * A slip in a name's first two letters leaves its ending alone, and any other leaves those two
 * letters alone. So names are filed under both, and only a few are compared with what was typed.
 */
function drawersOf(scope: string, key: string): string[] {
  return [`${scope}<${key.slice(0, 2)}`, `${scope}>${key.slice(-2)}`];
}

export class SlipIndex {
  private readonly drawers = new Map<string, Named[]>();

  add(key: string, locality: Locality, isSeat: boolean): void {
    const named: Named = [key, locality];
    const isWellKnown = isSeat && locality.population >= MIN_POPULATION;
    for (const scope of isWellKnown ? [locality.county.code, ANYWHERE] : [locality.county.code]) {
      for (const drawer of drawersOf(scope, key)) add(this.drawers, drawer, named);
    }
  }

  near(key: string, counties: County[]): Named[] {
    // "Sector 7" is no slip of "Sector 3".
    if (key.length < MIN_LENGTH || /\d/.test(key)) return [];
    const found = new Set<Named>();
    for (const scope of counties.length > 0 ? counties.map(({ code }) => code) : [ANYWHERE]) {
      for (const drawer of drawersOf(scope, key)) {
        for (const named of this.drawers.get(drawer) ?? []) {
          if (isOneSlipApart(key, named[0])) found.add(named);
        }
      }
    }
    return [...found];
  }
}
