import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useLocale } from '../../components/LocaleContext';
import { MenuItem } from '../../components/MenuItem';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSingleFlight } from '../../components/useSingleFlight';
import { useAppDispatch } from '../../store/hooks';
import { amendOrder, deleteOrder } from '../../store/orders/thunks';
import type { Order } from '../../utils/orders/order';
import { ClientLabelForm } from './ClientLabelForm';

export interface OrderDialog {
  kind: 'menu' | 'rename' | 'delete';
  order: Order;
}

interface Props {
  dialog: OrderDialog;
  show(dialog: OrderDialog | null): void;
}

export function OrderSheet({ dialog: { kind, order }, show }: Props): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const close = (): void => show(null);
  const [remove, removing] = useSingleFlight(() => dispatch(deleteOrder(order.id)).then(close));

  return (
    <Sheet
      title={kind === 'menu' ? order.clientLabel : t(`orders.${kind}Title`)}
      onClose={close}
      holdsText={kind === 'rename'}
    >
      {kind === 'menu' && (
        <View>
          <MenuItem
            icon="pencil-outline"
            title={t('orders.rename')}
            onPress={() => show({ kind: 'rename', order })}
            testID="rename-order"
          />
          <MenuItem
            icon="trash-can-outline"
            title={t('orders.delete')}
            onPress={() => show({ kind: 'delete', order })}
            testID="delete-order"
          />
        </View>
      )}
      {kind === 'rename' && (
        <ClientLabelForm
          initial={order.clientLabel}
          save={(clientLabel) => dispatch(amendOrder(order.id, { clientLabel }))}
          onSaved={close}
        />
      )}
      {kind === 'delete' && (
        <>
          <Text>{t('orders.deleteWarning', { name: order.clientLabel })}</Text>
          <Button
            variant="danger"
            title={t('orders.delete')}
            onPress={remove}
            busy={removing}
            testID="confirm"
          />
          {/* Last, where the menu's Delete was, so that a double tap deletes nothing. */}
          <Button variant="outline" title={t('orders.keep')} onPress={close} testID="keep-order" />
        </>
      )}
    </Sheet>
  );
}
