import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import type { Feature, Geometry, Polygon } from 'geojson';
import round from 'lodash/round';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { read } from 'shapefile';
import type { Line, Point } from '../../server/geo/geometry';

/** The map draws some roads along the Danube on the wrong side of the border. */
const BORDER_SLACK_KM = 2;
const DANUBE_AND_ARMS = /^(Danube|Bratul|Borcea)/;

async function readLayer(folder: string, layer: string): Promise<Feature[]> {
  const name = `ne_10m_${layer}.shp`;
  const file = readdirSync(folder, { recursive: true, encoding: 'utf8' }).find(
    (candidate) => path.basename(candidate) === name,
  );
  if (!file) throw new Error(`There is no ${name} under ${folder}`);
  return (await read(path.join(folder, file), undefined, { encoding: 'utf-8' })).features;
}

/** The tables pad their texts with NULs. */
function field({ properties }: Feature, name: string): string {
  return String(properties?.[name] ?? '').replaceAll('\0', '');
}

function linesOf(geometry: Geometry | null): Line[] {
  if (geometry?.type === 'LineString') return [geometry.coordinates as Line];
  const isMany = geometry?.type === 'MultiLineString' || geometry?.type === 'Polygon';
  return isMany ? (geometry.coordinates as Line[]) : [];
}

/** The stretches of a line whose points all pass the test, to about 10 m. */
export function clip(line: Line, keep: (point: Point) => boolean): Line[] {
  const stretches: Line[] = [[]];
  for (const point of line) {
    if (keep(point)) stretches.at(-1)?.push([round(point[0], 4), round(point[1], 4)]);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

function inOrBeside(country: Polygon): (point: Point) => boolean {
  const ruler = new CheapRuler(46);
  const surroundings = ruler.bufferPoint([25, 46], 400);
  const border = linesOf(country).flat();
  return (point) =>
    ruler.insideBBox(point, surroundings) &&
    (booleanPointInPolygon(point, country) ||
      ruler.distance(point, ruler.pointOnLine(border, point).point) <= BORDER_SLACK_KM);
}

/** Romania's part of the Natural Earth shapefiles found under a folder. */
export async function extractLines(folder: string): Promise<{ roads: Line[]; barriers: Line[] }> {
  const countries = await readLayer(folder, 'admin_0_countries');
  const romania = countries.find((country) => field(country, 'ADM0_A3') === 'ROU');
  if (romania?.geometry.type !== 'Polygon') throw new Error('The countries lack Romania');

  const isRomanian = inOrBeside(romania.geometry);
  const inRomania = (features: Feature[]): Line[] =>
    features.flatMap(({ geometry }) => linesOf(geometry)).flatMap((line) => clip(line, isRomanian));

  const roads = await readLayer(folder, 'roads');
  const rivers = await readLayer(folder, 'rivers_lake_centerlines');
  // The only river in Romania that the map leaves unnamed is the Danube's arm by Brăila.
  const danube = rivers.filter((river) => DANUBE_AND_ARMS.test(field(river, 'name') || 'Danube'));
  return {
    roads: inRomania(roads.filter((road) => field(road, 'featurecla') === 'Road')),
    barriers: inRomania([romania, ...danube]),
  };
}
