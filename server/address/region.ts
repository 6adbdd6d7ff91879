import { BUCHAREST, COUNTIES, ILFOV, type County } from '../geo/counties';
import { countyOf, type Clue } from './clues';
import { FOREIGN_COUNTRIES, ROMANIA } from './countries';
import type { Gazetteer } from './gazetteer';

const BY_POSTCODE = new Map(
  COUNTIES.flatMap((county) => county.postcodes.map((digits) => [digits, county] as const)),
);

/** "Siria" is no country here: it is how Șiria, in Arad county, is often typed. */
function namesCountry({ key, label, street }: Clue, gazetteer: Gazetteer): boolean {
  return label === 'none' && !street && FOREIGN_COUNTRIES.has(key) && !gazetteer.named(key).length;
}

/** "Iași, Moldova, România" names a province. */
export function isAbroad(clues: Clue[], gazetteer: Gazetteer): boolean {
  return (
    clues.some((clue) => namesCountry(clue, gazetteer)) &&
    !clues.some(({ key }) => ROMANIA.has(key))
  );
}

/**
 * The counties that an address keeps to, from the firmest kind of clue that it has: "jud.", then
 * a county's name or code, then a postcode, then a name such as "Arad" that is a town's as well.
 * Empty when it has none.
 */
export function countiesOf(clues: Clue[], gazetteer: Gazetteer): County[] {
  const labelled: County[] = [];
  const named: County[] = [];
  const posted: County[] = [];
  const townOrCounty: County[] = [];
  for (const { key, label } of clues) {
    const county =
      label === 'postcode' ? BY_POSTCODE.get(key.slice(0, 2)) : countyOf(key, gazetteer);
    if (label === 'county') labelled.push(...(county ? [county] : gazetteer.countiesLike(key)));
    if (!county) continue;
    if (label === 'postcode') posted.push(county);
    if (label !== 'none') continue;
    const isAlsoTown = gazetteer.named(key).some((locality) => locality.county === county);
    (isAlsoTown ? townOrCounty : named).push(county);
    // People give the capital's suburbs as "Otopeni, București".
    if (county === BUCHAREST) townOrCounty.push(ILFOV);
  }
  return [labelled, named, posted, townOrCounty].find(({ length }) => length > 0) ?? [];
}
