import { PALLET_SIZES } from '../../../src/utils/catalog/pallet';
import { PRODUCT_KINDS, type Product } from '../../../src/utils/catalog/product';
import { productLayer } from '../../../src/utils/pallets/productLayer';
import { pick, type Random } from './orders';

/** Blocks of odd sizes in their densest layers, so with pinwheels and overhangs among them. */
export function randomCatalog(random: Random, length = 6): Product[] {
  return Array.from({ length }, (_, index) => {
    const product: Product = {
      id: `block-${index}`,
      kind: pick(random, PRODUCT_KINDS),
      name: { en: `Block ${index}`, ro: `Bolțar ${index}` },
      lengthMm: random(240, 620),
      widthMm: random(115, 400),
      heightMm: pick(random, [100, 190, 200, 238, 250]),
      weightKg: String(random(50, 300) / 10),
      pcsPerM2: '10',
      pcsPerM3: '50',
      allowedPallets: [...PALLET_SIZES],
      pcsPerPallet: {},
      layers: {},
      overhangMm: pick(random, [0, 0, 15, 25, 60]),
    };
    for (const size of PALLET_SIZES) {
      const fits = (count: number) =>
        productLayer({ ...product, pcsPerPallet: { [size]: count }, layers: { [size]: 1 } }, size);
      let perLayer = 1;
      while (fits(perLayer + 1)) perLayer++;
      const layers = random(3, 5);
      product.layers[size] = layers;
      product.pcsPerPallet[size] = layers * perLayer;
    }
    return product;
  });
}
