import { z } from 'zod';
import { PALLET_SIZES } from '../../utils/catalog/pallet';
import { money, parseFile, positiveDecimal, wholeNumber } from './fields';

const phoneNumber = z
  .string()
  .trim()
  .regex(/^\+[1-9]([ .-]*\d){7,14}$/, 'must start with + and the country code, then digits only');

const configSchema = z.strictObject({
  sample: z.boolean(),
  pallets: z.record(
    z.enum(PALLET_SIZES),
    z.strictObject({
      heightMm: wholeNumber(50, 500, 'millimetres'),
      weightKg: positiveDecimal,
      safeLoadKg: wholeNumber(50, 10_000, 'kilograms'),
    }),
  ),
  shipping: z.strictObject({
    originLat: z.number().min(-90).max(90),
    originLng: z.number().min(-180).max(180),
    ratePerKm: money,
    minCharge: money,
    truckCapacityKg: wholeNumber(500, 100_000, 'kilograms').default(24_000),
  }),
  shippingUrl: z
    .url({ protocol: /^https$/, error: 'must be an https address' })
    .nullable()
    .default(null),
  contact: z.strictObject({ salesPhone: phoneNumber, whatsappNumber: phoneNumber }),
});

export type ManufacturerConfig = z.infer<typeof configSchema>;

export function parseConfig(content: unknown): ManufacturerConfig {
  return parseFile('config.json', configSchema, content);
}
