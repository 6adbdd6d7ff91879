import Big from 'big.js';
import type { PalletSize } from '../catalog/pallet';
import { packingOf, type Product } from '../catalog/product';
import { ceiling, quotient, type Decimal } from '../numbers/decimal';
import { MAX_QUANTITY, type Unit } from './line';

interface Counting {
  unit: Unit;
  palletSize: PalletSize;
}

function piecesPerUnit({ unit, palletSize }: Counting, product: Product): Decimal | number {
  switch (unit) {
    case 'pc':
      return 1;
    case 'm2':
      return product.pcsPerM2;
    case 'm3':
      return product.pcsPerM3;
    case 'pallet':
      return packingOf(product, palletSize).perPallet;
  }
}

/** Whole pieces for a quantity, rounded up once, after the waste. Pallets take no waste. */
export function toPieces(
  quantity: Decimal,
  counting: Counting,
  product: Product,
  wastePercent: Decimal = '0',
): number {
  const exact = Big(quantity).times(piecesPerUnit(counting, product));
  if (counting.unit === 'pallet' || wastePercent === '0') return ceiling(exact);
  return ceiling(exact.times(Big(wastePercent).plus(100)).times('0.01'));
}

/** Cut, never rounded up: 12.63 m² at 8 a m² would turn 101 pieces into 102. */
function shortestQuantity(pieces: number, rate: Decimal | number): Decimal {
  const exact = quotient(pieces, rate, 4);
  if (Big(exact).times(rate).eq(pieces)) return exact;
  for (let places = 2; ; places++) {
    const cut = quotient(pieces, rate, places, Big.roundDown);
    if (ceiling(Big(cut).times(rate)) === pieces) return cut;
  }
}

/**
 * The quantity that gives exactly `pieces`, or in pallets the fewest that hold them. Null where it
 * would pass the quantity limit.
 */
export function toQuantity(pieces: number, counting: Counting, product: Product): Decimal | null {
  const rate = piecesPerUnit(counting, product);
  const quantity =
    counting.unit === 'pallet'
      ? quotient(pieces, rate, 0, Big.roundUp)
      : shortestQuantity(pieces, rate);
  return Big(quantity).gt(MAX_QUANTITY) ? null : quantity;
}
