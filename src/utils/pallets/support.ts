import type { Footprint } from '../catalog/pallet';
import { areaOf, boundsOf, type Rect } from './rect';

const MIN_SUPPORT_PERCENT = 80;

function overlap(start: number, length: number, otherStart: number, otherLength: number): number {
  if (start >= otherStart + otherLength || otherStart >= start + length) return 0;
  return Math.min(start + length, otherStart + otherLength) - Math.max(start, otherStart);
}

function overlapArea(a: Rect, b: Rect): number {
  const along = overlap(a.x, a.lengthMm, b.x, b.lengthMm);
  return along && along * overlap(a.y, a.widthMm, b.y, b.widthMm);
}

export function obstacleAt(place: Rect, obstacles: readonly Rect[]): Rect | undefined {
  return obstacles.find((obstacle) => overlapArea(obstacle, place) > 0);
}

export function isSupported(place: Rect, supports: readonly Rect[]): boolean {
  let supported = 0;
  for (const support of supports) supported += overlapArea(support, place);
  return supported * 100 >= areaOf(place) * MIN_SUPPORT_PERCENT;
}

/** A block's top, less any end that juts out. Only this carries more, so no stack leans outwards. */
export function firmPart(place: Rect, supports: readonly Rect[]): Rect {
  const under = boundsOf(supports.filter((support) => overlapArea(support, place) > 0));
  const x = Math.max(place.x, under.x);
  const y = Math.max(place.y, under.y);
  return {
    x,
    y,
    lengthMm: Math.min(place.x + place.lengthMm, under.x + under.lengthMm) - x,
    widthMm: Math.min(place.y + place.widthMm, under.y + under.widthMm) - y,
  };
}

/** The most blocks that so much surface could support. */
export function mostOn(area: number, block: Footprint): number {
  return Math.floor((area * 100) / (areaOf(block) * MIN_SUPPORT_PERCENT));
}
