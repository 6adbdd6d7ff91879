import CheapRuler from 'cheap-ruler';
import Delaunator from 'delaunator';
import Flatbush from 'flatbush';
import { orient2d } from 'robust-predicates';

export type Point = [lng: number, lat: number];
export type Line = Point[];
export interface Placed {
  point: Point;
}

/** Good to 0.1% over the few hundred kilometres that it is used for. */
export function kmBetween(a: Point, b: Point): number {
  return new CheapRuler((a[1] + b[1]) / 2).distance(a, b);
}

/** Each item with the one after it. */
export function consecutive<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

const MID_ROMANIA = new CheapRuler(46);
const KM_PER_LNG = MID_ROMANIA.distance([0, 0], [1, 0]);
const KM_PER_LAT = MID_ROMANIA.distance([0, 0], [0, 1]);

/** Kilometres on a flat map, up to 5% off at the country's edges: for finding neighbours only. */
function flat([lng, lat]: Point): [x: number, y: number] {
  return [lng * KM_PER_LNG, lat * KM_PER_LAT];
}

/** Half the default, which suits searches for a few neighbours. */
const POINT_NODE_SIZE = 8;

export type Nearest<Item> = (point: Point, count: number, withinKm?: number) => Item[];

/** Indexes the items, to find those around a point, nearest first. */
export function nearestAmong<Item extends Placed>(items: Item[]): Nearest<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length, POINT_NODE_SIZE);
  for (const { point } of items) index.add(...flat(point));
  index.finish();
  return (point, count, withinKm) => {
    const [x, y] = flat(point);
    return index.neighbors(x, y, count, withinKm).map((at) => items[at] as Item);
  };
}

/** The edges of the items' Delaunay triangulation, each once. */
export function delaunayPairs<Item extends Placed>(items: Item[]): [Item, Item][] {
  const { triangles, halfedges } = Delaunator.from(items.map(({ point }) => flat(point)));
  const corner = (edge: number): Item => items[triangles[edge] as number] as Item;
  const pairs: [Item, Item][] = [];
  halfedges.forEach((twin, edge) => {
    if (edge > twin) pairs.push([corner(edge), corner(edge % 3 === 2 ? edge - 2 : edge + 1)]);
  });
  return pairs;
}

function box(a: Point, b: Point): [number, number, number, number] {
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[0], b[0]), Math.max(a[1], b[1])];
}

function onOppositeSides(from: Point, to: Point, a: Point, b: Point): boolean {
  return orient2d(...from, ...to, ...a) > 0 !== orient2d(...from, ...to, ...b) > 0;
}

/** Indexes the lines, to tell whether a straight segment crosses any of them. */
export function crossingOf(lines: Line[]): (a: Point, b: Point) => boolean {
  const segments = lines.flatMap(consecutive);
  if (segments.length === 0) return () => false;
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...box(...segment));
  index.finish();
  return (a, b) =>
    index.search(...box(a, b)).some((at) => {
      const [c, d] = segments[at] as [Point, Point];
      return onOppositeSides(a, b, c, d) && onOppositeSides(c, d, a, b);
    });
}
