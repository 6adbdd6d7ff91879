import type { ShippingResult, ShippingService } from '../../src/services/shipping/types';
import { fold } from '../../src/utils/text/clean';

const at = (distanceKm: string): ShippingResult => ({
  kind: 'found',
  destination: { lat: 45.75, lng: 21.23, distanceKm, place: null },
});

const BY_ADDRESS = new Map<string, ShippingResult>([
  ['near', at('10')],
  ['far', at('1200')],
  ['nowhere', { kind: 'notFound' }],
  ['ambiguous', { kind: 'ambiguous', candidates: ['Near', 'Far'] }],
  ['busy', { kind: 'rateLimited' }],
  ['fail', { kind: 'noConnection' }],
]);

/** Any other address is 100 km away. */
export const fixedShipping: ShippingService = {
  async locate(address) {
    if (!navigator.onLine) return { kind: 'noConnection' };
    return BY_ADDRESS.get(fold(address)) ?? at('100');
  },
};
