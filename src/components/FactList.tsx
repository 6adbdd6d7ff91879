import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact } from '../utils/quote/wording';
import { layout } from './layout';
import { Text } from './Text';

/** Labels on the left, and their figures on the right. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <View style={layout.stack}>
      {facts.map(({ label, value, detail, strong }) => (
        <View key={label}>
          <View style={layout.spread}>
            <Text color={strong ? 'text' : 'muted'}>{label}</Text>
            <Text variant={strong ? 'figure' : 'heading'} style={styles.value}>
              {value}
            </Text>
          </View>
          {detail ? (
            <Text variant="caption" style={styles.value}>
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, textAlign: 'right' } });
