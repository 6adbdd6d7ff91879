import { totalsOf, type Totals } from '../calculation/totals';
import { isCounted, workLine } from '../calculation/workedLine';
import { billOf, chargeOf } from '../pricing/charge';
import type { Bill } from '../pricing/vat';
import { fold } from '../text/clean';
import type { Order, Status } from './order';

/** An order's totals, from its own saved terms alone. */
export function summarise(order: Order): { totals: Totals; bill: Bill | null } {
  const lines = order.lines.map((line) => workLine(line, line.savedTerms));
  return {
    totals: totalsOf(lines),
    bill: billOf(lines.filter(isCounted).map(chargeOf), order.vatRate),
  };
}

export type StatusFilter = Status | 'all';

/** Folds the labels once, and returns a search that needs every typed word to be in the label. */
export function searchIn(
  orders: readonly Order[],
): (query: string, status: StatusFilter) => Order[] {
  const labels = orders.map((order) => fold(order.clientLabel));
  return (query, status) => {
    const words = fold(query).split(' ');
    return orders.filter(
      (order, index) =>
        (status === 'all' || order.status === status) &&
        words.every((word) => labels[index]?.includes(word)),
    );
  };
}
