import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectOrders } from '../../store/orders/selectors';
import { searchIn, type StatusFilter } from '../../utils/orders/listing';
import type { Order } from '../../utils/orders/order';
import { OrderRow, type OrderActions } from './OrderRow';

interface Props extends OrderActions {
  query: string;
  status: StatusFilter;
  onShowAll(): void;
}

// Keyed by place, so that a search refills the rows on screen instead of mounting new ones.
const byPlace = (_order: Order, index: number): string => String(index);

export const OrderList = memo(function OrderList(props: Props): ReactElement {
  const { query, status, onShowAll, onOpen, show } = props;
  const { t } = useLocale();
  const orders = useAppSelector(selectOrders);
  const search = useMemo(() => searchIn(orders), [orders]);
  const found = search(query, status);
  const renderItem = useCallback<ListRenderItem<Order>>(
    ({ item }) => <OrderRow order={item} onOpen={onOpen} show={show} />,
    [onOpen, show],
  );

  return (
    <FlatList
      data={found}
      renderItem={renderItem}
      keyExtractor={byPlace}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.page, styles.list]}
      ListHeaderComponent={
        <Text variant="caption" aria-live="polite" style={styles.count} testID="order-count">
          {t('orders.found', { count: found.length })}
        </Text>
      }
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('orders.noMatch')} message={t('orders.noMatchHint')}>
          <Button variant="outline" title={t('orders.showAll')} onPress={onShowAll} />
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({
  // A virtual list does not count `gap` when it works out where its rows are.
  list: { gap: 0 },
  count: { paddingBottom: space.sm },
});
