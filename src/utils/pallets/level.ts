import maxBy from 'lodash/maxBy';
import { DECKS, type Footprint, type PalletSize } from '../catalog/pallet';
import type { Product } from '../catalog/product';
import { deckWithOverhang, requireLayer } from './productLayer';
import { turned, type Rect } from './rect';
import { isSupported, obstacleAt } from './support';

/** One height of a pallet that is being loaded. */
export interface Level {
  size: PalletSize;
  /** The deck, or the firm parts of the tops at this height. */
  supports: readonly Rect[];
  /** Whatever reaches higher: a block is lowered from above, never slid under another. */
  obstacles: readonly Rect[];
}

/** The places of the maker's own pattern that the level accepts, mirrored if that gives more. */
export function patternPlaces(level: Level, product: Product, wanted: number): Rect[] {
  const deck = DECKS[level.size];
  const layer = requireLayer(product, level.size);
  let best: Rect[] = [];
  for (let mirror = 0; mirror < 4 && best.length < Math.min(wanted, layer.length); mirror++) {
    const places = layer
      .map(({ x, y, lengthMm, widthMm }) => ({
        x: mirror % 2 === 1 ? deck.lengthMm - x - lengthMm : x,
        y: mirror >= 2 ? deck.widthMm - y - widthMm : y,
        lengthMm,
        widthMm,
      }))
      .filter((place) => !obstacleAt(place, level.obstacles) && isSupported(place, level.supports));
    if (places.length > best.length) best = places;
  }
  return best.slice(0, wanted);
}

/** The next position past `after` at which a block is flush with a support or meets an obstacle. */
function nextStop(level: Level, axis: 'x' | 'y', sideMm: number, after: number): number {
  let next = Infinity;
  for (const { x, y, lengthMm, widthMm } of level.supports) {
    const start = axis === 'x' ? x : y;
    const flush = (axis === 'x' ? x + lengthMm : y + widthMm) - sideMm;
    if (start > after && start < next) next = start;
    if (flush > after && flush < next) next = flush;
  }
  for (const { x, y, lengthMm, widthMm } of level.obstacles) {
    const end = axis === 'x' ? x + lengthMm : y + widthMm;
    if (end > after && end < next) next = end;
  }
  return next;
}

function inRow(rects: readonly Rect[], y: number, widthMm: number): Rect[] {
  return rects.filter((rect) => rect.y < y + widthMm && y < rect.y + rect.widthMm);
}

/** Fills the row at `y` from the left. */
function fillRow(level: Level, limits: Rect, { lengthMm, widthMm }: Footprint, y: number): Rect[] {
  const row = {
    size: level.size,
    supports: inRow(level.supports, y, widthMm),
    obstacles: inRow(level.obstacles, y, widthMm),
  };
  const places: Rect[] = [];
  let x = nextStop(row, 'x', lengthMm, -Infinity);
  while (x + lengthMm <= limits.x + limits.lengthMm) {
    const place = { x, y, lengthMm, widthMm };
    const obstacle = obstacleAt(place, row.obstacles);
    if (obstacle) {
      x = obstacle.x + obstacle.lengthMm;
    } else if (x >= limits.x && isSupported(place, row.supports)) {
      places.push(place);
      x += lengthMm;
    } else {
      x = nextStop(row, 'x', lengthMm, x);
    }
  }
  return places;
}

/** Fills rows from the back, with all blocks turned one way. */
function sweep(
  level: Level,
  limits: Rect,
  way: Footprint,
  wanted: number,
  start: Rect[] = [],
): Rect[] {
  const places = [...start];
  const filling = {
    size: level.size,
    supports: level.supports,
    obstacles: [...level.obstacles, ...start],
  };
  let y = nextStop(filling, 'y', way.widthMm, -Infinity);
  while (places.length < wanted && y + way.widthMm <= limits.y + limits.widthMm) {
    for (const place of y >= limits.y ? fillRow(filling, limits, way, y) : []) {
      places.push(place);
      filling.obstacles.push(place);
    }
    y = nextStop(filling, 'y', way.widthMm, y);
  }
  return places.slice(0, wanted);
}

/** Room for up to `wanted` blocks: in the maker's pattern, unless more fit outside it. */
export function freePlaces(level: Level, product: Product, wanted: number): Rect[] {
  const limits = deckWithOverhang(level.size, product.overhangMm);
  const most = Math.min(wanted, requireLayer(product, level.size).length);
  const pattern = patternPlaces(level, product, most);
  if (pattern.length === most) return pattern;

  const lengthwise = { lengthMm: product.lengthMm, widthMm: product.widthMm };
  const crosswise = turned(product);
  const along = sweep(level, limits, lengthwise, most);
  const fills = [pattern, along];
  if (along.length < most && product.lengthMm !== product.widthMm) {
    const across = sweep(level, limits, crosswise, most);
    fills.push(across);
    if (along.length > 0 && across.length > 0 && across.length < most) {
      fills.push(sweep(level, limits, crosswise, most, along));
      fills.push(sweep(level, limits, lengthwise, most, across));
    }
  }
  return maxBy(fills, 'length') ?? [];
}
