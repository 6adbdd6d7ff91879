import { StyleSheet, useWindowDimensions } from 'react-native';
import { size, space } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  /** Two ends of a line of text. The second drops below the first when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  /**
   * Full-width items, one under another. In a plain column, Chromium lays every item out again when
   * one of them changes.
   */
  longList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'flex-start',
  },
  listItem: { width: '100%' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  page: { padding: space.md, paddingTop: space.xs, gap: space.md, flexGrow: 1 },
  /** The second text of a `spread`, which stays on the right when it drops. */
  endText: { flexGrow: 1, textAlign: 'right' },
  centredText: { textAlign: 'center' },
});

/** A small phone, or large text on any. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 375;
}
