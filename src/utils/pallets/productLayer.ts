import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { DECKS, type PalletSize } from '../catalog/pallet';
import { packingOf, type Product } from '../catalog/product';
import { layerPattern } from './layerPattern';
import { centredOn, type Rect } from './rect';
import { isSupported } from './support';

/** The deck with a margin round it, in the deck's coordinates. */
export function deckWithOverhang(size: PalletSize, overhangMm = 0): Rect {
  return {
    x: 0 - overhangMm,
    y: 0 - overhangMm,
    lengthMm: DECKS[size].lengthMm + 2 * overhangMm,
    widthMm: DECKS[size].widthMm + 2 * overhangMm,
  };
}

/** Uses as little of the overhang as it can, and only while each block stays supported. */
function findLayer(product: Product, size: PalletSize): readonly Rect[] | null {
  const { perLayer } = packingOf(product, size);
  const within = (overhangMm: number): Rect[] | null => {
    const pattern = layerPattern(deckWithOverhang(size, overhangMm), product, perLayer);
    return pattern && centredOn(DECKS[size], pattern);
  };
  const leastOverhanging = (limitMm: number): Rect[] | null => {
    let layer = within(limitMm);
    for (let tooLittle = 0, enough = limitMm; layer && enough - tooLittle > 1;) {
      const middle = Math.floor((tooLittle + enough) / 2);
      const tighter = within(middle);
      if (tighter) [layer, enough] = [tighter, middle];
      else tooLittle = middle;
    }
    return layer;
  };

  const layer = within(0) ?? (product.overhangMm ? leastOverhanging(product.overhangMm) : null);
  const deck = [deckWithOverhang(size)];
  return layer?.every((rect) => isSupported(rect, deck)) ? sortBy(layer, 'y', 'x') : null;
}

/**
 * One layer of the catalog's count, from the back row to the front, or null if it does not fit.
 * Cached by figures, because saved orders keep old copies of a product under the same id.
 */
export const productLayer: typeof findLayer = memoize(findLayer, (product, size) =>
  [
    size,
    product.lengthMm,
    product.widthMm,
    product.overhangMm,
    packingOf(product, size).perLayer,
  ].join(),
);

/** The layer of a product that has passed the catalog check. */
export function requireLayer(product: Product, size: PalletSize): readonly Rect[] {
  const layer = productLayer(product, size);
  if (!layer) throw new Error(`A layer of ${product.id} does not fit a ${size} pallet`);
  return layer;
}
