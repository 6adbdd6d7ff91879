import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, size, space, type ColorName } from './theme';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onDark',
  danger: 'onDark',
  outline: 'text',
  onDark: 'onDark',
  link: 'actionText',
  linkOnDark: 'onDarkAccent',
} as const satisfies Record<string, ColorName>;

interface Props {
  title: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** For a screen reader, where the title alone is too short. */
  label?: string;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button(props: Props): ReactElement {
  const { title, variant = 'primary', icon, label = title, grow, busy, onPress, ...rest } = props;
  const ink = INKS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      style={[styles.button, styles[variant], grow && styles.grow]}
      onPress={() => onPress()}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant="label" color={ink} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const outlined = { borderWidth: 1, borderColor: colors.border };
const bare = { paddingHorizontal: space.xs, gap: 2 };

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  title: { fontSize: 15, textAlign: 'center' },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.error },
  outline: outlined,
  onDark: outlined,
  link: bare,
  linkOnDark: bare,
});
