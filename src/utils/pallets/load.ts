import Big from 'big.js';
import times from 'lodash/times';
import type { PalletSize, PalletSpec } from '../catalog/pallet';
import { packingOf, type Product } from '../catalog/product';
import { sum, type Decimal } from '../numbers/decimal';
import { requireLayer } from './productLayer';
import type { Rect } from './rect';

/** An upright block. `z` is the height of its base above the deck. */
export interface PlacedBlock extends Rect {
  product: Product;
  z: number;
}

export interface PalletLoad {
  size: PalletSize;
  pallet: PalletSpec;
  /** In loading order, from the bottom up. */
  blocks: PlacedBlock[];
}

/** Some pieces of one product. */
export interface Lot {
  product: Product;
  pieces: number;
}

export function placed(
  product: Product,
  { x, y, lengthMm, widthMm }: Rect,
  z: number,
): PlacedBlock {
  return { product, x, y, z, lengthMm, widthMm };
}

export function topOf(block: PlacedBlock): number {
  return block.z + block.product.heightMm;
}

/** A pallet of one product, as the maker stacks it. A part layer fills from the back. */
export function stackPallet(
  product: Product,
  size: PalletSize,
  pallet: PalletSpec,
  pieces: number,
): PalletLoad {
  const { perPallet } = packingOf(product, size);
  if (!Number.isInteger(pieces) || pieces < 1 || pieces > perPallet) {
    throw new RangeError(
      `A ${size} pallet holds 1 to ${perPallet} of ${product.id}, not ${pieces}`,
    );
  }
  const layer = requireLayer(product, size);
  const blocks = times(Math.ceil(pieces / layer.length)).flatMap((level) =>
    layer
      .slice(0, pieces - level * layer.length)
      .map((rect) => placed(product, rect, level * product.heightMm)),
  );
  return { size, pallet, blocks };
}

/** One lot a product, in the order in which they first appear. */
export function mergeLots(lots: readonly Lot[]): Lot[] {
  const counts = new Map<Product, number>();
  for (const { product, pieces } of lots) counts.set(product, (counts.get(product) ?? 0) + pieces);
  return Array.from(counts, ([product, pieces]) => ({ product, pieces }));
}

/** The runs of one product in the loading order. */
export function loadSteps({ blocks }: PalletLoad): Lot[] {
  const steps: Lot[] = [];
  for (const { product } of blocks) {
    const step = steps[steps.length - 1];
    if (step?.product === product) step.pieces++;
    else steps.push({ product, pieces: 1 });
  }
  return steps;
}

/** With the pallet's own weight. */
export function loadWeightKg(load: PalletLoad): Decimal {
  const lots = loadSteps(load).map(({ product, pieces }) => Big(product.weightKg).times(pieces));
  return sum([load.pallet.weightKg, ...lots]);
}

/** From the ground, so with the pallet's own height. */
export function loadHeightMm({ pallet, blocks }: PalletLoad): number {
  return pallet.heightMm + blocks.reduce((top, block) => Math.max(top, topOf(block)), 0);
}
