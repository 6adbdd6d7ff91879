import type { Geodata, Locality } from '../geo/geodata';
import { crossingOf, delaunayPairs, kmBetween, nearestAmong, type Point } from '../geo/geometry';
import { areJoined, join, spreadFrom, vertexAt, type Vertex } from './graph';
import { hilliness, linkKm } from './linkCost';
import { buildMainRoads } from './mainRoads';

const LINKED_NEIGHBOURS = 10;
const RELIEF_NEIGHBOURS = 8;
const ROAD_ACCESS_KM = 5;
const MAX_ORIGIN_GAP_KM = 25;

/** A locality, or the dispatch point, in the graph. */
interface Stop {
  point: Point;
  vertex: Vertex;
  hills: number;
}

/** The estimated road distance in km from the dispatch point to every locality. */
export function roadDistances(geodata: Geodata, origin: Point): Map<Locality, number> {
  const localitiesNear = nearestAmong(geodata.localities);
  if (localitiesNear(origin, 1, MAX_ORIGIN_GAP_KM).length === 0) {
    throw new Error(
      `config.json: shipping: originLat ${origin[1]}, originLng ${origin[0]} is not in Romania`,
    );
  }
  const stopAt = (point: Point): Stop => ({
    point,
    vertex: vertexAt(point),
    hills: hilliness(localitiesNear(point, RELIEF_NEIGHBOURS).map(({ elevationM }) => elevationM)),
  });
  const start = stopAt(origin);
  const ends = geodata.localities.map((locality) => ({ locality, stop: stopAt(locality.point) }));
  linkStops([start, ...ends.map(({ stop }) => stop)], geodata);

  // The triangulation joins every stop, so each has a path.
  spreadFrom(start.vertex);
  return new Map(ends.map(({ locality, stop }) => [locality, stop.vertex.km]));
}

function linkStops(stops: Stop[], { roads, barriers }: Geodata): void {
  const crosses = crossingOf(barriers);
  const link = (a: Vertex, b: Vertex, hills: number): void => {
    if (areJoined(a, b)) return;
    join(a, b, linkKm(kmBetween(a.point, b.point), hills, crosses(a.point, b.point)));
  };
  const linkPair = (a: Stop, b: Stop): void => link(a.vertex, b.vertex, (a.hills + b.hills) / 2);

  const stopsNear = nearestAmong(stops);
  const roadsNear = buildMainRoads(roads);
  for (const [a, b] of delaunayPairs(stops)) linkPair(a, b);
  for (const stop of stops) {
    // The nearest is the stop itself.
    for (const other of stopsNear(stop.point, LINKED_NEIGHBOURS + 1)) linkPair(stop, other);
    for (const road of roadsNear(stop.point, 1, ROAD_ACCESS_KM)) {
      link(stop.vertex, road, stop.hills);
    }
  }
}
