import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { PalletSize } from '../catalog/pallet';
import { packingOf, type Product } from '../catalog/product';

export interface SharingItem {
  product: Product;
  palletSize: PalletSize;
  pieces: number;
}

/** The part pallets of one product on one size of pallet. */
export interface Pool {
  product: Product;
  perPallet: number;
  /** Fullest first. `item` is the line's place in the order. */
  parts: { item: number; pieces: number }[];
}

/** Everything about a product that decides its pallets. */
function figuresOf(product: Product, size: PalletSize): unknown[] {
  const { kind, lengthMm, widthMm, heightMm, weightKg, overhangMm = 0 } = product;
  return [kind, lengthMm, widthMm, heightMm, weightKg, overhangMm, packingOf(product, size)];
}

function isSameProduct(a: Product, b: Product, size: PalletSize): boolean {
  return a.id === b.id && isEqual(figuresOf(a, size), figuresOf(b, size));
}

/** In order of product id, so that the order of the lines changes no plan. */
export function poolsOf(items: readonly SharingItem[], size: PalletSize): Pool[] {
  const pools: Pool[] = [];
  items.forEach(({ product, palletSize, pieces }, item) => {
    if (palletSize !== size) return;
    const { perPallet } = packingOf(product, size);
    const part = { item, pieces: pieces % perPallet };
    if (part.pieces === 0) return;
    const pool = pools.find((other) => isSameProduct(other.product, product, size));
    if (pool) pool.parts = sortBy([...pool.parts, part], (each) => -each.pieces);
    else pools.push({ product, perPallet, parts: [part] });
  });
  return sortBy(pools, ({ product }) => product.id);
}

export function fullPallets({ parts, perPallet }: Pool): number {
  return Math.floor(sumBy(parts, 'pieces') / perPallet);
}

export function loosePieces({ parts, perPallet }: Pool): number {
  return sumBy(parts, 'pieces') % perPallet;
}
