import type { Decimal } from '../numbers/decimal';

export const MAX_ADDRESS_LENGTH = 300;

export interface Destination {
  lat: number;
  lng: number;
  distanceKm: Decimal;
  /** What the server took the address for: "Giroc, jud. Timiș". */
  place: string | null;
}
