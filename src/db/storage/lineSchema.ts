import { z } from 'zod';
import { LINE_DEFAULTS, UNITS, type Terms } from '../../utils/calculation/line';
import { PALLET_SIZES } from '../../utils/catalog/pallet';
import { PRODUCT_KINDS } from '../../utils/catalog/product';
import { ROW_KINDS } from '../../utils/measuring/measurement';
import { DECIMAL_PATTERN } from '../../utils/numbers/decimal';
import { PRICE_BASES } from '../../utils/pricing/price';

export const decimal = z.string().regex(DECIMAL_PATTERN);
export const entry = z.union([decimal, z.object({ typed: z.string() })]);

const rate = decimal.regex(/[1-9]/);
const count = z.int().positive();
const palletSize = z.enum(PALLET_SIZES);
const countsBySize = z.object({ '120x80': count.optional(), '120x120': count.optional() });

// Not the catalog's schema: a rule added for new catalogs must never turn an old order away.
const product = z
  .object({
    id: z.string(),
    kind: z.enum(PRODUCT_KINDS),
    name: z.object({ en: z.string(), ro: z.string() }),
    lengthMm: count,
    widthMm: count,
    heightMm: count,
    weightKg: decimal,
    pcsPerM2: rate,
    pcsPerM3: rate,
    allowedPallets: z.tuple([palletSize], palletSize),
    pcsPerPallet: countsBySize,
    layers: countsBySize,
    overhangMm: z.int().optional(),
    mortarJointMm: z.int().optional(),
    imageAsset: z.string().optional(),
  })
  .refine(({ allowedPallets, pcsPerPallet, layers }) =>
    allowedPallets.every((size) => pcsPerPallet[size] && layers[size]),
  );

export const terms: z.ZodType<Terms> = z.object({
  product,
  price: z.object({ piece: decimal.nullable(), pallet: decimal.nullable() }),
});

export const measurement = z.object({
  rows: z.array(
    z.object({ id: z.int(), kind: z.enum(ROW_KINDS), width: entry, height: entry, count: entry }),
  ),
  wholeCourses: z.boolean(),
});

/** A line, less its saved terms, which drafts and orders store differently. */
export const lineFields = z.object({
  id: z.string(),
  productId: z.string(),
  unit: z.enum(UNITS),
  quantity: entry,
  palletSize,
  wastePercent: decimal.default(LINE_DEFAULTS.wastePercent),
  note: z.string().default(LINE_DEFAULTS.note),
  measurement: measurement.nullable().default(LINE_DEFAULTS.measurement),
  unitPriceOverride: z
    .object({ amount: decimal, basis: z.enum(PRICE_BASES) })
    .nullable()
    .default(LINE_DEFAULTS.unitPriceOverride),
  touched: z.boolean().default(LINE_DEFAULTS.touched),
  formerPieces: count.nullable().default(LINE_DEFAULTS.formerPieces),
});
