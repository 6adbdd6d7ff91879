import get from 'lodash/get';
import { z } from 'zod';
import { PALLET_SIZES } from '../../utils/catalog/pallet';
import { PRODUCT_KINDS, type Product } from '../../utils/catalog/product';
import { LANGUAGES } from '../../utils/locale/language';
import { productLayer } from '../../utils/pallets/productLayer';
import { tidy } from '../../utils/text/clean';
import { parseFile, positiveDecimal, wholeNumber } from './fields';

const keyword = z.string().trim().toLowerCase();
const palletSize = z.enum(PALLET_SIZES);
const countsBySize = z.partialRecord(palletSize, wholeNumber(1, 1000, 'pieces or layers'));
const sideMm = wholeNumber(50, 1500, 'millimetres');

function checkPacking(product: Product, context: z.RefinementCtx): void {
  const refuse = (path: string[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });

  if (new Set(product.allowedPallets).size < product.allowedPallets.length) {
    refuse(['allowedPallets'], 'lists a size twice');
  }
  for (const size of product.allowedPallets) {
    const pieces = product.pcsPerPallet[size];
    const layers = product.layers[size];
    if (!pieces || !layers) {
      refuse([pieces ? 'layers' : 'pcsPerPallet', size], 'is needed for each allowed size');
    } else if (pieces % layers !== 0) {
      refuse(['pcsPerPallet', size], `${pieces} pieces do not make ${layers} equal layers`);
    } else if (!productLayer(product, size)) {
      const fix = 'Check the count and the layers, or state overhangMm';
      refuse(['pcsPerPallet', size], `${pieces / layers} blocks a layer do not fit. ${fix}`);
    }
  }
}

const productSchema = z
  .strictObject({
    id: keyword.regex(/^[a-z0-9][a-z0-9._-]*$/, 'must be letters, digits, dots and dashes'),
    kind: keyword.pipe(z.enum(PRODUCT_KINDS)),
    name: z.record(z.enum(LANGUAGES), z.string().overwrite(tidy).min(1).max(80)),
    lengthMm: sideMm,
    widthMm: sideMm,
    heightMm: sideMm,
    weightKg: positiveDecimal,
    pcsPerM2: positiveDecimal,
    pcsPerM3: positiveDecimal,
    allowedPallets: z.tuple([palletSize], palletSize),
    pcsPerPallet: countsBySize,
    layers: countsBySize,
    overhangMm: wholeNumber(0, 100, 'millimetres').optional(),
    mortarJointMm: wholeNumber(0, 50, 'millimetres').optional(),
    imageAsset: z
      .string()
      .trim()
      .regex(/^[\w.-]+\.(png|jpg)$/, 'must name a .png or .jpg file in assets/products')
      .optional(),
  })
  .superRefine(checkPacking, { when: ({ issues }) => issues.length === 0 });

const catalogSchema = z.object({
  products: z
    .array(productSchema)
    .min(1)
    .superRefine((products, context) =>
      products.forEach(({ id }, index) => {
        if (products.findIndex((other) => other.id === id) < index) {
          context.addIssue({ code: 'custom', path: [index, 'id'], message: 'is used twice' });
        }
      }),
    ),
});

export function parseCatalog(content: unknown): Product[] {
  const nameOf = (path: PropertyKey[]): string => {
    const [, index, ...field] = path;
    if (typeof index !== 'number') return path.join('.');
    const id: unknown = get(content, ['products', index, 'id']);
    const product = typeof id === 'string' ? `product "${id}"` : `product ${index + 1}`;
    return field.length > 0 ? `${product}, ${field.join('.')}` : product;
  };
  return parseFile('catalog.json', catalogSchema, content, nameOf).products;
}
