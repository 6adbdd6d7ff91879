import { readFileSync } from 'node:fs';
import path from 'node:path';
import { countyByCode, type County } from './counties';
import type { Line, Point } from './geometry';

export const DATA_FOLDER = path.join(__dirname, '..', 'data');

/** A line of data/localities.json. */
export type LocalityRow = [
  name: string,
  county: string,
  commune: number,
  seat: 0 | 1,
  lng: number,
  lat: number,
  population: number,
  elevationM: number,
  ...aliases: string[],
];

export interface Locality {
  name: string;
  aliases: string[];
  county: County;
  /** The SIRUTA code of the commune or town that it belongs to. */
  commune: number;
  /** Whether GeoNames marks it as that commune's seat. One commune in 20 has none marked. */
  seat: boolean;
  point: Point;
  population: number;
  elevationM: number;
}

export interface Geodata {
  localities: Locality[];
  roads: Line[];
  /** The border, and the Danube with its arms. */
  barriers: Line[];
}

function read<Row>(file: string): Row[] {
  return JSON.parse(readFileSync(path.join(DATA_FOLDER, file), 'utf8')) as Row[];
}

export function loadGeodata(): Geodata {
  return {
    localities: read<LocalityRow>('localities.json').map(
      ([name, county, commune, seat, lng, lat, population, elevationM, ...aliases]) => ({
        name,
        aliases,
        county: countyByCode(county),
        commune,
        seat: seat === 1,
        point: [lng, lat],
        population,
        elevationM,
      }),
    ),
    roads: read('roads.json'),
    barriers: read('barriers.json'),
  };
}
