import { useEffect, useState } from 'react';

/** Runs a task once the next frame is on screen. Returns the way to call it off. */
export function afterPaint(task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task, 0);
  });
  return () => {
    cancelAnimationFrame(frame);
    if (timer !== undefined) clearTimeout(timer);
  };
}

/**
 * The value, one frame late, for what should not hold up the answer to a keystroke. React's own
 * useDeferredValue may render before the frame is painted.
 */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [shown, setShown] = useState(first);
  useEffect(
    () => (shown === value ? undefined : afterPaint(() => setShown(value))),
    [shown, value],
  );
  return shown;
}
