import { createContext, useContext, type ReactElement } from 'react';
import { ErrorText } from '../../../components/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import type { Status } from '../../../utils/orders/order';
import type { OrderWording } from '../../../utils/orders/wording';
import { StatusMenu } from '../StatusSelects';

export const BLANK: OrderWording = {
  clientLabel: '',
  status: 'draft',
  total: '',
  isPriced: true,
  details: '',
  leftOut: null,
  menuLabel: '',
};

export const RowWording = createContext(BLANK);

export function LabelAndTotal(): ReactElement {
  const { clientLabel, total, isPriced } = useContext(RowWording);
  return (
    <>
      <Text variant="heading" numberOfLines={2}>
        {clientLabel}
      </Text>
      <Text variant="heading" color={isPriced ? 'text' : 'actionText'} style={layout.endText}>
        {total}
      </Text>
    </>
  );
}

export function Details(): ReactElement {
  const { details, leftOut } = useContext(RowWording);
  return (
    <>
      <Text variant="caption">{details}</Text>
      {leftOut !== null && <ErrorText>{leftOut}</ErrorText>}
    </>
  );
}

interface ControlsProps {
  onStatus(next: Status): void;
  onMenu(): void;
}

export function Controls({ onStatus, onMenu }: ControlsProps): ReactElement {
  const { status, menuLabel } = useContext(RowWording);
  return (
    <>
      <StatusMenu value={status} onChange={onStatus} />
      <IconButton icon="dots-vertical" label={menuLabel} onPress={onMenu} testID="order-menu" />
    </>
  );
}
