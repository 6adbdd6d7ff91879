import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../components/LocaleContext';
import { DOUBLE_TAP_MS, useSingleFlight } from '../../components/useSingleFlight';
import { useAppDispatch } from '../../store/hooks';
import { callSales } from '../../store/quote/thunks';

export function CallSalesButton(
  props: Pick<ComponentProps<typeof Button>, 'variant' | 'grow'>,
): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const [call] = useSingleFlight(() => void dispatch(callSales()), DOUBLE_TAP_MS);
  return (
    <Button
      {...props}
      icon="phone-outline"
      title={t('summary.call')}
      onPress={call}
      testID="call"
    />
  );
}
