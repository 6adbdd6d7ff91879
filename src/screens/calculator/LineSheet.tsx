import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../components/LocaleContext';
import { MenuItem } from '../../components/MenuItem';
import { Sheet } from '../../components/Sheet';
import { TextPrompt } from '../../components/TextPrompt';
import { selectEditableLine } from '../../store/draft/selectors';
import { duplicateLine } from '../../store/draft/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { LineEdit } from '../../utils/calculation/editLine';
import { MAX_NOTE_LENGTH } from '../../utils/calculation/line';
import type { LineDialog, ShowDialog } from './dialogs';
import { useEditLine } from './line/useEditLine';
import { OverrideForm } from './OverrideForm';
import { WasteForm } from './WasteForm';

export function LineSheet({
  dialog,
  show,
}: {
  dialog: LineDialog;
  show: ShowDialog;
}): ReactElement | null {
  const { kind, lineId } = dialog;
  const { t, language } = useLocale();
  const dispatch = useAppDispatch();
  const edit = useEditLine(lineId);
  const worked = useAppSelector((state) => selectEditableLine(state, lineId));
  if (!worked) return null;

  const { line, product } = worked;
  const close = (): void => show(null);
  function apply(change: LineEdit): null {
    edit(change);
    close();
    return null;
  }
  function duplicate(): void {
    close();
    dispatch(duplicateLine(lineId));
  }

  return (
    <Sheet
      title={kind === 'waste' ? t('waste.title') : product.name[language]}
      onClose={close}
      holdsText={kind === 'note' || kind === 'override'}
    >
      {kind === 'lineMenu' && (
        <View>
          <MenuItem
            icon="note-edit-outline"
            title={t(line.note ? 'line.editNote' : 'line.addNote')}
            onPress={() => show({ kind: 'note', lineId })}
            testID="edit-note"
          />
          <MenuItem
            icon="content-copy"
            title={t('line.duplicate')}
            onPress={duplicate}
            testID="duplicate-line"
          />
        </View>
      )}
      {kind === 'note' && (
        <TextPrompt
          label={t('line.note')}
          placeholder={t('line.noteExample')}
          initial={line.note}
          maxLength={MAX_NOTE_LENGTH}
          onSubmit={(note) => apply({ kind: 'note', note })}
          testID="note"
        />
      )}
      {kind === 'waste' && (
        <WasteForm
          percent={line.wastePercent}
          onPick={(wastePercent) => apply({ kind: 'waste', wastePercent })}
        />
      )}
      {kind === 'override' && (
        <OverrideForm worked={worked} onSubmit={(price) => apply({ kind: 'override', price })} />
      )}
    </Sheet>
  );
}
