import { memo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { NumberInput } from '../../components/NumberInput';
import { size } from '../../components/theme';
import type { RowField } from '../../utils/measuring/measurement';
import type { Entry } from '../../utils/numbers/entry';

interface Props {
  field: RowField;
  label: string;
  entry: Entry;
  invalid: boolean;
  autoFocus: boolean;
  ref?: RefObject<TextInput | null>;
  /** Where the Enter key leads. The row's last field has none. */
  nextRef?: RefObject<TextInput | null>;
  onEdit(field: RowField, entry: Entry): void;
  onTyping(typing: boolean): void;
  testID: string;
}

export const RowInput = memo(function RowInput(props: Props): ReactElement {
  const { field, nextRef, onEdit, onTyping, ...input } = props;
  return (
    <NumberInput
      {...input}
      onEntry={(entry) => onEdit(field, entry)}
      enterKeyHint={nextRef ? 'next' : 'done'}
      submitBehavior={nextRef ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextRef?.current?.focus()}
      onFocus={() => onTyping(true)}
      onBlur={() => onTyping(false)}
      style={[styles.field, field === 'count' && styles.count]}
    />
  );
});

const styles = StyleSheet.create({
  field: { flex: 4, minWidth: size.touch, paddingHorizontal: 0, textAlign: 'center' },
  count: { flex: 3 },
});
