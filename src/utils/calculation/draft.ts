import type { Measurement } from '../measuring/measurement';
import type { Decimal } from '../numbers/decimal';
import type { Destination } from '../shipping/destination';
import type { Line } from './line';

export interface Delivery {
  address: string;
  /** Where the address led. Trucks and cost are derived from it, so they cannot go stale. */
  destination: (Destination & { computedAt: string }) | null;
  /** There was an estimate, and a change to the lines cleared it. */
  outdated: boolean;
}

/** The calculation that a role is working on. */
export interface Draft {
  /** Also the id of the order that it was opened from, or will be saved as. */
  id: string;
  lines: Line[];
  /** The open order's own rate. Null means today's. */
  vatRate: Decimal | null;
  delivery: Delivery;
  /** Rows being typed on the Measure screen, which are not yet the line's. */
  measuring: { lineId: string; measurement: Measurement } | null;
}

export function emptyDraft(id: string): Draft {
  return {
    id,
    lines: [],
    vatRate: null,
    delivery: { address: '', destination: null, outdated: false },
    measuring: null,
  };
}
