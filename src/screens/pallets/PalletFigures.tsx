import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingView } from '../../components/DrawingView';
import { layout, useIsNarrow } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import type { PalletGroup } from '../../utils/calculation/linePallets';
import { drawPallet } from '../../utils/drawing/drawPallet';
import { loadAlternative, loadText } from '../../utils/locale/phrases';

/** Two of these fit side by side on the narrowest phone. */
const FIGURE_WIDTH = 126;

/** A line's full pallet and its part pallet, side by side, on one ground and at one scale. */
export function PalletFigures({ groups }: { groups: PalletGroup[] }): ReactElement {
  const locale = useLocale();
  const narrow = useIsNarrow();
  const figures = groups.map((group) => ({ ...group, drawing: drawPallet(group.load) }));
  const scale = FIGURE_WIDTH / Math.max(...figures.map(({ drawing }) => drawing.width));
  const height = scale * Math.max(...figures.map(({ drawing }) => drawing.height));
  return (
    <View style={styles.figures}>
      {figures.map(({ count, load, drawing }) => (
        <View key={load.blocks.length} style={styles.figure}>
          <DrawingView
            drawing={drawing}
            width={drawing.width * scale}
            height={height}
            label={loadAlternative(locale, load)}
          />
          <Text variant="label" style={styles.count}>
            {locale.t('pallets.group', { pallets: count, count: load.blocks.length })}
          </Text>
          <Text variant="caption" style={layout.centredText}>
            {narrow ? loadText(locale, load).replace(' · ', '\n') : loadText(locale, load)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, alignItems: 'center' },
  count: { marginTop: space.xs, textAlign: 'center' },
});
