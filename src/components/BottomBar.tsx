import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { FontScaleLimit } from './Text';
import { colors, maxFontScale, space } from './theme';

/** The dark bar that holds a screen's totals and main action. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <View style={styles.bar}>
        <View style={[layout.column, styles.content]}>{children}</View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  content: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
});
