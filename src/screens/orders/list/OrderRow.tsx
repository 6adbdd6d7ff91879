import {
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyles } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { SwipeToDelete, type SwipePhase } from '../../../components/SwipeToDelete';
import { space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { useAppDispatch } from '../../../store/hooks';
import { setStatus } from '../../../store/orders/thunks';
import type { Order, Status } from '../../../utils/orders/order';
import type { OrderDialog } from '../OrderSheet';
import { BLANK, Controls, Details, LabelAndTotal, RowWording } from './RowContents';
import { wordingOf } from './wordings';

export interface OrderActions {
  onOpen(id: string): void;
  show(dialog: OrderDialog): void;
}

interface FrameProps extends OrderActions {
  shown: RefObject<Order | undefined>;
  painted: boolean;
}

/** What is the same for every order. It does not render again when a search refills the row. */
const Frame = memo(function Frame({ shown, painted, onOpen, show }: FrameProps): ReactElement {
  const dispatch = useAppDispatch();
  // Letting go of a swipe also counts as a press, which must not open the order.
  const [swiping, setSwiping] = useState(false);
  const ask = useCallback(
    (kind: OrderDialog['kind']) => shown.current && show({ kind, order: shown.current }),
    [show, shown],
  );
  const onPhase = useCallback(
    (phase: SwipePhase) =>
      phase === 'swipedAway' ? ask('delete') : setSwiping(phase === 'started'),
    [ask],
  );
  const changeStatus = useCallback(
    (next: Status) =>
      shown.current && dispatch(setStatus(shown.current.id, next, shown.current.status)),
    [dispatch, shown],
  );

  return (
    <SwipeToDelete
      enabled={painted}
      swiping={swiping}
      onPhase={onPhase}
      style={[cardStyles.card, styles.card]}
    >
      <Touchable
        label={null}
        onPress={() => !swiping && shown.current && onOpen(shown.current.id)}
        style={styles.main}
        testID="open"
      >
        <View style={layout.spread}>
          <LabelAndTotal />
        </View>
        <Details />
      </Touchable>
      <View style={styles.controls}>
        <Controls onStatus={changeStatus} onMenu={() => ask('menu')} />
      </View>
    </SwipeToDelete>
  );
});

/** Without an order, the row is hidden and empty. */
export const OrderRow = memo(function OrderRow({
  order,
  ...actions
}: OrderActions & { order: Order | undefined }): ReactElement {
  const locale = useLocale();
  const painted = useAfterPaint(order !== undefined);
  const shown = useRef(order);
  useLayoutEffect(() => {
    shown.current = order;
  });
  return (
    <RowWording value={order ? wordingOf(order, locale) : BLANK}>
      <View style={order ? styles.row : styles.vacant} testID={order && 'order'}>
        <Frame shown={shown} painted={painted} {...actions} />
      </View>
    </RowWording>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: space.md },
  vacant: { display: 'none' },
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
