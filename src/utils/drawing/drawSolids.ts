import sortBy from 'lodash/sortBy';
import type { Rect } from '../pallets/rect';
import type { Drawing, DrawingPath, Point } from './drawing';
import { overlaps, patchOf, project, tight, trace, uncover, type Patch } from './patch';
import type { Tint } from './tints';

/** An upright box: a board, a block, or a column of like blocks. */
export interface Solid {
  base: Rect;
  bottom: number;
  top: number;
  /** The heights at which one block of a column meets the next. */
  joints: number[];
  cavities: Rect[];
  tint: Tint;
}

/** In painting order: cavities lie on tops, and lines on everything. */
const SURFACES = ['left', 'right', 'top', 'cavity', 'cavityWall', 'line'] as const;
type Surfaces = Record<(typeof SURFACES)[number], Patch[]>;

function outlineOf({ base, bottom, top }: Solid): Patch {
  return patchOf(base.x, base.x + base.lengthMm, base.y, base.y + base.widthMm, bottom, top);
}

/** Holds for solids whose outlines overlap. */
function isInFront(near: Solid, far: Solid): boolean {
  return (
    near.bottom >= far.top ||
    near.base.x >= far.base.x + far.base.lengthMm ||
    near.base.y >= far.base.y + far.base.widthMm
  );
}

function addVisibleParts(solid: Solid, covers: readonly Patch[], into: Surfaces): void {
  const { base, bottom, top } = solid;
  const { x: x0, y: y0 } = base;
  const x1 = x0 + base.lengthMm;
  const y1 = y0 + base.widthMm;
  const show = (surface: Patch[], patch: Patch): boolean => {
    const before = surface.length;
    uncover(patch, covers, surface);
    return surface.length > before;
  };

  const showsLeft = show(into.left, patchOf(x0, x1, y1, y1, bottom, top));
  const showsRight = show(into.right, patchOf(x1, x1, y0, y1, bottom, top));
  const showsTop = show(into.top, patchOf(x0, x1, y0, y1, top, top));

  for (const z of [bottom, ...solid.joints]) {
    if (showsLeft) show(into.line, patchOf(x0, x1, y1, y1, z, z));
    if (showsRight) show(into.line, patchOf(x1, x1, y0, y1, z, z));
  }
  if (showsLeft) show(into.line, patchOf(x0, x0, y1, y1, bottom, top));
  if (showsRight) show(into.line, patchOf(x1, x1, y0, y0, bottom, top));
  if (showsLeft || showsRight) show(into.line, patchOf(x1, x1, y1, y1, bottom, top));
  if (showsLeft || showsTop) show(into.line, patchOf(x0, x1, y1, y1, top, top));
  if (showsRight || showsTop) show(into.line, patchOf(x1, x1, y0, y1, top, top));
  if (!showsTop) return;

  show(into.line, patchOf(x0, x1, y0, y0, top, top));
  show(into.line, patchOf(x0, x0, y0, y1, top, top));
  for (const { x, y, lengthMm, widthMm } of solid.cavities) {
    const hole = patchOf(x, x + lengthMm, y, y + widthMm, top, top);
    show(into.cavity, hole);
    // The two far walls meet on the vertical through the far corner.
    show(into.cavityWall, tight(hole.a0, hole.a1, hole.b0, hole.b1, x - y, hole.c1));
  }
}

function frameOf(outlines: readonly Patch[], margin: number): { origin: Point; end: Point } {
  const least = (of: (outline: Patch) => number): number => Math.min(...outlines.map(of));
  const most = (of: (outline: Patch) => number): number => Math.max(...outlines.map(of));
  return {
    origin: {
      x: Math.round(least(({ c0 }) => project(c0, 0).x)) - margin,
      y: Math.round(least(({ a0, b0 }) => project(a0, b0).y)) - margin,
    },
    end: {
      x: Math.round(most(({ c1 }) => project(c1, 0).x)) + margin,
      y: Math.round(most(({ a1, b1 }) => project(a1, b1).y)) + margin,
    },
  };
}

/**
 * An isometric view. Three boxes can hide each other in a ring, so no painting order is always
 * right. Each face is cut down to what the eye sees instead, which also leaves one path a colour.
 */
export function drawSolids(solids: readonly Solid[], lineMm: number): Drawing {
  // Tall solids first: they hide the most, and leave the fewest fragments for the others to cut.
  const shapes = sortBy(solids, ({ bottom, top }) => bottom - top).map((solid) => ({
    solid,
    outline: outlineOf(solid),
  }));
  const byTint = new Map<Tint, Surfaces>();
  for (const { solid, outline } of shapes) {
    const covers = shapes
      .filter((other) => overlaps(outline, other.outline) && isInFront(other.solid, solid))
      .map((other) => other.outline);
    const surfaces = byTint.get(solid.tint) ?? {
      left: [],
      right: [],
      top: [],
      cavity: [],
      cavityWall: [],
      line: [],
    };
    byTint.set(solid.tint, surfaces);
    addVisibleParts(solid, covers, surfaces);
  }

  const { origin, end } = frameOf(
    shapes.map(({ outline }) => outline),
    lineMm,
  );
  const paths = SURFACES.flatMap((surface) =>
    Array.from(byTint, ([tint, surfaces]): DrawingPath => {
      const d = surfaces[surface].map((patch) => trace(patch, origin)).join('');
      return surface === 'line'
        ? { d, fill: 'none', stroke: tint.line, strokeWidth: lineMm }
        : { d, fill: tint[surface] };
    }),
  );
  return { width: end.x - origin.x, height: end.y - origin.y, paths: paths.filter(({ d }) => d) };
}
