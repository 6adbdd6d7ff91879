import range from 'lodash/range';
import { memo, useCallback, useContext, useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { layout } from '../../../components/layout';
import { MatchCount, NoMatch } from './Outcome';
import { OrderRow, type OrderActions } from './OrderRow';
import { FIRST_ROWS, MatchesContext } from './useMatches';

export interface ListActions extends OrderActions {
  onShowAll(): void;
}

interface Props extends ListActions {
  count: number;
  ref: Ref<FlatList<number>>;
}

// At the top, few rows are mounted, since a keystroke refills each. So few would stall a scroll.
const WINDOW_FOR_TYPING = { windowSize: 2, maxToRenderPerBatch: 2 };
const WINDOW_FOR_SCROLLING = { windowSize: 7, maxToRenderPerBatch: 8 };

function Place({ index, ...actions }: OrderActions & { index: number }): ReactElement | null {
  const order = useContext(MatchesContext).rows[index];
  // On iOS, a row that began hidden would never get its swipe.
  const [wasFilled, setWasFilled] = useState(order !== undefined);
  if (order && !wasFilled) setWasFilled(true);
  return wasFilled ? <OrderRow order={order} {...actions} /> : null;
}

/** A list of places, each of which finds its own order, so that a keystroke does not render it. */
export const Places = memo(function Places(props: Props): ReactElement {
  const { count, ref, onShowAll, onOpen, show } = props;
  const [scrolled, setScrolled] = useState(false);
  const renderItem = useCallback<ListRenderItem<number>>(
    ({ index }) => <Place index={index} onOpen={onOpen} show={show} />,
    [onOpen, show],
  );

  return (
    <FlatList
      ref={ref}
      data={range(count)}
      renderItem={renderItem}
      initialNumToRender={FIRST_ROWS}
      {...(scrolled ? WINDOW_FOR_SCROLLING : WINDOW_FOR_TYPING)}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.page, styles.list]}
      ListHeaderComponent={MatchCount}
      ListFooterComponent={<NoMatch onShowAll={onShowAll} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
});

const styles = StyleSheet.create({
  // A virtual list does not count `gap` when it works out where its rows are.
  list: { gap: 0 },
  footer: { flexGrow: 1 },
});
