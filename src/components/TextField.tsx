import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { space } from './theme';

/** A text input with its label above and its error below. */
export function TextField({
  error,
  ...props
}: InputProps & { error?: string | null }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption">{props.label}</Text>
      <Input invalid={Boolean(error)} {...props} />
      {error ? <ErrorText testID="field-error">{error}</ErrorText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
