import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props {
  message: string;
  tone?: 'info' | 'error';
  /** Details, or the next step. */
  children?: ReactNode;
  testID?: string;
}

export function Banner({ message, tone = 'info', children, testID }: Props): ReactElement {
  const isError = tone === 'error';
  return (
    <View style={[styles.banner, isError && styles.error]} testID={testID}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        color={isError ? 'error' : 'actionText'}
        size={20}
      />
      <View style={styles.body}>
        <Text role={isError ? 'alert' : undefined} aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.actionText,
    backgroundColor: colors.actionTint,
  },
  error: { borderColor: colors.error, backgroundColor: colors.errorTint },
  body: { flex: 1, alignItems: 'flex-start', gap: space.sm },
  message: { fontSize: 14, lineHeight: 20 },
});
