import memoize from 'lodash/memoize';
import { DECKS, type PalletSize } from '../catalog/pallet';
import { packingOf, type Product } from '../catalog/product';
import { layerPattern } from './layerPattern';
import { centredOn, type Rect } from './rect';

/** The deck with a margin round it, in the deck's coordinates. */
export function deckWithOverhang(size: PalletSize, overhangMm = 0): Rect {
  return {
    x: 0 - overhangMm,
    y: 0 - overhangMm,
    lengthMm: DECKS[size].lengthMm + 2 * overhangMm,
    widthMm: DECKS[size].widthMm + 2 * overhangMm,
  };
}

function findLayer(product: Product, size: PalletSize): readonly Rect[] | null {
  const { perLayer } = packingOf(product, size);
  const within = (overhangMm: number): Rect[] | null =>
    layerPattern(deckWithOverhang(size, overhangMm), product, perLayer);
  const layer = within(0) ?? (product.overhangMm ? within(product.overhangMm) : null);
  return layer && centredOn(DECKS[size], layer).sort((a, b) => a.y - b.y || a.x - b.x);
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
