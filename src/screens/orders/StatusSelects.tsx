import { memo, type ReactElement } from 'react';
import { useLocale } from '../../components/LocaleContext';
import { Select } from '../../components/Select';
import type { StatusFilter } from '../../utils/orders/listing';
import { NEXT_STATUSES, STATUSES, type Status } from '../../utils/orders/order';

const FILTERS: StatusFilter[] = ['all', ...STATUSES];

interface Choice<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface Props<Value> extends Choice<Value> {
  label: 'orders.status' | 'orders.filter';
  values: readonly Value[];
  testID: string;
}

function StatusSelect<Value extends StatusFilter>({ label, ...props }: Props<Value>): ReactElement {
  const { t } = useLocale();
  const labelOf = (status: StatusFilter): string => t(`status.${status}`);
  return <Select {...props} label={t(label)} labelOf={labelOf} minWidth={120} />;
}

/** Offers the statuses that an order can go to next. */
export const StatusMenu = memo(function StatusMenu(props: Choice<Status>): ReactElement {
  return (
    <StatusSelect
      {...props}
      label="orders.status"
      values={NEXT_STATUSES[props.value]}
      testID="order-status"
    />
  );
});

export const StatusFilterSelect = memo(function StatusFilterSelect(
  props: Choice<StatusFilter>,
): ReactElement {
  return <StatusSelect {...props} label="orders.filter" values={FILTERS} testID="status-filter" />;
});
