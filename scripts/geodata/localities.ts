import { parse } from 'csv-parse/sync';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { keyOf } from '../../server/address/words';
import { COUNTIES } from '../../server/geo/counties';
import type { LocalityRow } from '../../server/geo/geodata';

// prettier-ignore
const COLUMNS = [
  'id', 'name', 'asciiName', 'aliases', 'lat', 'lng', 'featureClass', 'featureCode', 'country',
  'otherCountries', 'county', 'commune', 'admin3', 'admin4', 'population', 'surveyedElevation',
  'elevation', 'timeZone', 'modified',
] as const;
export type Place = Record<(typeof COLUMNS)[number], string>;

/** Leaves out other scripts, airport codes ("CLJ") and machine transliterations ("klwj"). */
const LATIN_NAME = /^(?=\p{Lu})(?=.*\p{Ll})[\p{Script=Latin}\d .-]{4,}$/u;

const MODERN_LETTERS: Record<string, string> = { ş: 'ș', Ş: 'Ș', ţ: 'ț', Ţ: 'Ț', í: 'i' };

function modernSpelling(name: string): string {
  return name.replace(/[şŞţŢí]/g, (letter) => MODERN_LETTERS[letter] ?? letter);
}

function toRow(place: Place): LocalityRow {
  const county = COUNTIES.find(({ geonames }) => geonames === place.county);
  if (!county) throw new Error(`${place.name} is in the unknown county ${place.county}`);
  const aliases = place.aliases.split(',').filter((alias) => LATIN_NAME.test(alias));
  return [
    modernSpelling(place.name),
    county.code,
    Number(place.commune),
    /^PPL[AC]/.test(place.featureCode) ? 1 : 0,
    Number(place.lng),
    Number(place.lat),
    Number(place.population),
    Number(place.elevation),
    ...uniqBy([place.name, ...aliases], keyOf).slice(1),
  ];
}

/** The Romanian places in the text of a GeoNames table, by county and commune. */
export function extractLocalities(
  table: string,
  corrections: Record<string, Partial<Place>>,
): LocalityRow[] {
  const places = parse<Place>(table, { delimiter: '\t', quote: false, columns: [...COLUMNS] })
    .filter(({ country }) => country === 'RO')
    .map((place) => ({ ...place, ...corrections[place.id] }));
  // GeoNames lists a few places twice.
  const distinct = uniqBy(
    sortBy(places, ({ population }) => -population),
    ({ commune, name }) => `${commune} ${keyOf(name)}`,
  );
  return sortBy(distinct.map(toRow), [1, 2, 0]);
}
