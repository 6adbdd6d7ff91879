import { useRef, useState } from 'react';

export const DOUBLE_TAP_MS = 500;

/**
 * Runs a task once however often it is tapped: further taps are ignored until it ends, and for
 * `quietMs` from its start. Returns the trigger, and whether the task is running.
 */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => unknown,
  quietMs = 0,
): [(...args: Args) => Promise<void>, boolean] {
  const [busy, setBusy] = useState(false);
  const taken = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (taken.current) return;
    taken.current = true;
    const quiet = new Promise<void>((over) => setTimeout(over, quietMs));
    setBusy(true);
    try {
      await task(...args);
    } finally {
      setBusy(false);
      void quiet.then(() => (taken.current = false));
    }
  }
  return [run, busy];
}
