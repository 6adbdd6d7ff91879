import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  children: string;
  onDark?: boolean;
  testID?: string;
}

export function ErrorText({ children, onDark, testID }: Props): ReactElement {
  const color = onDark ? 'onDarkAccent' : 'error';
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color={color} size={18} />
      <Text variant="caption" color={color} role="alert" aria-live="polite" testID={testID}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 } });
