import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useAppSelector } from '../../store/hooks';
import { selectOrders } from '../../store/orders/selectors';
import { searchIn, type StatusFilter } from '../../utils/orders/listing';
import type { Order } from '../../utils/orders/order';

const ROWS_ABOVE_KEYBOARD = 3;

/**
 * The orders to list. A keystroke changes their number and the first of them at once. The rows that
 * a phone's keyboard covers follow a frame later.
 */
export function useMatches(query: string, status: StatusFilter): { count: number; rows: Order[] } {
  const orders = useAppSelector(selectOrders);
  const search = useMemo(() => lruMemoize(searchIn(orders), { maxSize: 2 }), [orders]);
  const painted = search(useAfterPaint(query), status);
  const found = search(query, status);
  if (found === painted) return { count: found.length, rows: found };
  const rows = [
    ...found.slice(0, ROWS_ABOVE_KEYBOARD),
    ...painted.slice(ROWS_ABOVE_KEYBOARD, found.length),
  ];
  return { count: found.length, rows };
}
