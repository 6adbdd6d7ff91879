import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { colors, type ColorName } from './theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'muted', size = 24 }: Props): ReactElement {
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
});
