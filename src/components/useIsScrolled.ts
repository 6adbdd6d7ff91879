import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Whether a list has left its top, and the `onScroll` to give it. */
export function useIsScrolled(): [scrolled: boolean, onScroll: ScrollViewProps['onScroll']] {
  const [scrolled, setScrolled] = useState(false);
  return [scrolled, ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)];
}
