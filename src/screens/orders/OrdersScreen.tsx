import { TabActions } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLocale } from '../../components/LocaleContext';
import { ReadingPage } from '../../components/ReadingPage';
import { Sheet } from '../../components/Sheet';
import { space } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOrderCount } from '../../store/orders/selectors';
import { openOrder } from '../../store/orders/thunks';
import { useAppNavigation } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { OrderSearch } from './OrderSearch';
import { OrderSheet, type OrderDialog } from './OrderSheet';
import { UnsavedWorkForm } from './UnsavedWorkForm';

export function OrdersScreen(): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasOrders = useAppSelector((state) => selectOrderCount(state) > 0);
  const [dialog, show] = useState<OrderDialog | null>(null);
  const [waiting, setWaiting] = useState<{ id: string | null } | null>(null);

  const open = useCallback(
    (id: string | null, discardUnsaved = false) => {
      const opened = dispatch(openOrder(id, { discardUnsaved }));
      setWaiting(opened ? null : { id });
      if (opened) navigation.dispatch(TabActions.jumpTo('Calculator'));
    },
    [dispatch, navigation],
  );

  const newOrder = (
    <Button
      variant={hasOrders ? 'link' : 'primary'}
      icon="plus"
      title={t('orders.new')}
      onPress={() => open(null)}
      testID="new-order"
    />
  );
  return (
    <Screen
      title={t('orders.title')}
      actions={hasOrders && <View style={styles.action}>{newOrder}</View>}
    >
      {hasOrders ? (
        <OrderSearch onOpen={open} show={show} />
      ) : (
        <ReadingPage>
          <EmptyState
            icon="clipboard-text-outline"
            title={t('orders.empty')}
            message={t('orders.emptyHint')}
          >
            {newOrder}
          </EmptyState>
        </ReadingPage>
      )}
      {dialog && <OrderSheet dialog={dialog} show={show} />}
      {waiting && (
        <Sheet title={t('orders.saveFirst')} onClose={() => setWaiting(null)} holdsText>
          <UnsavedWorkForm onSettled={() => open(waiting.id, true)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexShrink: 1, paddingRight: space.sm } });
