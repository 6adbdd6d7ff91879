import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Null where the text inside says it all. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
