import Big from 'big.js';
import type { PalletSize } from '../catalog/pallet';
import { packingOf, type Product } from '../catalog/product';
import { toDecimal, type Decimal } from '../numbers/decimal';
import { toPieces } from './convert';
import type { Line } from './line';

export interface Figures {
  pieces: number;
  /** How many of the pieces are there for waste. */
  wastePieces: number;
  weightKg: Decimal;
  palletSize: PalletSize;
  perPallet: number;
  fullPallets: number;
  loosePieces: number;
  palletsToShip: number;
}

/** What a line of the Calculator and a line of a quote have in common. */
export interface Blocks {
  product: Product;
  figures: Figures;
}

export function figuresOf(quantity: Decimal, line: Line, product: Product): Figures {
  const pieces = toPieces(quantity, line, product, line.wastePercent);
  const { perPallet } = packingOf(product, line.palletSize);
  const loosePieces = pieces % perPallet;
  const fullPallets = (pieces - loosePieces) / perPallet;
  return {
    pieces,
    wastePieces: line.wastePercent === '0' ? 0 : pieces - toPieces(quantity, line, product),
    weightKg: toDecimal(Big(product.weightKg).times(pieces)),
    palletSize: line.palletSize,
    perPallet,
    fullPallets,
    loosePieces,
    palletsToShip: fullPallets + Math.sign(loosePieces),
  };
}
