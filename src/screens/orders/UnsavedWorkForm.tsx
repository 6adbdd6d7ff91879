import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { selectLines } from '../../store/draft/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveOrder } from '../../store/orders/saveOrder';
import { selectOpenOrder } from '../../store/orders/selectors';
import { ClientLabelForm } from './ClientLabelForm';

/** Stands between unsaved work and whatever would replace it. */
export function UnsavedWorkForm({ onSettled }: { onSettled(): void }): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const order = useAppSelector(selectOpenOrder);
  const hasLines = useAppSelector(selectLines).length > 0;
  return (
    <>
      <Text color="muted">{t(hasLines ? 'orders.unsavedWork' : 'orders.emptied')}</Text>
      {hasLines && (
        <ClientLabelForm
          initial={order?.clientLabel ?? ''}
          autoFocus={false}
          save={(label) => dispatch(saveOrder(label))}
          onSaved={onSettled}
        />
      )}
      <Button variant="outline" title={t('common.discard')} onPress={onSettled} testID="discard" />
    </>
  );
}
