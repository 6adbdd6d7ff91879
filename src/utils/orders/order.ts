import type { Line } from '../calculation/line';
import type { Decimal } from '../numbers/decimal';

export const MAX_ORDERS = 500;
export const MAX_LABEL_LENGTH = 80;

export const STATUSES = ['draft', 'quoted', 'confirmed', 'delivered', 'cancelled'] as const;
export type Status = (typeof STATUSES)[number];

export const NEXT_STATUSES: Record<Status, readonly Status[]> = {
  draft: ['quoted', 'cancelled'],
  quoted: ['confirmed', 'cancelled'],
  confirmed: ['delivered', 'cancelled'],
  delivered: ['cancelled'],
  cancelled: [],
};

/** What an order and the draft that edits it have in common. */
export interface OrderContent {
  lines: Line[];
  /** Null in an order saved before any rate was picked, which therefore has no prices. */
  vatRate: Decimal | null;
}

export interface Order extends OrderContent {
  id: string;
  clientLabel: string;
  status: Status;
  createdAt: string;
  updatedAt: string;
}
