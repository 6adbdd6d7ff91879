import type { Footprint } from '../catalog/pallet';

/** A rectangle seen from above. `x` and `lengthMm` run along the deck's length. */
export interface Rect extends Footprint {
  x: number;
  y: number;
}

export function areaOf({ lengthMm, widthMm }: Footprint): number {
  return lengthMm * widthMm;
}

export function turned({ lengthMm, widthMm }: Footprint): Footprint {
  return { lengthMm: widthMm, widthMm: lengthMm };
}

/** Swaps the two axes. */
export function transposed({ x, y, lengthMm, widthMm }: Rect): Rect {
  return { x: y, y: x, lengthMm: widthMm, widthMm: lengthMm };
}

export function moved({ x, y, lengthMm, widthMm }: Rect, byX: number, byY: number): Rect {
  return { x: x + byX, y: y + byY, lengthMm, widthMm };
}

export function boundsOf(rects: readonly Rect[]): Rect {
  let [left, back, right, front] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, lengthMm, widthMm } of rects) {
    left = Math.min(left, x);
    back = Math.min(back, y);
    right = Math.max(right, x + lengthMm);
    front = Math.max(front, y + widthMm);
  }
  return { x: left, y: back, lengthMm: right - left, widthMm: front - back };
}

export function centredOn(deck: Footprint, rects: readonly Rect[]): Rect[] {
  const bounds = boundsOf(rects);
  const byX = (deck.lengthMm - bounds.lengthMm) / 2 - bounds.x;
  const byY = (deck.widthMm - bounds.widthMm) / 2 - bounds.y;
  return rects.map((rect) => moved(rect, byX, byY));
}
