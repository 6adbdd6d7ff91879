import { useEffect, useState } from 'react';

/**
 * How many of a list's items to render: a screenful at once, then `step` more after each frame, so
 * that a long list opens as fast as a short one. Unlike a virtual list, it never drops an item,
 * which would take the keyboard from a field that scrolled away.
 */
export function useGrowingCount(total: number, screenful: number, step = 1): number {
  const [added, setAdded] = useState(0);
  useEffect(() => {
    if (added >= total) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setAdded(added + step), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      if (timer !== undefined) clearTimeout(timer);
    };
  }, [added, step, total]);
  return Math.min(total, screenful + added);
}
