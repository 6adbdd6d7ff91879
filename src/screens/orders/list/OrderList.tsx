import { memo, useEffect, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { afterPaint, useAfterPaint } from '../../../components/useAfterPaint';
import { useAppSelector } from '../../../store/hooks';
import { selectOrders } from '../../../store/orders/selectors';
import type { StatusFilter } from '../../../utils/orders/listing';
import { Places, type ListActions } from './Places';
import { FIRST_ROWS, MatchesContext, useMatches } from './useMatches';
import { useWordingsAhead } from './wordings';

interface Props extends ListActions {
  query: string;
  status: StatusFilter;
}

export const OrderList = memo(function OrderList(props: Props): ReactElement {
  const { query, status, ...actions } = props;
  const orders = useAppSelector(selectOrders);
  useWordingsAhead(orders);
  const matches = useMatches(orders, query, status);
  // The first places stay when a search empties them, since mounting a row costs several refills.
  const places = useAfterPaint(Math.max(matches.count, FIRST_ROWS));

  const list = useRef<FlatList<number>>(null);
  useEffect(
    () => afterPaint(() => list.current?.scrollToOffset({ offset: 0, animated: false })),
    [query, status],
  );

  return (
    <MatchesContext value={matches}>
      <Places ref={list} count={Math.min(places, orders.length)} {...actions} />
    </MatchesContext>
  );
});
