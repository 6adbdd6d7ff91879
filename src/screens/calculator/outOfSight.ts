import sortBy from 'lodash/sortBy';

export interface Slot {
  id: string;
  /** 0 until it has been laid out. */
  height: number;
}

/** The laid-out slots of a column that lie wholly outside `from`…`to`, nearest first. */
export function outOfSight(slots: Slot[], gap: number, from: number, to: number): Slot[] {
  const outside: (Slot & { distance: number })[] = [];
  let top = 0;
  for (const slot of slots) {
    const distance = Math.max(top - to, from - top - slot.height);
    if (slot.height > 0 && distance > 0) outside.push({ ...slot, distance });
    top += slot.height + gap;
  }
  return sortBy(outside, 'distance');
}
