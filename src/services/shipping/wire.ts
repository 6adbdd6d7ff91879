import { z } from 'zod';
import { MAX_ADDRESS_LENGTH } from '../../utils/shipping/destination';
import { checkText } from '../../utils/text/length';

/** The shipping API, as both the app and the server read it. */
export const ESTIMATE_PATH = '/shipping/estimate';

export const estimateRequest = z.object({
  address: z
    .string()
    .refine(
      (address) => checkText(address, MAX_ADDRESS_LENGTH) === null,
      `address must be 1 to ${MAX_ADDRESS_LENGTH} characters`,
    ),
});

/** Status 200. */
export const foundReply = z.object({
  lat: z.number(),
  lng: z.number(),
  distanceKm: z.number().nonnegative(),
  place: z.string().optional(),
});

/** Status 404. */
export const notFoundReply = z.object({ error: z.literal('not_found') });

/** Status 409. Each candidate resolves when it is sent back as the address. */
export const ambiguousReply = z.object({
  error: z.literal('ambiguous'),
  candidates: z.array(z.string()).min(1),
});
