import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { size, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  /** A setting's current value. The row then ends in an arrow. */
  value?: string;
  onPress(): void;
  testID: string;
}

export function MenuItem({ icon, title, value, ...props }: Props): ReactElement {
  return (
    <Touchable label={value ? `${title}: ${value}` : title} style={styles.item} {...props}>
      <Icon name={icon} />
      <Text style={styles.title}>{title}</Text>
      {value ? (
        <Text variant="label" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {value !== undefined && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexGrow: 1 },
  value: { marginRight: -space.sm },
});
