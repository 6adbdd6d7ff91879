import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input } from '../../components/Input';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { space } from '../../components/theme';
import type { StatusFilter } from '../../utils/orders/listing';
import { OrderList } from './list/OrderList';
import type { OrderActions } from './list/OrderRow';
import { StatusFilterSelect } from './StatusSelects';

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
        <StatusFilterSelect value={status} onChange={setStatus} />
      </View>
      <OrderList query={query} status={status} onShowAll={showAll} {...actions} />
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
