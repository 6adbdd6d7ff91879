import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  figure: string;
  /** The words after the figure, in its plural form. */
  noun: string;
  /** Stands at the end of the row. */
  children?: ReactNode;
  testID: string;
}

/** The figure that a user came for: the largest thing in view. */
export function Answer({ figure, noun, children, testID }: Props): ReactElement {
  return (
    <View accessible style={styles.answer}>
      <Text variant="answer" testID={testID}>
        {figure}
      </Text>
      <Text style={styles.noun}>{` ${noun} `}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  noun: { flexGrow: 1 },
});
