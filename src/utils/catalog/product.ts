import type { Language } from '../locale/language';
import type { Decimal } from '../numbers/decimal';
import type { PalletSize } from './pallet';

export const PRODUCT_KINDS = ['wall', 'partition', 'foundation', 'pillar'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export interface Product {
  id: string;
  kind: ProductKind;
  name: Record<Language, string>;
  lengthMm: number;
  widthMm: number;
  heightMm: number;
  weightKg: Decimal;
  pcsPerM2: Decimal;
  pcsPerM3: Decimal;
  /** The first is the default. */
  allowedPallets: [PalletSize, ...PalletSize[]];
  pcsPerPallet: Partial<Record<PalletSize, number>>;
  layers: Partial<Record<PalletSize, number>>;
  /** How far blocks may reach past each edge of the deck. */
  overhangMm?: number;
  /** The bed joint between courses. Blocks that are laid dry have none. */
  mortarJointMm?: number;
  /** A photo in assets/products that replaces the rendered image. */
  imageAsset?: string;
}

export interface Packing {
  perPallet: number;
  perLayer: number;
  layers: number;
}

/** How the maker packs a product on one of its allowed pallet sizes. */
export function packingOf(product: Product, size: PalletSize): Packing {
  const perPallet = product.pcsPerPallet[size];
  const layers = product.layers[size];
  if (!perPallet || !layers) throw new Error(`${product.id} does not ship on ${size} pallets`);
  return { perPallet, perLayer: perPallet / layers, layers };
}
