import flatMap from 'lodash/flatMap';
import type { County } from '../geo/counties';
import type { Locality } from '../geo/geodata';
import { countyOf, namesCommune, type Clue } from './clues';
import { isCity, isTown, type Gazetteer } from './gazetteer';

/** A locality that a clue may mean. */
export interface Match {
  clue: Clue;
  locality: Locality;
  /** False for a guess, which the user is asked about unless the rest of the address backs it. */
  isSure: boolean;
}

/** One way to look a clue up. `counties` is empty when the address names none. */
type Search = (clue: Clue, counties: County[], gazetteer: Gazetteer) => Match[];

/** Shorter words are too often near a name by chance, as "Paris" is near Periș. */
const TELLING_LENGTH = 5;
const UNMISTAKABLE_LENGTH = 7;
/** Smaller towns lend their names to far-away villages, as Slatina does to "Slatina de Criș". */
const UNMISTAKABLE_POPULATION = 100_000;

function matches(
  clue: Clue,
  localities: Locality[],
  trust: (locality: Locality) => boolean,
): Match[] {
  return localities.map((locality) => ({ clue, locality, isSure: trust(locality) }));
}

const always = (): boolean => true;
const never = (): boolean => false;

const byName: Search = (clue, counties, gazetteer) => {
  const named = matches(clue, gazetteer.named(clue.key), always);
  if (named.length === 0 || counties.length > 0) return named;
  // "Roșiori" is several villages, and short for a town.
  return [...named, ...matches(clue, gazetteer.aliased(clue.key).filter(isTown), never)];
};

/** A village's other names need a county: "Salzburg" alone is not Ocna Sibiului. */
const byAlias: Search = (clue, counties, gazetteer) => {
  const aliased = gazetteer.aliased(clue.key).filter(counties.length > 0 ? always : isTown);
  return matches(clue, aliased, gazetteer.named(clue.key).length > 0 ? never : isTown);
};

/** The seat of the commune Moftin is Moftinu Mic. */
const byFirstWord: Search = (clue, counties, gazetteer) =>
  counties.length > 0 ? matches(clue, gazetteer.beginningWith(clue.key), never) : [];

const bySlip: Search = (clue, counties, gazetteer) => {
  const { key, label } = clue;
  return flatMap(gazetteer.nearlyNamed(key, counties), ([name, locality]) => {
    const minLength =
      name[0] === key[0] ? TELLING_LENGTH : isCity(locality) ? UNMISTAKABLE_LENGTH : Infinity;
    const isSure = key.length >= minLength && isTown(locality) && label !== 'village';
    const isWorthAsking =
      counties.length > 0 || key.length > minLength || (isCity(locality) && name[0] === key[0]);
    return isSure || isWorthAsking ? [{ clue, locality, isSure }] : [];
  });
};

/** A known name beside unknown words: "Iași Copou", "str. Liviu Rebreanu Deva". */
const byPart: Search = (clue, counties, gazetteer) =>
  flatMap(clue.parts, (part) => {
    const isTelling = counties.length > 0 || part.length >= TELLING_LENGTH;
    const named = gazetteer.named(part).filter(isTelling ? always : isTown);
    return matches(clue, [...named, ...gazetteer.aliased(part).filter(isCity)], ({ population }) =>
      clue.street === 'tail'
        ? clue.key.endsWith(part)
        : population >= UNMISTAKABLE_POPULATION && !clue.key.includes(`${part} de `),
    );
  });

/** We have nearly every commune's seat, so within a county a near miss among them is enough. */
function amongSeats(search: Search, strictly = false): Search {
  return (clue, counties, gazetteer) =>
    search(clue, counties, gazetteer)
      .filter(({ locality }) => (strictly ? locality.seat : gazetteer.mayBeSeat(locality)))
      .map(({ locality }) => ({ clue, locality, isSure: true }));
}

const SEARCHES = [byName, byAlias, bySlip, byFirstWord, byPart];
const SEARCHES_FOR_COMMUNE_IN_COUNTY = [
  amongSeats(byName, true),
  amongSeats(byName),
  amongSeats(byAlias),
  amongSeats(byFirstWord),
  byName,
  amongSeats(bySlip, true),
  ...SEARCHES,
];

/** Whether a clue can be believed with no county to back it. */
function standsAlone({ clue: { label, street }, locality }: Match, gazetteer: Gazetteer): boolean {
  if (street === 'tail') return isTown(locality);
  if (street === 'patron' || street === 'numberedTail') return false;
  if (label === 'commune' && !gazetteer.mayBeSeat(locality)) return false;
  // "sat Galați" is some village, not the city.
  return !((label === 'village' || label === 'commune') && isCity(locality));
}

function searchesFor(clue: Clue, counties: County[], gazetteer: Gazetteer): Search[] {
  if (clue.label === 'none' && countyOf(clue.key, gazetteer)) return [byName];
  return namesCommune(clue) && counties.length > 0 ? SEARCHES_FOR_COMMUNE_IN_COUNTY : SEARCHES;
}

/** The localities that a clue may mean within the counties, by the first search that finds any. */
export function matchesOf(clue: Clue, counties: County[], gazetteer: Gazetteer): Match[] {
  for (const search of searchesFor(clue, counties, gazetteer)) {
    const anywhere = search(clue, counties, gazetteer);
    const found =
      counties.length > 0
        ? anywhere.filter(({ locality }) => counties.includes(locality.county))
        : anywhere.map((match) => ({
            ...match,
            isSure: match.isSure && standsAlone(match, gazetteer),
          }));
    if (found.length > 0) return found;
  }
  return [];
}
