import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, size, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'testID' | 'role' | 'aria-checked'> {
  title: string;
  onPress(): void;
  icon?: IconName;
  active?: boolean;
}

export function Chip({ title, icon, active, ...props }: Props): ReactElement {
  const ink = active ? 'actionText' : 'text';
  return (
    <Touchable label={title} style={[styles.chip, active && styles.active]} {...props}>
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Text variant={active ? 'label' : 'body'} color={ink} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    minWidth: size.stepper,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.actionText, backgroundColor: colors.actionTint },
  title: { fontSize: 14 },
});
