import memoize from 'lodash/memoize';
import { BUCHAREST } from '../geo/counties';
import type { Locality } from '../geo/geodata';
import { nearestAmong } from '../geo/geometry';
import { isTown, type Gazetteer } from './gazetteer';
import { readAddress } from './readAddress';
import { keyOf } from './words';

const LANDMARKS_TRIED = 5;

/**
 * Names a locality so that the text, read as an address, leads back to it: "Giroc, jud. Timiș".
 * Where the county has another of that name, it adds the commune or, failing that, a neighbour.
 */
export function placeNamer(
  localities: Locality[],
  gazetteer: Gazetteer,
): (locality: Locality) => string {
  const seatsNear = nearestAmong(localities.filter((locality) => gazetteer.isSeat(locality)));

  return memoize((locality: Locality) => {
    const { name, county, point } = locality;
    if (county === BUCHAREST) return name === county.name ? name : `${name}, ${county.name}`;

    const plain = `${name}, jud. ${county.name}`;
    const namesakes = gazetteer.named(keyOf(name)).filter((other) => other.county === county);
    if (namesakes.length === 1) return plain;

    const seat = gazetteer.seatOf(locality);
    const qualified = [
      ...(seat.seat && !isTown(seat) ? [`com. ${seat.name}`] : []),
      ...seatsNear(point, LANDMARKS_TRIED)
        .filter((landmark) => !namesakes.includes(landmark))
        .map((landmark) => `lângă ${landmark.name}`),
    ].map((qualifier) => `${name}, ${qualifier}, jud. ${county.name}`);
    const leadsBack = (text: string): boolean => {
      const reading = readAddress(text, gazetteer);
      return reading.isSure && reading.localities[0] === locality;
    };
    return (isTown(locality) ? [plain, ...qualified] : qualified).find(leadsBack) ?? plain;
  });
}
