import { BUCHAREST } from '../geo/counties';
import type { Locality } from '../geo/geodata';
import { isTown, type Gazetteer } from './gazetteer';
import { keyOf } from './words';

/**
 * Names a locality so that the text, read as an address, leads back to it: "Giroc, jud. Timiș",
 * with the commune too where the county has another of that name.
 */
export function placeName(locality: Locality, gazetteer: Gazetteer): string {
  const { name, county } = locality;
  if (county === BUCHAREST) return name === county.name ? name : `${name}, ${county.name}`;

  const hasNamesake = gazetteer
    .named(keyOf(name))
    .some((other) => other !== locality && other.county === county);
  const seat = gazetteer.seatOf(locality);
  const commune = hasNamesake ? [`${isTown(seat) ? 'oraș' : 'com.'} ${seat.name}`] : [];
  return [name, ...commune, `jud. ${county.name}`].join(', ');
}
