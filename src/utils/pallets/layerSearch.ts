import sortedUniq from 'lodash/sortedUniq';
import type { Footprint } from '../catalog/pallet';
import { gridCount, layerBound } from './layerBound';
import { turned, type Rect } from './rect';

/** Ends a hopeless search among tiny blocks. It counts cuts, so that every device agrees. */
const MAX_CUTS = 400_000;
/** How many times cuts nest. */
const MAX_DEPTH = 4;

/** A rectangle of the deck, with the best way found so far to fill it. */
interface Region extends Footprint {
  count: number;
  bound: number;
  searchedDepth: number;
  /** Empty for a plain grid. */
  parts: { region: Region; x: number; y: number }[];
}

/** For each length up to `limit`, the longest row of whole blocks, turned either way, within it. */
function longestRows(block: Footprint, limit: number): number[] {
  const rows = [0];
  const isRow = (length: number): boolean => length >= 0 && rows[length] === length;
  for (let length = 1, longest = 0; length <= limit; length++) {
    if (isRow(length - block.lengthMm) || isRow(length - block.widthMm)) longest = length;
    rows.push(longest);
  }
  return rows;
}

/**
 * The recursive five-block method (Birgin, Lobato and Morabito, 2010): a region is a plain grid,
 * or is cut in two, or into a pinwheel of four regions around a fifth.
 */
class Search {
  private readonly rows: number[];
  private readonly regions = new Map<number, Region>();
  private readonly whole: Region;
  private cutsLeft = MAX_CUTS;

  constructor(
    deck: Footprint,
    private readonly block: Footprint,
  ) {
    this.rows = longestRows(block, Math.max(deck.lengthMm, deck.widthMm));
    this.whole = this.region(deck.lengthMm, deck.widthMm);
  }

  find(count: number): Region | null {
    const { whole } = this;
    if (count > whole.bound) return null;
    whole.bound = count;
    for (let depth = 1; depth <= MAX_DEPTH; depth++) this.improve(whole, depth);
    return whole.count >= count ? whole : null;
  }

  private row(lengthMm: number): number {
    return this.rows[lengthMm] ?? 0;
  }

  private region(length: number, width: number): Region {
    const lengthMm = this.row(length);
    const widthMm = this.row(width);
    const key = lengthMm * this.rows.length + widthMm;
    let region = this.regions.get(key);
    if (!region) {
      const space = { lengthMm, widthMm };
      const along = gridCount(space, this.block);
      const across = gridCount(space, turned(this.block));
      const count = Math.max(along, across);
      const bound = along > 0 && across > 0 ? layerBound(space, this.block) : count;
      region = { lengthMm, widthMm, count, bound, searchedDepth: 0, parts: [] };
      this.regions.set(key, region);
    }
    return region;
  }

  /** The only places worth a cut (raster points), in ascending order. */
  private cutPoints(side: number): number[] {
    const points: number[] = [];
    for (let rest = this.row(side - 1); rest > 0; rest = this.row(rest - 1)) {
      points.push(this.row(side - rest));
    }
    return sortedUniq(points).filter((point) => point > 0);
  }

  private isDone(region: Region): boolean {
    return region.count >= region.bound || this.cutsLeft <= 0;
  }

  private improve(region: Region, depth: number): void {
    if (region.searchedDepth >= depth || this.isDone(region)) return;
    region.searchedDepth = depth;
    const { lengthMm: length, widthMm: width } = region;
    const xs = this.cutPoints(length);
    const ys = this.cutPoints(width);

    // A cut in two is a pinwheel with three empty parts.
    for (const x of xs) if (this.cut(region, depth, x, x, 0, 0)) return;
    for (const y of ys) if (this.cut(region, depth, 0, 0, y, y)) return;
    for (const x2 of xs) {
      for (const x1 of xs) {
        // Past the middle, each pinwheel is an earlier one turned half round.
        if (x1 >= x2 || x1 + x2 > length) break;
        for (const y2 of ys) {
          for (const y1 of ys) {
            if (y1 >= y2) break;
            if (this.cut(region, depth, x1, x2, y1, y2)) return;
          }
        }
      }
    }
  }

  /** Keeps the cut if it holds more than the region's best. Says whether to stop searching. */
  private cut(of: Region, depth: number, x1: number, x2: number, y1: number, y2: number): boolean {
    this.cutsLeft--;
    const back = this.region(x2, y1);
    const right = this.region(of.lengthMm - x2, y2);
    const front = this.region(of.lengthMm - x1, of.widthMm - y2);
    const left = this.region(x1, of.widthMm - y1);
    const centre = this.region(x2 - x1, y2 - y1);

    let hope = back.bound + right.bound + front.bound + left.bound + centre.bound;
    if (hope <= of.count) return this.isDone(of);
    for (const part of [back, right, front, left, centre]) {
      this.improve(part, depth - 1);
      hope -= part.bound - part.count;
      if (hope <= of.count) return this.isDone(of);
    }
    of.count = hope;
    of.parts = [
      { region: back, x: 0, y: 0 },
      { region: right, x: x2, y: 0 },
      { region: front, x: x1, y: y2 },
      { region: left, x: 0, y: y1 },
      { region: centre, x: x1, y: y1 },
    ];
    return this.isDone(of);
  }
}

function gridsOf({ lengthMm, widthMm, count, parts }: Region, x: number, y: number): Rect[] {
  if (parts.length === 0) return count > 0 ? [{ x, y, lengthMm, widthMm }] : [];
  return parts.flatMap((part) => gridsOf(part.region, x + part.x, y + part.y));
}

/** Divides the deck into plain grids that together hold at least `count` blocks. */
export function findGrids(deck: Footprint, block: Footprint, count: number): Rect[] | null {
  const whole = new Search(deck, block).find(count);
  return whole && gridsOf(whole, 0, 0);
}
