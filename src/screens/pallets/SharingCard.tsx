import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DrawingView } from '../../components/DrawingView';
import { Heading } from '../../components/Heading';
import { useIsNarrow } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { palletSizeLabel } from '../../utils/catalog/pallet';
import { dotted, loadAlternative, loadText } from '../../utils/locale/phrases';
import type { SharedPallet, SharingPlan } from '../../utils/pallets/sharing';
import { showSharedPallet } from '../../utils/quote/sharedPallet';

const DRAWING_WIDTH = 118;

const SharedPalletRow = memo(function SharedPalletRow({
  pallet,
}: {
  pallet: SharedPallet;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const narrow = useIsNarrow();
  const { load, count } = pallet;
  const { title, drawing, steps } = showSharedPallet(pallet, locale);
  return (
    <View style={[styles.pallet, !narrow && styles.sideBySide]} testID="shared-pallet">
      <DrawingView
        drawing={drawing}
        width={DRAWING_WIDTH}
        height={(DRAWING_WIDTH * drawing.height) / drawing.width}
        label={loadAlternative(locale, load)}
      />
      <View style={[styles.legend, narrow ? styles.legendBelow : styles.legendBeside]}>
        <Text variant="label">{dotted(title, palletSizeLabel(load.size))}</Text>
        <Text variant="caption">
          {t('pallets.group', { pallets: count, count: load.blocks.length })}
        </Text>
        <Text variant="caption">{loadText(locale, load)}</Text>
        {steps.length > 0 && (
          <Text variant="caption" style={styles.order}>
            {t('pallets.loadingOrder')}
          </Text>
        )}
        {steps.map(({ swatch, text }) => (
          <View key={text} style={styles.step}>
            <View style={[styles.swatch, { backgroundColor: swatch }]} />
            <Text variant="caption" color="text">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
});

/** `limit` is how many of the plan's pallets to draw so far. */
export function SharingCard({ plan, limit }: { plan: SharingPlan; limit: number }): ReactElement {
  const { t } = useLocale();
  const { saved, partPallets, shared } = plan;
  return (
    <Card testID="sharing">
      <View>
        <Heading>{t('pallets.save', { count: saved })}</Heading>
        <Text variant="caption">
          {t('pallets.fitOn', { count: partPallets, pallets: partPallets - saved })}
        </Text>
      </View>
      {shared.slice(0, limit).map((pallet, index) => (
        <SharedPalletRow key={index} pallet={pallet} />
      ))}
      <Text variant="caption">{t('pallets.sharingNote')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pallet: {
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  sideBySide: { flexDirection: 'row' },
  legend: { gap: 2 },
  legendBeside: { flex: 1 },
  legendBelow: { alignSelf: 'stretch' },
  order: { marginTop: space.xs },
  step: { flexDirection: 'row', gap: 6 },
  swatch: {
    width: 12,
    height: 12,
    marginTop: 3,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.muted,
  },
});
