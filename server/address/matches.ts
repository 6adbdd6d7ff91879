import type { County } from '../geo/counties';
import type { Locality } from '../geo/geodata';
import type { Clue } from './clues';
import { isCity, isTown, type Gazetteer } from './gazetteer';

/** A locality that a clue may mean. */
export interface Match {
  clue: Clue;
  locality: Locality;
  /** False for a guess, which the user is asked about unless the rest of the address backs it. */
  isSure: boolean;
}

/** Below this, a slip too often turns a foreign town or a village that we lack into a town. */
const MIN_SURE_SLIP_LENGTH = 5;
/** Smaller towns lend their names to far-away villages, as Slatina does to "Slatina de Criș". */
const MIN_SURE_PART_POPULATION = 100_000;

/** Whether the clue's place in the address lets it be believed. */
function isCredible({ label, street }: Clue, locality: Locality, hasCounty: boolean): boolean {
  if (hasCounty) return true;
  if (street === 'tail') return isTown(locality);
  if (street === 'patron' || street === 'numberedTail') return false;
  // "sat Galați" is some village, not the city.
  return !((label === 'village' || label === 'commune') && isCity(locality));
}

/** The localities that a clue may mean within the counties, by the first way that finds any. */
export function matchesOf(clue: Clue, counties: County[], gazetteer: Gazetteer): Match[] {
  const { key, label, parts } = clue;
  const hasCounty = counties.length > 0;
  const matches = (localities: Locality[], trust: (locality: Locality) => boolean): Match[] =>
    localities
      .filter(({ county }) => !hasCounty || counties.includes(county))
      .map((locality) => ({
        clue,
        locality,
        isSure: trust(locality) && isCredible(clue, locality, hasCounty),
      }));

  const named = matches(gazetteer.named(key), () => true);
  const namesCommune = label === 'commune' || label === 'town';
  if (namesCommune) {
    // We have nearly every commune, so within a county a near miss is enough.
    const seats = (localities: Locality[]): Locality[] =>
      localities.filter((locality) => gazetteer.isSeat(locality));
    const communes = firstFound(
      () =>
        named.filter(
          ({ locality }) => gazetteer.isSeat(locality) || !gazetteer.seatOf(locality).seat,
        ),
      () => matches(seats(gazetteer.aliased(key)), (seat) => hasCounty || isTown(seat)),
      // The seat of the commune Șinca is Șinca Veche.
      () => (hasCounty ? matches(seats(gazetteer.beginningWith(key)), () => true) : []),
    );
    if (communes.length > 0) return communes;
  }

  // "Roșiori" is several villages, and short for a town.
  const alsoShortFor = matches(gazetteer.aliased(key).filter(isTown), () => false);
  return firstFound(
    () => (named.length > 0 && !hasCounty ? [...named, ...alsoShortFor] : named),
    () => matches(gazetteer.aliased(key), isTown),
    () =>
      matches(gazetteer.nearlyNamed(key, counties), (locality) =>
        namesCommune && hasCounty
          ? gazetteer.isSeat(locality)
          : isTown(locality) && label !== 'village' && key.length >= MIN_SURE_SLIP_LENGTH,
      ),
    () =>
      matches(
        parts.flatMap((part) => [
          ...gazetteer.named(part),
          ...gazetteer.aliased(part).filter(isCity),
        ]),
        (locality) =>
          clue.street === 'tail'
            ? gazetteer.named(key.slice(-locality.name.length)).includes(locality)
            : locality.population >= MIN_SURE_PART_POPULATION && !key.includes(' de '),
      ),
  );
}

/** The result of the first search that finds anything. */
export function firstFound<Item>(...searches: (() => Item[])[]): Item[] {
  for (const search of searches) {
    const found = search();
    if (found.length > 0) return found;
  }
  return [];
}
