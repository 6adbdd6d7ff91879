import type { Point } from './drawing';

/**
 * A convex piece of an isometric picture. The point (x, y, z) is seen at a = x − z, b = y − z, and
 * every edge of an upright box keeps a, b or c = a − b constant. So a box's outline, a face, an edge
 * and whatever is left of them behind other boxes are all given by three ranges.
 */
export interface Patch {
  a0: number;
  a1: number;
  b0: number;
  b1: number;
  c0: number;
  c1: number;
}

const COS_30 = Math.sqrt(3) / 2;

/** x runs to the lower right, y to the lower left and z up, each at its true length. */
export function project(x: number, y: number, z = 0): Point {
  return { x: (x - y) * COS_30, y: (x + y) / 2 - z };
}

/** How a box is seen. With one range empty it is a face, and with two an edge. */
export function patchOf(
  x0: number,
  x1: number,
  y0: number,
  y1: number,
  z0: number,
  z1: number,
): Patch {
  return { a0: x0 - z1, a1: x1 - z0, b0: y0 - z1, b1: y1 - z0, c0: x0 - y1, c1: x1 - y0 };
}

/** Shrinks each range to what the other two allow. */
export function tight(
  a0: number,
  a1: number,
  b0: number,
  b1: number,
  c0: number,
  c1: number,
): Patch {
  return {
    a0: Math.max(a0, b0 + c0),
    a1: Math.min(a1, b1 + c1),
    b0: Math.max(b0, a0 - c1),
    b1: Math.min(b1, a1 - c0),
    c0: Math.max(c0, a0 - b1),
    c1: Math.min(c1, a1 - b0),
  };
}

/** An edge that lies along the cover's rim counts as covered: the cover draws that line itself. */
function meets(from: number, to: number, coverFrom: number, coverTo: number): boolean {
  return from === to ? coverFrom <= from && to <= coverTo : from < coverTo && coverFrom < to;
}

export function overlaps(patch: Patch, cover: Patch): boolean {
  return (
    meets(patch.c0, patch.c1, cover.c0, cover.c1) &&
    meets(patch.a0, patch.a1, cover.a0, cover.a1) &&
    meets(patch.b0, patch.b1, cover.b0, cover.b1)
  );
}

/** Slices off what sticks out past each of the cover's six sides. */
function outside(patch: Patch, cover: Patch): Patch[] {
  const pieces: Patch[] = [];
  let p = patch;
  if (p.c0 < cover.c0) pieces.push(tight(p.a0, p.a1, p.b0, p.b1, p.c0, cover.c0));
  if (p.c1 > cover.c1) pieces.push(tight(p.a0, p.a1, p.b0, p.b1, cover.c1, p.c1));
  p = tight(p.a0, p.a1, p.b0, p.b1, Math.max(p.c0, cover.c0), Math.min(p.c1, cover.c1));
  if (p.a0 < cover.a0) pieces.push(tight(p.a0, cover.a0, p.b0, p.b1, p.c0, p.c1));
  if (p.a1 > cover.a1) pieces.push(tight(cover.a1, p.a1, p.b0, p.b1, p.c0, p.c1));
  p = tight(Math.max(p.a0, cover.a0), Math.min(p.a1, cover.a1), p.b0, p.b1, p.c0, p.c1);
  if (p.b0 < cover.b0) pieces.push(tight(p.a0, p.a1, p.b0, cover.b0, p.c0, p.c1));
  if (p.b1 > cover.b1) pieces.push(tight(p.a0, p.a1, cover.b1, p.b1, p.c0, p.c1));
  return pieces;
}

/** Adds to `visible` the pieces of the patch that lie outside all of the covers. */
export function uncover(patch: Patch, covers: readonly Patch[], visible: Patch[], start = 0): void {
  let next = start;
  let cover = covers[next++];
  while (cover && !overlaps(patch, cover)) cover = covers[next++];
  if (!cover) {
    visible.push(patch);
    return;
  }
  for (const piece of outside(patch, cover)) uncover(piece, covers, visible, next);
}

function rounded(a: number, b: number): Point {
  const { x, y } = project(a, b);
  return { x: Math.round(x), y: Math.round(y) };
}

function isSame(one: Point, other: Point): boolean {
  return one.x === other.x && one.y === other.y;
}

/** Path data in whole millimetres from `origin`: a closed outline, or a line for an edge. */
export function trace({ a0, a1, b0, b1, c0, c1 }: Patch, origin: Point): string {
  const isEdge = a0 === a1 || b0 === b1 || c0 === c1;
  const start = rounded(a0, b0);
  const corners = isEdge
    ? [rounded(a1, b1)]
    : [
        rounded(b0 + c1, b0),
        rounded(a1, a1 - c1),
        rounded(a1, b1),
        rounded(b1 + c0, b1),
        rounded(a0, a0 - c0),
      ];

  let data = `M${start.x - origin.x} ${start.y - origin.y}`;
  let pen = start;
  for (const corner of corners) {
    if (isSame(corner, pen) || isSame(corner, start)) continue;
    data +=
      corner.x === pen.x ? `v${corner.y - pen.y}` : `l${corner.x - pen.x} ${corner.y - pen.y}`;
    pen = corner;
  }
  return isEdge ? data : `${data}z`;
}
