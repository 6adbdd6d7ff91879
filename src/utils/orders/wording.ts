import type { Locale } from '../locale/locale';
import { dotted } from '../locale/phrases';
import { totalText } from '../quote/wording';
import { summarise } from './listing';
import type { Order } from './order';

/** What an order's row in the list says. */
export interface OrderWording extends Pick<Order, 'clientLabel' | 'status'> {
  total: string;
  isPriced: boolean;
  details: string;
  leftOut: string | null;
  menuLabel: string;
}

export function wordOrder(order: Order, locale: Locale): OrderWording {
  const { t, date } = locale;
  const { clientLabel, status, createdAt } = order;
  const { totals, bill } = summarise(order);
  const { pieces, linesLeftOut } = totals;
  return {
    clientLabel,
    status,
    total: totalText(locale, bill),
    isPriced: bill !== null,
    details: dotted(date(createdAt), t('count.pieces', { count: pieces })),
    leftOut: linesLeftOut > 0 ? t('calculator.leftOut', { count: linesLeftOut }) : null,
    menuLabel: t('line.menu', { name: clientLabel }),
  };
}
