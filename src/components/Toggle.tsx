import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { size } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  value: boolean;
  onChange(value: boolean): void;
  testID: string;
}

/** A switch whose whole row is the target. The platform's own is too small for a gloved thumb. */
export function Toggle({ title, value, onChange, testID }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={title}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
      testID={testID}
    >
      <Text style={styles.title}>{title}</Text>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off'}
        color={value ? 'action' : 'border'}
        size={size.touch}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch },
  title: { flex: 1, fontSize: 14 },
});
