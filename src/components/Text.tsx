import { createContext, memo, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import mapValues from 'lodash/mapValues';
import { colors, maxFontScale, typeScale, type ColorName } from './theme';

/** How far the system's text size may enlarge the text inside. */
export const FontScaleLimit = createContext<number>(maxFontScale.content);

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  style,
  ...props
}: Props): ReactElement {
  const ink = inks[color ?? (variant === 'caption' ? 'muted' : 'text')];
  // Inter's tabular forms also widen the hyphen, so they are for text with digits only.
  const hasDigits = typeof props.children === 'string' && /\d/.test(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(FontScaleLimit)}
      style={[styles.text, variants[variant], ink, hasDigits && styles.tabular, style]}
      {...props}
    />
  );
});

const variants = StyleSheet.create(typeScale);
const inks = StyleSheet.create(mapValues(colors, (color) => ({ color })));
const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
