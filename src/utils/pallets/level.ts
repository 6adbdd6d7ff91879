import { DECKS, type Footprint, type PalletSize } from '../catalog/pallet';
import type { Product } from '../catalog/product';
import { topOf, type PlacedBlock } from './load';
import { deckWithOverhang, requireLayer } from './productLayer';
import { areaOf, overlapArea, turned, type Rect } from './rect';

const MIN_SUPPORT_PERCENT = 80;

/** One height of a pallet that is being loaded. */
export interface Level {
  size: PalletSize;
  /** The deck, or the blocks whose tops are at this height. */
  supports: readonly Rect[];
  /** Whatever reaches higher: a block is lowered from above, never slid under another. */
  obstacles: readonly Rect[];
}

export function levelAt(size: PalletSize, blocks: readonly PlacedBlock[], z: number): Level {
  const supports =
    z === 0 ? [deckWithOverhang(size)] : blocks.filter((block) => topOf(block) === z);
  return { size, supports, obstacles: blocks.filter((block) => topOf(block) > z) };
}

function accepts({ supports, obstacles }: Level, place: Rect): boolean {
  for (const obstacle of obstacles) if (overlapArea(obstacle, place) > 0) return false;
  let supported = 0;
  for (const support of supports) supported += overlapArea(support, place);
  return supported * 100 >= areaOf(place) * MIN_SUPPORT_PERCENT;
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
      .filter((place) => accepts(level, place));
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

/** Fills rows from the back, first with blocks turned one way and then the other. */
function sweep(level: Level, limits: Rect, first: Footprint, wanted: number): Rect[] {
  const places: Rect[] = [];
  const { size, supports } = level;
  const filling = { size, supports, obstacles: [...level.obstacles] };
  for (const { lengthMm, widthMm } of [first, turned(first)]) {
    let y = nextStop(filling, 'y', widthMm, -Infinity);
    for (; y + widthMm <= limits.y + limits.widthMm; y = nextStop(filling, 'y', widthMm, y)) {
      const row = {
        size,
        supports: inRow(supports, y, widthMm),
        obstacles: inRow(filling.obstacles, y, widthMm),
      };
      let x = nextStop(row, 'x', lengthMm, -Infinity);
      for (; x + lengthMm <= limits.x + limits.lengthMm; x = nextStop(row, 'x', lengthMm, x)) {
        const place = { x, y, lengthMm, widthMm };
        if (x < limits.x || y < limits.y || !accepts(row, place)) continue;
        if (places.push(place) === wanted) return places;
        row.obstacles.push(place);
        filling.obstacles.push(place);
      }
    }
  }
  return places;
}

/** Room for up to `wanted` blocks: in the maker's pattern, unless more fit outside it. */
export function freePlaces(level: Level, product: Product, wanted: number): Rect[] {
  const limits = deckWithOverhang(level.size, product.overhangMm);
  const most = Math.min(wanted, requireLayer(product, level.size).length);
  let best = patternPlaces(level, product, most);
  for (const first of [product, turned(product)]) {
    if (best.length === most) break;
    const places = sweep(level, limits, first, most);
    if (places.length > best.length) best = places;
  }
  return best;
}
