import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useLocale } from '../../../components/LocaleContext';
import { removeLine } from '../../../store/draft/thunks';
import { useAppDispatch } from '../../../store/hooks';

export function RemoveLineButton({ id, name }: { id: string; name: string }): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('line.remove', { name })}
      onPress={() => dispatch(removeLine(id))}
      testID="remove-line"
    />
  );
}
