import memoize from 'lodash/memoize';
import type { z } from 'zod';
import type { ambiguousReply, foundReply, notFoundReply } from '../src/services/shipping/wire';
import { Gazetteer } from './address/gazetteer';
import { placeNamer } from './address/placeNames';
import { readAddress } from './address/readAddress';
import { roadDistances } from './distance/roadDistances';
import type { Geodata, Locality } from './geo/geodata';
import type { Point } from './geo/geometry';

export type Estimate =
  | { status: 200; body: z.infer<typeof foundReply> }
  | { status: 404; body: z.infer<typeof notFoundReply> }
  | { status: 409; body: z.infer<typeof ambiguousReply> };

export type Estimator = (address: string) => Estimate;

/** Does the routing and indexing once, so that each estimate is a look-up. */
export function createEstimator(geodata: Geodata, origin: Point): Estimator {
  const distances = roadDistances(geodata, origin);
  const gazetteer = new Gazetteer(geodata.localities);
  const nameOf = placeNamer(geodata.localities, gazetteer);
  const found = memoize((locality: Locality): Estimate => {
    const [lng, lat] = locality.point;
    const distanceKm = Math.round(distances.get(locality) as number);
    return { status: 200, body: { lat, lng, distanceKm, place: nameOf(locality) } };
  });

  return (address) => {
    const { localities, isSure } = readAddress(address, gazetteer);
    const [locality] = localities;
    if (!locality) return { status: 404, body: { error: 'not_found' } };
    if (!isSure) {
      const candidates = [...new Set(localities)].map((candidate) => nameOf(candidate));
      return { status: 409, body: { error: 'ambiguous', candidates } };
    }
    return found(locality);
  };
}
