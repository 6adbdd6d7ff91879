import type { Destination } from '../../utils/shipping/destination';

export type ShippingFailure =
  | { kind: 'ambiguous'; candidates: string[] }
  | { kind: 'notFound' | 'rateLimited' | 'noConnection' };

export type ShippingResult = { kind: 'found'; destination: Destination } | ShippingFailure;

export interface ShippingService {
  /** Finds an address and its road distance from the dispatch point. Never rejects. */
  locate(address: string): Promise<ShippingResult>;
}
