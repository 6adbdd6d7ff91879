import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Decimal } from '../utils/numbers/decimal';
import {
  checkEntry,
  EMPTY_ENTRY,
  problemOf,
  valueOf,
  type Entry,
  type NumberRule,
} from '../utils/numbers/entry';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { layout } from './layout';
import { useLocale } from './LocaleContext';
import { NumberInput } from './NumberInput';
import { NumberProblemText } from './NumberProblemText';
import { Text } from './Text';

interface Props {
  label: string;
  initial: Decimal | null;
  rule: NumberRule;
  /** A further check: gives the reason why a value is refused, or null. */
  objectTo?(value: Decimal): string | null;
  onSubmit(value: Decimal): void;
  autoFocus?: boolean;
  testID: string;
}

/** A number field with its own button. Nothing is applied until the number is valid and confirmed. */
export function NumberPrompt({ initial, rule, objectTo, onSubmit, ...field }: Props): ReactElement {
  const { t } = useLocale();
  const [entry, setEntry] = useState<Entry>(initial ?? EMPTY_ENTRY);
  const [tried, setTried] = useState(false);

  const checked = checkEntry(entry, rule);
  const value = valueOf(checked);
  const problem = tried || checked.kind !== 'empty' ? problemOf(checked) : null;
  const objection = (value !== null && objectTo?.(value)) || null;

  function submit(): void {
    setTried(true);
    if (value !== null && !objection) onSubmit(value);
  }

  return (
    <View style={layout.stack}>
      <Text variant="caption">{field.label}</Text>
      <View style={layout.row}>
        <NumberInput
          {...field}
          entry={entry}
          onEntry={setEntry}
          onSubmitEditing={submit}
          invalid={Boolean(problem ?? objection)}
          style={layout.fill}
        />
        <View style={layout.fill}>
          <Button title={t('common.apply')} onPress={submit} testID="confirm" />
        </View>
      </View>
      {problem && <NumberProblemText problem={problem} onEntry={setEntry} testID="field-error" />}
      {objection !== null && <ErrorText testID="field-error">{objection}</ErrorText>}
    </View>
  );
}
