import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, maxFontScale, radius, size, space } from './theme';

/**
 * Far above every field's own limit, which has its own message. This only keeps a huge paste from
 * growing a stored row past what Android can read back.
 */
const HARD_LENGTH_LIMIT = 1000;

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  invalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoCorrect={false}
      autoComplete="off"
      maxLength={HARD_LENGTH_LIMIT}
      maxFontSizeMultiplier={maxFontScale.compact}
      placeholderTextColor={colors.muted}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, style, focused && styles.focused, invalid && styles.invalid]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.touch,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderWidth: 2, borderColor: colors.text },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
});
