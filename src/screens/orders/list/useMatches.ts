import { lruMemoize } from '@reduxjs/toolkit';
import { createContext, useMemo } from 'react';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { searchIn, type StatusFilter } from '../../../utils/orders/listing';
import type { Order } from '../../../utils/orders/order';

/** As many as a phone shows with its keyboard closed. */
export const FIRST_ROWS = 5;

interface Matches {
  count: number;
  rows: Order[];
}

export const MatchesContext = createContext<Matches>({ count: 0, rows: [] });

/** A keystroke changes the count and the first rows at once, and the others a frame later. */
export function useMatches(orders: Order[], query: string, status: StatusFilter): Matches {
  const search = useMemo(() => lruMemoize(searchIn(orders), { maxSize: 2 }), [orders]);
  const painted = search(useAfterPaint(query), status);
  const found = search(query, status);
  return {
    count: found.length,
    rows: found.slice(0, FIRST_ROWS).concat(painted.slice(FIRST_ROWS, found.length)),
  };
}
