import flatMap from 'lodash/flatMap';
import minBy from 'lodash/minBy';
import type { Locality } from '../geo/geodata';
import { kmBetween } from '../geo/geometry';
import { countyOf, namesCommune, type Clue } from './clues';
import { ROMANIA } from './countries';
import { isCity, type Gazetteer } from './gazetteer';
import { matchesOf, type Match } from './matches';
import { countiesOf } from './region';

/** The localities that an address may mean, likeliest first. Sure only of a single one. */
export interface Reading {
  localities: Locality[];
  isSure: boolean;
}

/** A locality is taken over its namesakes when it is this many times the size of the next. */
const DOMINANCE = 5;
/** Stands in for a population that the data lacks: about that of the median commune. */
const USUAL_POPULATION = 3000;
/** "Dumbrăvița, Timișoara" is the Dumbrăvița this close to the city. */
const OUTSKIRTS_KM = 20;

function sizeOf({ population }: Locality): number {
  return population || USUAL_POPULATION;
}

/** Those that pass the test or, when none does, all of them. */
function preferring(matches: Match[], test: (match: Match) => boolean): Match[] {
  const passing = matches.filter(test);
  return passing.length > 0 ? passing : matches;
}

/** Whether `outer` names the commune or the city in which `inner` lies. */
function contains(outer: Match, inner: Match, gazetteer: Gazetteer): boolean {
  if (outer.clue === inner.clue) return false;
  if (outer.locality === inner.locality) return namesCommune(outer.clue);
  if (outer.locality.commune === inner.locality.commune) {
    if (namesCommune(outer.clue) !== namesCommune(inner.clue)) return namesCommune(outer.clue);
    return !gazetteer.isSeat(inner.locality);
  }
  return (
    inner.isSure &&
    isCity(outer.locality) &&
    outer.locality.population > inner.locality.population &&
    kmBetween(outer.locality.point, inner.locality.point) <= OUTSKIRTS_KM
  );
}

/** Narrows the matches to those that the address as a whole speaks for. */
function shortlist(
  matches: Match[],
  clues: Clue[],
  hasCounty: boolean,
  gazetteer: Gazetteer,
): Match[] {
  const backed = matches.filter((inner) =>
    matches.some((outer) => contains(outer, inner, gazetteer)),
  );
  if (backed.length > 0) {
    return preferring(backed, ({ isSure }) => isSure).map(({ clue, locality }) => ({
      clue,
      locality,
      isSure: true,
    }));
  }

  const sure = matches.filter(({ isSure }) => isSure);
  if (!clues.some(namesCommune)) {
    return preferring(matches, ({ clue }) => sure.some((match) => match.clue === clue));
  }
  // A village that we lack falls back to its commune, whatever namesakes it has in the county.
  const seats = sure.filter(
    ({ clue, locality }) => namesCommune(clue) && gazetteer.mayBeSeat(locality),
  );
  if (seats.length > 0 && hasCounty) return seats;
  if (sure.some(({ clue }) => namesCommune(clue))) {
    return matches.filter(({ clue, isSure }) => isSure || namesCommune(clue));
  }
  // The commune is unknown. Our village is a mere namesake unless its commune is nameless too.
  const nameless = matches.filter(({ locality }) => hasCounty && !gazetteer.seatOf(locality).seat);
  return nameless.length > 0 ? nameless : matches.map((match) => ({ ...match, isSure: false }));
}

/** "Liteni, lângă Bosanci" is the Liteni nearest to Bosanci. */
function nearestToLandmark(matches: Match[]): Match[] {
  const landmarks = matches.filter(({ clue, isSure }) => clue.label === 'near' && isSure);
  if (landmarks.length === 0) return matches;
  const gapKm = ({ locality }: Match): number =>
    Math.min(...landmarks.map((landmark) => kmBetween(landmark.locality.point, locality.point)));
  const nearest = minBy(
    matches.filter(({ clue }) => clue.label !== 'near'),
    gapKm,
  );
  return nearest && gapKm(nearest) <= OUTSKIRTS_KM ? [nearest] : matches;
}

function outranks(best: Match, { clue, locality }: Match): boolean {
  if (locality.commune === best.locality.commune) return true;
  return clue.key === best.clue.key && sizeOf(best.locality) >= DOMINANCE * sizeOf(locality);
}

function rank(matches: Match[]): Reading {
  const ranked = matches.toSorted(
    (a, b) => sizeOf(b.locality) - sizeOf(a.locality) || +b.isSure - +a.isSure,
  );
  const [best] = ranked;
  if (!best) return { localities: [], isSure: false };
  return best.isSure && ranked.every((match) => outranks(best, match))
    ? { localities: [best.locality], isSure: true }
    : { localities: [...new Set(ranked.map(({ locality }) => locality))], isSure: false };
}

function mayBeCounty({ clue, locality }: Match, gazetteer: Gazetteer): boolean {
  return clue.label === 'none' && countyOf(clue.key, gazetteer) === locality.county;
}

/** Weighs the clues of an address against each other. */
export function choose(clues: Clue[], gazetteer: Gazetteer): Reading {
  const counties = countiesOf(clues, gazetteer);
  const places = clues.filter(
    ({ key, label }) => label !== 'county' && label !== 'postcode' && !ROMANIA.has(key),
  );
  const all = flatMap(places, (clue) => matchesOf(clue, counties, gazetteer));

  // "Arad" is the town only when nothing else in the address is a place in its county.
  const others = all.filter((match) => !mayBeCounty(match, gazetteer));
  const matches = others.some(({ isSure }) => isSure) ? others : all;
  const reading = rank(
    shortlist(nearestToLandmark(matches), places, counties.length > 0, gazetteer),
  );

  const isCountyTown =
    reading.isSure &&
    matches.some(
      (match) => mayBeCounty(match, gazetteer) && match.locality === reading.localities[0],
    );
  // In "Necunoscuți, Arad" the unknown word may be a village that we lack, anywhere in the county.
  if (isCountyTown && places.some(({ key, street }) => !street && !countyOf(key, gazetteer))) {
    return { localities: [...rank(others).localities, ...reading.localities], isSure: false };
  }
  const hasUnknownCounty = counties.length === 0 && clues.some(({ label }) => label === 'county');
  return hasUnknownCounty ? { ...reading, isSure: false } : reading;
}
