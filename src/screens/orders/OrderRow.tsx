import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { SwipeToDelete, type SwipePhase } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../store/hooks';
import { summaryOf } from '../../store/orders/selectors';
import { setStatus } from '../../store/orders/thunks';
import { dotted } from '../../utils/locale/phrases';
import type { Order, Status } from '../../utils/orders/order';
import { totalText } from '../../utils/quote/wording';
import type { OrderDialog } from './OrderSheet';
import { StatusMenu } from './StatusSelects';

export interface OrderActions {
  onOpen(id: string): void;
  show(dialog: OrderDialog): void;
}

export const OrderRow = memo(function OrderRow({
  order,
  onOpen,
  show,
}: OrderActions & { order: Order }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  // Letting go of a swipe also counts as a press, which must not open the order.
  const [swiping, setSwiping] = useState(false);
  // The handlers stay the same when a search refills the row, so only its texts render again.
  const latest = useRef(order);
  useLayoutEffect(() => {
    latest.current = order;
  });
  const onPhase = useCallback(
    (phase: SwipePhase) =>
      phase === 'swipedAway'
        ? show({ kind: 'delete', order: latest.current })
        : setSwiping(phase === 'started'),
    [show],
  );
  const changeStatus = useCallback(
    (next: Status) => dispatch(setStatus(latest.current.id, next, latest.current.status)),
    [dispatch],
  );
  const { id, clientLabel, status } = order;
  const { totals, bill } = summaryOf(order);

  return (
    <SwipeToDelete swiping={swiping} onPhase={onPhase}>
      <Card style={styles.card} testID="order">
        <Touchable
          label={null}
          onPress={() => swiping || onOpen(id)}
          style={styles.main}
          testID="open"
        >
          <View style={layout.spread}>
            <Text variant="heading" numberOfLines={2}>
              {clientLabel}
            </Text>
            <Text variant="heading" color={bill ? 'text' : 'actionText'} style={layout.endText}>
              {totalText(locale, bill)}
            </Text>
          </View>
          <Text variant="caption">
            {dotted(locale.date(order.createdAt), t('count.pieces', { count: totals.pieces }))}
          </Text>
          {totals.linesLeftOut > 0 && (
            <ErrorText>{t('calculator.leftOut', { count: totals.linesLeftOut })}</ErrorText>
          )}
        </Touchable>
        <View style={styles.controls}>
          <StatusMenu value={status} onChange={changeStatus} />
          <IconButton
            icon="dots-vertical"
            label={t('line.menu', { name: clientLabel })}
            onPress={() => show({ kind: 'menu', order })}
            testID="order-menu"
          />
        </View>
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  main: { gap: 2, padding: space.md, paddingBottom: space.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    paddingBottom: space.sm,
  },
});
