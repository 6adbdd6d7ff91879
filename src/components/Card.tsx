import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Heading } from './Heading';
import { layout } from './layout';
import { colors, radius, space } from './theme';

export function Card({
  title,
  style,
  children,
  ...props
}: ViewProps & { title?: string }): ReactElement {
  return (
    <View style={[cardStyles.card, layout.listItem, style]} {...props}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  /** A grey panel inside a card. */
  well: { padding: 10, borderRadius: radius.control, backgroundColor: colors.page },
});
