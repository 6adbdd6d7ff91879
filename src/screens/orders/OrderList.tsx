import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { afterPaint } from '../../components/useAfterPaint';
import { useAppSelector } from '../../store/hooks';
import { selectOrdersLoading } from '../../store/orders/selectors';
import type { StatusFilter } from '../../utils/orders/listing';
import type { Order } from '../../utils/orders/order';
import { OrderRow, type OrderActions } from './OrderRow';
import { useMatches } from './useMatches';

interface Props extends OrderActions {
  query: string;
  status: StatusFilter;
  onShowAll(): void;
}

// Keyed by place, so that a search refills the rows on screen instead of mounting new ones.
const byPlace = (_order: Order, index: number): string => String(index);

// At the top, few rows are mounted, since a keystroke refills each. So few would stall a scroll.
const WINDOW_FOR_TYPING = { windowSize: 2, maxToRenderPerBatch: 2 };
const WINDOW_FOR_SCROLLING = { windowSize: 7, maxToRenderPerBatch: 8 };

export const OrderList = memo(function OrderList(props: Props): ReactElement {
  const { query, status, onShowAll, onOpen, show } = props;
  const { t } = useLocale();
  const loading = useAppSelector(selectOrdersLoading);
  const { count, rows } = useMatches(query, status);
  const [scrolled, setScrolled] = useState(false);
  const list = useRef<FlatList<Order>>(null);
  useEffect(
    () => afterPaint(() => list.current?.scrollToOffset({ offset: 0, animated: false })),
    [query, status],
  );
  const renderItem = useCallback<ListRenderItem<Order>>(
    ({ item }) => <OrderRow order={item} onOpen={onOpen} show={show} />,
    [onOpen, show],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderItem}
      keyExtractor={byPlace}
      initialNumToRender={5}
      {...(scrolled ? WINDOW_FOR_SCROLLING : WINDOW_FOR_TYPING)}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.page, styles.list]}
      ListHeaderComponent={
        <Text variant="caption" aria-live="polite" style={styles.count} testID="order-count">
          {loading ? t('launch.loading') : t('orders.found', { count })}
        </Text>
      }
      ListEmptyComponent={
        loading ? null : (
          <EmptyState icon="magnify" title={t('orders.noMatch')} message={t('orders.noMatchHint')}>
            <Button variant="outline" title={t('orders.showAll')} onPress={onShowAll} />
          </EmptyState>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  // A virtual list does not count `gap` when it works out where its rows are.
  list: { gap: 0 },
  count: { paddingBottom: space.sm },
});
