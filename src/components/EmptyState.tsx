import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { colors, space } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} color="actionText" size={40} />
      </View>
      <Text variant="figure" role="heading" aria-level={2} style={layout.centredText}>
        {title}
      </Text>
      <Text color="muted" style={layout.centredText}>
        {message}
      </Text>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  badge: { padding: 20, borderRadius: 40, marginBottom: space.sm, backgroundColor: colors.card },
  action: { width: '100%', maxWidth: 260, marginTop: space.md },
});
