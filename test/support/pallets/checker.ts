// The stacking rules, written a second time. It takes only types from the planner.
import type { Footprint, PalletSpecs } from '../../../src/utils/catalog/pallet';
import type { Product } from '../../../src/utils/catalog/product';
import type { Lot, PalletLoad } from '../../../src/utils/pallets/load';
import type { SharingItem } from '../../../src/utils/pallets/pools';
import type { Rect } from '../../../src/utils/pallets/rect';
import type { SharingPlan } from '../../../src/utils/pallets/sharing';

export function deckOf(size: string): Footprint {
  const [length, width] = size.split('x');
  return { lengthMm: Number(length) * 10, widthMm: Number(width) * 10 };
}

export const grams = (product: Product) => Math.round(Number(product.weightKg) * 1000);

const common = (from: number, length: number, otherFrom: number, otherLength: number) =>
  Math.max(0, Math.min(from + length, otherFrom + otherLength) - Math.max(from, otherFrom));

const commonArea = (a: Rect, b: Rect) =>
  common(a.x, a.lengthMm, b.x, b.lengthMm) * common(a.y, a.widthMm, b.y, b.widthMm);

const sides = (shape: Footprint) => [shape.lengthMm, shape.widthMm].sort().join();

function placeFaults(rect: Rect, block: Footprint, deck: Footprint, overhang = 0): string[] {
  const reach = Math.max(
    -rect.x,
    -rect.y,
    rect.x + rect.lengthMm - deck.lengthMm,
    rect.y + rect.widthMm - deck.widthMm,
  );
  return [
    ...(sides(rect) === sides(block) ? [] : ['not upright']),
    ...(reach <= overhang ? [] : ['off the deck']),
  ];
}

export function layerFaults(rects: readonly Rect[], deck: Footprint, block: Footprint): string[] {
  return rects.flatMap((rect, index) => [
    ...placeFaults(rect, block, deck),
    ...(rects.slice(0, index).some((other) => commonArea(rect, other) > 0) ? ['overlap'] : []),
  ]);
}

/** Loads the blocks one by one, from above, so that the loading order is checked too. */
export function loadFaults({ size, pallet, blocks }: PalletLoad): string[] {
  const faults: string[] = [];
  let weight = 0;
  let height = 0;
  blocks.forEach((block, index) => {
    faults.push(...placeFaults(block, block.product, deckOf(size), block.product.overhangMm));
    let resting = block.z === 0 ? commonArea(block, { x: 0, y: 0, ...deckOf(size) }) : 0;
    for (const earlier of blocks.slice(0, index)) {
      const top = earlier.z + earlier.product.heightMm;
      if (top === block.z) resting += commonArea(block, earlier);
      if (top > block.z && commonArea(block, earlier) > 0) faults.push('overlap');
      if (earlier.z > block.z) faults.push('not bottom up');
    }
    if (resting * 5 < block.lengthMm * block.widthMm * 4) faults.push('unsupported');
    weight += grams(block.product);
    height = Math.max(height, pallet.heightMm + block.z + block.product.heightMm);
  });
  const isMixed = new Set(blocks.map((block) => block.product)).size > 1;
  if (isMixed && weight > pallet.safeLoadKg * 1000) faults.push('too heavy');
  if (isMixed && height > 1500) faults.push('too high');
  return faults;
}

const spelledOut = (lots: readonly Lot[]) =>
  lots.flatMap(({ product, pieces }) => Array<string>(pieces).fill(product.id));

export function planFaults(
  items: readonly SharingItem[],
  pallets: PalletSpecs,
  plan: SharingPlan,
): string[] {
  const faults: string[] = [];
  const unplaced = new Map<string, number>();
  const tally = (product: Product, size: string, pieces: number) => {
    const key = size + JSON.stringify(product);
    unplaced.set(key, (unplaced.get(key) ?? 0) + pieces);
  };

  const replaced = items.filter((_, index) => plan.replaced.includes(index));
  for (const { product, palletSize, pieces } of replaced) {
    const loose = pieces % Number(product.pcsPerPallet[palletSize]);
    if (loose === 0) faults.push('replaces a full pallet');
    tally(product, palletSize, loose);
  }

  let used = 0;
  for (const { load, count, contents, steps } of plan.shared) {
    const ids = load.blocks.map((block) => block.product.id);
    used += count;
    faults.push(...loadFaults({ ...load, pallet: pallets[load.size] }));
    if (count < 1 || ids.length === 0) faults.push('empty pallet');
    if (spelledOut(steps).join() !== ids.join()) faults.push('wrong steps');
    if (spelledOut(contents).sort().join() !== ids.sort().join()) faults.push('wrong contents');
    for (const { product, pieces } of contents) {
      if (pieces > Number(product.pcsPerPallet[load.size])) faults.push('more than a full pallet');
      tally(product, load.size, -pieces * count);
    }
  }

  if ([...unplaced.values()].some((pieces) => pieces !== 0)) faults.push('pieces lost or doubled');
  if (plan.partPallets !== replaced.length || plan.saved !== replaced.length - used)
    faults.push('wrong saving');
  if (plan.saved <= 0 && used > 0) faults.push('saves nothing');
  return faults;
}
