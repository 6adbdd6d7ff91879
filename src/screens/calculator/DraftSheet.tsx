import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../components/LocaleContext';
import { MenuItem } from '../../components/MenuItem';
import { Sheet } from '../../components/Sheet';
import { selectLines } from '../../store/draft/selectors';
import { startNewDraft } from '../../store/draft/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveOrder } from '../../store/orders/saveOrder';
import { selectHasUnsavedWork, selectOpenOrder } from '../../store/orders/selectors';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { ClientLabelForm } from '../orders/ClientLabelForm';
import { UnsavedWorkForm } from '../orders/UnsavedWorkForm';
import type { DraftDialog, ShowDialog } from './dialogs';

const TITLES = {
  menu: 'calculator.menu',
  save: 'orders.saveTitle',
  saveCopy: 'orders.saveCopy',
  newOrder: 'orders.saveFirst',
} as const;

export function DraftSheet({
  dialog: { kind },
  show,
}: {
  dialog: DraftDialog;
  show: ShowDialog;
}): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const isWarehouse = useAppSelector(selectIsWarehouse);
  const order = useAppSelector(selectOpenOrder);
  const unsaved = useAppSelector(selectHasUnsavedWork);
  const hasLines = useAppSelector(selectLines).length > 0;

  const close = (): void => show(null);
  function startNew(): void {
    close();
    dispatch(startNewDraft());
  }

  return (
    <Sheet title={t(TITLES[kind])} onClose={close} holdsText={kind !== 'menu'}>
      {kind === 'menu' && (
        <View>
          {order && hasLines && (
            <MenuItem
              icon="content-copy"
              title={t('orders.saveCopy')}
              onPress={() => show({ kind: 'saveCopy' })}
              testID="save-copy"
            />
          )}
          <MenuItem
            icon="file-plus-outline"
            title={t(isWarehouse ? 'orders.new' : 'calculator.new')}
            onPress={isWarehouse && unsaved ? () => show({ kind: 'newOrder' }) : startNew}
            testID="new-calculation"
          />
        </View>
      )}
      {(kind === 'save' || kind === 'saveCopy') && (
        <ClientLabelForm
          initial={order?.clientLabel ?? ''}
          save={(label) => dispatch(saveOrder(label, { asCopy: kind === 'saveCopy' }))}
          onSaved={close}
        />
      )}
      {kind === 'newOrder' && <UnsavedWorkForm onSettled={startNew} />}
    </Sheet>
  );
}
