import { z } from 'zod';
import type { Draft } from '../../utils/calculation/draft';
import { ROLES } from '../../utils/calculation/role';
import { LANGUAGES } from '../../utils/locale/language';
import type { PriceEntry } from '../../utils/pricing/price';
import { decimal, entry, lineFields, measurement, terms } from './lineSchema';

const settings = z.object({
  role: z.enum(ROLES).nullable(),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  vatRate: decimal,
  vatPicked: z.boolean(),
  businessName: z.string(),
  businessPhone: z.string(),
});

export type Settings = z.infer<typeof settings>;

const draft = z.object({
  id: z.string(),
  lines: z.array(lineFields.extend({ savedTerms: terms.nullable() })),
  vatRate: decimal.nullable(),
  delivery: z.object({
    address: z.string(),
    destination: z
      .object({
        lat: z.number(),
        lng: z.number(),
        distanceKm: decimal,
        place: z.string().nullable(),
        computedAt: z.iso.datetime(),
      })
      .nullable(),
    outdated: z.boolean(),
  }),
  measuring: z.object({ lineId: z.string(), measurement }).nullable(),
});

const prices = z.array(
  z.object({ productId: z.string(), piece: entry, pallet: entry, updatedAt: z.iso.datetime() }),
);

/** The parts of the store that redux-persist writes, one row each. */
export interface StateRows {
  settings: Settings;
  prices: PriceEntry[];
  customerDraft: Draft;
  warehouseDraft: Draft;
}

export type RowName = keyof StateRows;

export const STATE_ROWS: { [Name in RowName]: z.ZodType<StateRows[Name]> } = {
  settings,
  prices,
  customerDraft: draft,
  warehouseDraft: draft,
};
