import { toDecimal } from '../../utils/numbers/decimal';
import type { ShippingResult, ShippingService } from './types';
import { ambiguousReply, ESTIMATE_PATH, foundReply, notFoundReply } from './wire';

const TIMEOUT_MS = 10_000;

/** Throws on any reply that is not ours, such as a proxy's own 404 page. */
async function readReply(response: Response): Promise<ShippingResult> {
  switch (response.status) {
    case 200: {
      const { lat, lng, distanceKm, place = null } = foundReply.parse(await response.json());
      return { kind: 'found', destination: { lat, lng, distanceKm: toDecimal(distanceKm), place } };
    }
    case 404:
      notFoundReply.parse(await response.json());
      return { kind: 'notFound' };
    case 409:
      return {
        kind: 'ambiguous',
        candidates: ambiguousReply.parse(await response.json()).candidates,
      };
    case 429:
      return { kind: 'rateLimited' };
    default:
      return { kind: 'noConnection' };
  }
}

export function createHttpShipping(baseUrl: string, timeoutMs = TIMEOUT_MS): ShippingService {
  const url = baseUrl.trim().replace(/\/+$/, '') + ESTIMATE_PATH;
  return {
    async locate(address) {
      // React Native has no AbortSignal.timeout. The timer runs until the body has been read.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ address }),
          signal: controller.signal,
        });
        return await readReply(response);
      } catch {
        return { kind: 'noConnection' };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
