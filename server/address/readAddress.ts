import { choose, type Reading } from './choose';
import { cluesOf } from './clues';
import type { Gazetteer } from './gazetteer';
import { isAbroad } from './region';

/** Finds the locality in an address as people type it. */
export function readAddress(address: string, gazetteer: Gazetteer): Reading {
  const clues = cluesOf(address, gazetteer);
  if (isAbroad(clues, gazetteer)) return { localities: [], isSure: false };

  // Words that may be a street's name are left out first, and heard only after the rest.
  const firmClues = clues.filter(({ street }) => !street);
  const firm = choose(firmClues, gazetteer);
  if (firmClues.length === clues.length) return firm;
  const whole = choose(clues, gazetteer);

  const [first] = firm.localities;
  const [other] = whole.localities;
  if (!first) return whole;
  if (!other || !whole.isSure) return firm;
  if (firm.localities.includes(other)) return whole;
  // "Oituz 3, Bacău" is a street in the town, or a house in a village of the county.
  const isCountyTown = first.name.startsWith(first.county.name) && first.commune !== other.commune;
  const isOpen = !firm.isSure || (isCountyTown && first.county === other.county);
  return isOpen ? { localities: [...firm.localities, other], isSure: false } : firm;
}
