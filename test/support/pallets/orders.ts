import type { Product } from '../../../src/utils/catalog/product';
import type { SharingItem } from '../../../src/utils/pallets/pools';

/** Whole numbers from `least` to `most`, uniformly. */
export type Random = (least: number, most: number) => number;

export function seeded(seed: number): Random {
  let state = seed;
  return (least, most) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return least + Math.floor((state / 2 ** 32) * (most - least + 1));
  };
}

export const pick = <Item>(random: Random, items: readonly Item[]) =>
  items[random(0, items.length - 1)] as Item;

/** Up to ten pallets of the product, on any size that it allows. */
export function randomLine(random: Random, product: Product): SharingItem {
  const palletSize = pick(random, product.allowedPallets);
  return { product, palletSize, pieces: random(1, 10 * Number(product.pcsPerPallet[palletSize])) };
}

/** Lines in which a product may come up more than once. */
export function randomLines(random: Random, products: readonly Product[], length: number) {
  return Array.from({ length }, () => randomLine(random, pick(random, products)));
}

/** One line each of 2 to 8 different products. */
export function randomOrder(random: Random, products: readonly Product[]): SharingItem[] {
  const unused = [...products];
  return Array.from({ length: random(2, 8) })
    .flatMap(() => unused.splice(random(0, unused.length - 1), 1))
    .map((product) => randomLine(random, product));
}
