import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from './useAfterPaint';

/**
 * How many of a list's items to render: `first` at once, then `step` more after each frame, so
 * that a long list opens as fast as a short one. Unlike a virtual list, it never drops an item,
 * which would take the keyboard from a field that scrolled away. A step of 0 pauses it.
 */
export function useGrowingCount(total: number, first: number, step = 1): number {
  const [added, setAdded] = useState(0);
  useEffect(
    () =>
      added < total ? afterPaint(() => startTransition(() => setAdded(added + step))) : undefined,
    [added, step, total],
  );
  return Math.min(total, first + added);
}
