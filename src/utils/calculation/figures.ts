import Big from 'big.js';
import { packingOf, type Product } from '../catalog/product';
import { quotient, toDecimal, type Decimal } from '../numbers/decimal';
import { toPieces } from './convert';
import type { Line } from './line';

export interface Figures {
  pieces: number;
  /** How many of the pieces are there for waste. */
  wastePieces: number;
  /** Area and volume are rounded half up to two places. */
  m2: Decimal;
  m3: Decimal;
  weightKg: Decimal;
  perPallet: number;
  fullPallets: number;
  loosePieces: number;
  palletsToShip: number;
}

export function figuresOf(quantity: Decimal, line: Line, product: Product): Figures {
  const pieces = toPieces(quantity, line, product, line.wastePercent);
  const { perPallet } = packingOf(product, line.palletSize);
  const loosePieces = pieces % perPallet;
  const fullPallets = (pieces - loosePieces) / perPallet;
  return {
    pieces,
    wastePieces: pieces - toPieces(quantity, line, product),
    m2: quotient(pieces, product.pcsPerM2, 2),
    m3: quotient(pieces, product.pcsPerM3, 2),
    weightKg: toDecimal(Big(product.weightKg).times(pieces)),
    perPallet,
    fullPallets,
    loosePieces,
    palletsToShip: fullPallets + Math.sign(loosePieces),
  };
}
