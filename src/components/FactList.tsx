import type { ReactElement } from 'react';
import { View } from 'react-native';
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
            <Text variant={strong ? 'figure' : 'heading'} style={layout.endText}>
              {value}
            </Text>
          </View>
          {detail ? (
            <Text variant="caption" style={layout.endText}>
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
