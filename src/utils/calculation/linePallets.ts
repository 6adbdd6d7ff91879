import type { PalletSize, PalletSpecs } from '../catalog/pallet';
import type { Product } from '../catalog/product';
import { stackPallet, type PalletLoad } from '../pallets/load';
import type { Figures } from './figures';

export interface PalletGroup {
  /** How many such pallets there are. */
  count: number;
  load: PalletLoad;
}

/** A line's pallets: the full ones, then the part pallet with its loose blocks. */
export function palletsOfLine(
  product: Product,
  size: PalletSize,
  { fullPallets, perPallet, loosePieces }: Figures,
  specs: PalletSpecs,
): PalletGroup[] {
  return [
    { count: fullPallets, pieces: perPallet },
    { count: 1, pieces: loosePieces },
  ]
    .filter(({ count, pieces }) => count > 0 && pieces > 0)
    .map(({ count, pieces }) => ({ count, load: stackPallet(product, size, specs[size], pieces) }));
}
