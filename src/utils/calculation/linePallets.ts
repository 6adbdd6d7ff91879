import type { PalletSpecs } from '../catalog/pallet';
import { stackPallet, type PalletLoad } from '../pallets/load';
import { planSharing, type SharingPlan } from '../pallets/sharing';
import type { Blocks } from './figures';

export interface PalletGroup {
  /** How many such pallets there are. */
  count: number;
  load: PalletLoad;
}

/** A line's pallets: the full ones, then the part pallet with its loose blocks. */
export function palletsOfLine({ product, figures }: Blocks, specs: PalletSpecs): PalletGroup[] {
  const { palletSize: size, fullPallets, perPallet, loosePieces } = figures;
  return [
    { count: fullPallets, pieces: perPallet },
    { count: 1, pieces: loosePieces },
  ]
    .filter(({ count, pieces }) => count > 0 && pieces > 0)
    .map(({ count, pieces }) => ({ count, load: stackPallet(product, size, specs[size], pieces) }));
}

export function sharingPlanOf(lines: readonly Blocks[], specs: PalletSpecs): SharingPlan {
  return planSharing(
    lines.map(({ product, figures: { palletSize, pieces } }) => ({ product, palletSize, pieces })),
    specs,
  );
}
