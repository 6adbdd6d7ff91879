import intersectionBy from 'lodash/intersectionBy';
import { startTransition, useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions } from 'react-native';
import { space } from '../../components/theme';
import { afterPaint } from '../../components/useAfterPaint';
import type { WorkedLine } from '../../utils/calculation/workedLine';
import { outOfSight, type Slot } from './outOfSight';

/** More than the banner that may stand above the lines. */
const SLACK = 250;

type Emptied = [cards: Slot[], onHeight: (id: string, height: number) => void];

/**
 * Another order, language or role changes every line. So behind the tabs where those are picked,
 * the cards out of sight keep only their height. Back on show, each frame refills the nearest.
 */
export function useEmptiedLines(
  lines: WorkedLine[],
  tab: string | undefined,
  scrollY: RefObject<number>,
): Emptied {
  const heights = useRef(new Map<string, number>());
  const [emptied, setEmptied] = useState<Slot[]>([]);

  const findOutOfSight = useCallback(() => {
    const slots = lines.map(({ line: { id } }) => ({ id, height: heights.current.get(id) ?? 0 }));
    // A setting can change a card's height, and refilling one above would then move the page.
    const from = tab === 'Settings' ? 0 : scrollY.current - SLACK;
    return outOfSight(slots, space.md, from, scrollY.current + Dimensions.get('window').height);
  }, [lines, scrollY, tab]);

  useEffect(() => {
    if (tab !== 'Orders' && tab !== 'Settings') return undefined;
    return afterPaint(() => setEmptied(findOutOfSight()));
  }, [findOutOfSight, tab]);

  useEffect(() => {
    if (tab !== 'Calculator' || emptied.length === 0) return undefined;
    return afterPaint(() => {
      const farther = intersectionBy(findOutOfSight(), emptied, 'id').slice(1);
      startTransition(() => setEmptied(farther));
    });
  }, [emptied, findOutOfSight, tab]);

  return [emptied, useCallback((id, height) => void heights.current.set(id, height), [])];
}
