import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Input } from '../../components/Input';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Select } from '../../components/Select';
import { space } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectOrders } from '../../store/orders/selectors';
import { searchIn, type StatusFilter } from '../../utils/orders/listing';
import { STATUSES, type Order } from '../../utils/orders/order';
import { OrderRow, type OrderActions } from './OrderRow';

const FILTERS: StatusFilter[] = ['all', ...STATUSES];

export const OrderList = memo(function OrderList({ onOpen, show }: OrderActions): ReactElement {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const orders = useAppSelector(selectOrders);
  const search = useMemo(() => searchIn(orders), [orders]);
  const found = useMemo(() => search(query, status), [search, query, status]);

  const renderItem = useCallback<ListRenderItem<Order>>(
    ({ item }) => <OrderRow order={item} onOpen={onOpen} show={show} />,
    [onOpen, show],
  );
  function showAll(): void {
    setQuery('');
    setStatus('all');
  }

  return (
    <>
      <View style={[layout.column, layout.row, styles.filters]}>
        <Input
          label={t('orders.search')}
          placeholder={t('orders.search')}
          value={query}
          onChangeText={setQuery}
          enterKeyHint="search"
          style={layout.fill}
          testID="order-search"
        />
        <Select<StatusFilter>
          label={t('orders.filter')}
          values={FILTERS}
          value={status}
          labelOf={(option) => t(`status.${option}`)}
          onChange={setStatus}
          minWidth={120}
          testID="status-filter"
        />
      </View>
      <FlatList
        data={found}
        renderItem={renderItem}
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.page]}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('orders.noMatch')} message={t('orders.noMatchHint')}>
            <Button variant="outline" title={t('orders.showAll')} onPress={showAll} />
          </EmptyState>
        }
        testID="order-list"
      />
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
