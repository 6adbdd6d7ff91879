import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '../utils/numbers/entry';
import { MAX_NUMBER_LENGTH } from '../utils/numbers/readNumber';
import { Input, type InputProps } from './Input';
import { useLocale } from './LocaleContext';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChangeText'> {
  entry: Entry;
  onEntry(entry: Entry): void;
}

/** Keeps the text exactly as typed: rewriting it flickers, and stripping a mark changes the value. */
export function NumberInput({ entry, onEntry, style, ...props }: NumberInputProps): ReactElement {
  const locale = useLocale();
  return (
    <Input
      value={locale.entry(entry)}
      onChangeText={(typed) => onEntry({ typed })}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={MAX_NUMBER_LENGTH * 4}
      style={[styles.number, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ number: { fontVariant: ['tabular-nums'] } });
