import {
  consecutive,
  kmBetween,
  nearestAmong,
  type Line,
  type Nearest,
  type Point,
} from '../geo/geometry';
import { areJoined, join, vertexAt, type Vertex } from './graph';

const STEP_KM = 1;
/** Natural Earth's roads do not share their end points, so those that pass this close meet. */
const JUNCTION_KM = 0.75;
/** Makes up for the bends that a 1:10 million map leaves out. */
const BENDS = 1.06;

function inSteps(road: Line): Line {
  const steps = consecutive(road).flatMap(([from, to]) => {
    const count = Math.ceil(kmBetween(from, to) / STEP_KM);
    return Array.from({ length: count }, (_, step): Point => {
      const share = step / count;
      return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
    });
  });
  return [...steps, ...road.slice(-1)];
}

function pave(a: Vertex, b: Vertex): void {
  if (!areJoined(a, b)) join(a, b, kmBetween(a.point, b.point) * BENDS);
}

/** Builds the graph of the main roads, and returns the way to find its vertices. */
export function buildMainRoads(roads: Line[]): Nearest<Vertex> {
  const chains = roads.map((road) => inSteps(road).map(vertexAt));
  for (const [a, b] of chains.flatMap(consecutive)) pave(a, b);

  const vertices = chains.flat();
  const nearest = nearestAmong(vertices);
  for (const vertex of vertices) {
    for (const other of nearest(vertex.point, Infinity, JUNCTION_KM)) pave(vertex, other);
  }
  return nearest;
}
