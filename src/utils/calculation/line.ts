import type { PalletSize } from '../catalog/pallet';
import type { Product } from '../catalog/product';
import type { Measurement } from '../measuring/measurement';
import type { Decimal } from '../numbers/decimal';
import type { Entry, NumberRule } from '../numbers/entry';
import type { ListPrice, UnitPrice } from '../pricing/price';
import type { Role } from './role';

export const UNITS = ['pc', 'm2', 'm3', 'pallet'] as const;
export type Unit = (typeof UNITS)[number];

export const MAX_LINES = 30;
export const MAX_QUANTITY = '100000';
export const MAX_NOTE_LENGTH = 60;
export const WASTE_RULE: NumberRule = { max: '50', allowZero: true };

/** The figures and the list price that a line is worked out with. */
export interface Terms {
  product: Product;
  price: ListPrice;
}

export interface Line {
  id: string;
  productId: string;
  unit: Unit;
  quantity: Entry;
  palletSize: PalletSize;
  /** Kept, but not applied, while the line is counted in pallets. */
  wastePercent: Decimal;
  note: string;
  /** The rows that the quantity came from. */
  measurement: Measurement | null;
  unitPriceOverride: UnitPrice | null;
  /** False while the quantity is still the 1 that a new line starts with. */
  touched: boolean;
  /** The piece count before the unit was changed, which "Keep 125 pieces" returns to. */
  formerPieces: number | null;
  /** Set once the line is saved in an order. Without it, the line uses today's terms. */
  savedTerms: Terms | null;
}

export const LINE_DEFAULTS = {
  wastePercent: '0',
  note: '',
  measurement: null,
  unitPriceOverride: null,
  touched: true,
  formerPieces: null,
  savedTerms: null,
} as const satisfies Partial<Line>;

export function newLine(id: string, product: Product, role: Role): Line {
  return {
    ...LINE_DEFAULTS,
    id,
    productId: product.id,
    unit: role === 'customer' && product.kind !== 'pillar' ? 'm2' : 'pc',
    quantity: '1',
    palletSize: product.allowedPallets[0],
    touched: false,
  };
}

export function quantityRule(unit: Unit): NumberRule {
  return unit === 'pallet' ? { max: MAX_QUANTITY, maxPlaces: 0 } : { max: MAX_QUANTITY };
}
