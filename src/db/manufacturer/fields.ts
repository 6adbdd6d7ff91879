import { z } from 'zod';
import { DECIMAL_PATTERN, toDecimal } from '../../utils/numbers/decimal';

/** The manufacturer's files are wrong. The message has a line for each fault. */
export class ManufacturerDataError extends Error {}

const DECIMAL_HINT = 'must be a number such as "18.5", with no unit or thousands mark';

const decimalText = z
  .union([z.string(), z.number()], DECIMAL_HINT)
  .transform((value) => String(value).trim().replace(',', '.'))
  .pipe(z.string().regex(DECIMAL_PATTERN, DECIMAL_HINT));

export const positiveDecimal = decimalText
  .refine((text) => /[1-9]/.test(text) || !DECIMAL_PATTERN.test(text), 'must be greater than 0')
  .transform((text) => toDecimal(text));

/** Three decimals are refused, so that "1.500" lei is never read as one and a half. */
export const money = decimalText
  .refine((text) => !/\.\d{3}/.test(text), 'must have at most two decimals and no thousands mark')
  .transform((text) => toDecimal(text));

/** Takes 400 and "400" alike, since the decimals beside it are written in quotes. */
export function wholeNumber(min: number, max: number, unit: string): z.ZodType<number> {
  const hint = `must be a whole number of ${unit}, from ${min} to ${max}`;
  return z.preprocess(
    (value) => (typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int(hint).min(min, hint).max(max, hint),
  );
}

/** Checks one of the manufacturer's files. `nameOf` says where a fault is, in the editor's terms. */
export function parseFile<Data>(
  file: string,
  schema: z.ZodType<Data>,
  content: unknown,
  nameOf: (path: PropertyKey[]) => string = (path) => path.join('.'),
): Data {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) =>
    [file, nameOf(path), message].filter(Boolean).join(': '),
  );
  throw new ManufacturerDataError(faults.join('\n'));
}
