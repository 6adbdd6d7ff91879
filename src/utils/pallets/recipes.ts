import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import type { PalletSize } from '../catalog/pallet';
import { packingOf } from '../catalog/product';
import type { EmptyPallet } from './capacity';
import type { Lot } from './load';
import { MixedStack } from './mixedStack';
import { areaOf } from './rect';

type Rank = (lot: Lot, size: PalletSize) => number;

const widestLayer: Rank = ({ product }, size) =>
  -areaOf(product) * packingOf(product, size).perLayer;
const tallest: Rank = ({ product }) => -product.heightMm;
const lowest: Rank = ({ product }) => product.heightMm;
const largestLot: Rank = ({ product, pieces }) => -areaOf(product) * pieces;
const largestBlock: Rank = ({ product }) => -areaOf(product);

const ORDERS = [
  [widestLayer],
  [tallest, widestLayer],
  [lowest, widestLayer],
  [largestLot],
  [largestBlock],
];

/** A way in which a yard might load mixed pallets. */
export interface Recipe {
  /** In the order in which they are taken. */
  lots: readonly Lot[];
  /** Whole layers of every product go under the odd blocks. Otherwise one product follows another. */
  layersFirst: boolean;
}

export function recipesFor(lots: readonly Lot[], size: PalletSize): Recipe[] {
  const orders = ORDERS.map((ranks) =>
    sortBy(
      lots,
      ranks.map((rank) => (lot: Lot) => rank(lot, size)),
    ),
  );
  const distinct = uniqWith(orders, (a, b) => a.every((lot, index) => lot === b[index]));
  return distinct.flatMap((order) =>
    [true, false].map((layersFirst) => ({ lots: order, layersFirst })),
  );
}

export interface Attempt {
  stack: MixedStack;
  loaded: Lot[];
  left: Lot[];
}

function begin(
  { lots, layersFirst }: Recipe,
  on: EmptyPallet,
): { stack: MixedStack; odd: readonly Lot[] } {
  const stack = new MixedStack(on);
  return { stack, odd: layersFirst ? lots.map((lot) => stack.addLayers(lot)) : lots };
}

/** Loads everything on one pallet, or gives up at the first block that finds no room. */
export function loadAll(recipe: Recipe, on: EmptyPallet): MixedStack | null {
  const { stack, odd } = begin(recipe, on);
  return odd.some((lot) => hasPieces(stack.addLoose(lot))) ? null : stack;
}

/** Loads as much as one pallet takes. */
export function loadMost(recipe: Recipe, on: EmptyPallet): Attempt {
  const { stack, odd } = begin(recipe, on);
  const left = odd.map((lot) => stack.addLoose(lot));
  const loaded = recipe.lots.map(({ product, pieces }, index) => ({
    product,
    pieces: pieces - (left[index]?.pieces ?? 0),
  }));
  return { stack, loaded: loaded.filter(hasPieces), left: left.filter(hasPieces) };
}

function hasPieces({ pieces }: Lot): boolean {
  return pieces > 0;
}
