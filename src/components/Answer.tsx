import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  figure: string;
  /** The words after the figure, in its plural form. */
  noun: string;
  testID: string;
}

/** The figure that a user came for: the largest thing in view. */
export function Answer({ figure, noun, testID }: Props): ReactElement {
  return (
    <View accessible style={styles.answer}>
      <Text variant="answer" testID={testID}>
        {figure}
      </Text>
      <Text>{` ${noun}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', flexShrink: 1 },
});
