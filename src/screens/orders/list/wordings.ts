import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useLocale } from '../../../components/LocaleContext';
import type { Order } from '../../../utils/orders/order';
import { wordOrder } from '../../../utils/orders/wording';

/** Few enough that a keystroke hardly waits for them. */
const BATCH_SIZE = 4;

export const wordingOf = weakMapMemoize(wordOrder);

/** Words the orders in the background, so that a search finds its rows ready. */
export function useWordingsAhead(orders: Order[]): void {
  const locale = useLocale();
  useEffect(() => {
    let timer = setTimeout(() => wordFrom(0), 0);
    function wordFrom(start: number): void {
      const end = start + BATCH_SIZE;
      for (const order of orders.slice(start, end)) wordingOf(order, locale);
      if (end < orders.length) timer = setTimeout(() => wordFrom(end), 0);
    }
    return () => clearTimeout(timer);
  }, [locale, orders]);
}
