import { toPieces, toQuantity } from './convert';
import type { CountedLine, EditableLine } from './workedLine';

export interface KeepOffer {
  pieces: number;
  /** Set where whole pallets cannot hold the pieces exactly. */
  roundsUpToPallets: number | null;
}

/** After a change of unit, the offer to convert the quantity instead of keeping its number. */
export function keepOffer(worked: EditableLine): KeepOffer | null {
  const { line, product } = worked;
  const pieces = line.formerPieces;
  if (pieces === null || !product.allowedPallets.includes(line.palletSize)) return null;
  if (worked.status === 'counted' && worked.figures.pieces === pieces) return null;

  const quantity = toQuantity(pieces, line, product);
  if (quantity === null) return null;
  const exact = toPieces(quantity, line, product) === pieces;
  return { pieces, roundsUpToPallets: exact ? null : Number(quantity) };
}

/** The piece counts that end on a full pallet, above and below the line's. Null where none can. */
export function wholePalletCounts({ line, product, figures }: CountedLine): {
  filled: number | null;
  dropped: number | null;
} {
  const below = figures.pieces - figures.loosePieces;
  const offer = (pieces: number): number | null =>
    figures.loosePieces > 0 && pieces > 0 && toQuantity(pieces, line, product) ? pieces : null;
  return { filled: offer(below + figures.perPallet), dropped: offer(below) };
}
