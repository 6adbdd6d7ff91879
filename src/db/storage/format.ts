import { z } from 'zod';

/** Raise it with any change to a stored shape, and upgrade older rows in `decodeRow`. */
export const FORMAT_VERSION = 1;

export const ROW_PREFIX = 'zidar:';
export const ORDER_PREFIX = `${ROW_PREFIX}order:`;
/** Outside ROW_PREFIX, so that a damaged row is never read again. */
export const DAMAGED_PREFIX = 'zidar-damaged:';

const envelope = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type Decoded<Data> = { kind: 'sound'; data: Data } | { kind: 'damaged' | 'newer' };

export function encodeRow(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Whether a row begins as `encodeRow` writes one. */
export function isCurrentFormat(text: string): boolean {
  return text.startsWith(`{"version":${FORMAT_VERSION},`);
}

export function decodeRow<Data>(text: string, schema: z.ZodType<Data>): Decoded<Data> {
  try {
    const { version, data } = envelope.parse(JSON.parse(text));
    return version > FORMAT_VERSION
      ? { kind: 'newer' }
      : { kind: 'sound', data: schema.parse(data) };
  } catch {
    return { kind: 'damaged' };
  }
}
