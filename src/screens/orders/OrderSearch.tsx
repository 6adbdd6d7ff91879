import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input } from '../../components/Input';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Select } from '../../components/Select';
import { space } from '../../components/theme';
import type { StatusFilter } from '../../utils/orders/listing';
import { STATUSES } from '../../utils/orders/order';
import { OrderList } from './OrderList';
import type { OrderActions } from './OrderRow';

const FILTERS: StatusFilter[] = ['all', ...STATUSES];

export const OrderSearch = memo(function OrderSearch(actions: OrderActions): ReactElement {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const showAll = useCallback(() => {
    setQuery('');
    setStatus('all');
  }, []);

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
      <OrderList query={useDeferredValue(query)} status={status} onShowAll={showAll} {...actions} />
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
