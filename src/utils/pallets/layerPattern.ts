import times from 'lodash/times';
import type { Footprint } from '../catalog/pallet';
import { gridCount } from './layerBound';
import { findGrids } from './layerSearch';
import { centredOn, turned, type Rect } from './rect';

/** Up to `count` blocks in rows, along the deck's length unless more fit across it. */
function grid(space: Rect, block: Footprint, count: number): Rect[] {
  const held = (way: Footprint): number => Math.min(count, gridCount(space, way));
  const way = held(turned(block)) > held(block) ? turned(block) : block;
  const perRow = Math.floor(space.lengthMm / way.lengthMm);
  // Even rows: 8 blocks make 4 + 4, not 5 + 3.
  const columns = Math.ceil(held(way) / Math.ceil(held(way) / perRow));
  return times(held(way), (index) => ({
    x: space.x + (index % columns) * way.lengthMm,
    y: space.y + Math.floor(index / columns) * way.widthMm,
    lengthMm: way.lengthMm,
    widthMm: way.widthMm,
  }));
}

/**
 * The simplest layer of `count` blocks, centred on the deck: a plain grid, then two grids, then
 * pinwheels. Null when no fit is found. Sizes are whole millimetres.
 */
export function layerPattern(deck: Footprint, block: Footprint, count: number): Rect[] | null {
  const sides = [deck.lengthMm, deck.widthMm, block.lengthMm, block.widthMm];
  if (!sides.every((side) => Number.isInteger(side) && side > 0)) return null;
  if (!Number.isInteger(count) || count < 0) return null;

  const plain = grid({ ...deck, x: 0, y: 0 }, block, count);
  if (plain.length === count) return centredOn(deck, plain);

  const blocks = findGrids(deck, block, count)?.flatMap((space) => grid(space, block, count));
  return blocks ? centredOn(deck, blocks.slice(0, count)) : null;
}
