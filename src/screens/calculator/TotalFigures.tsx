import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { layout, useIsNarrow } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { selectBill, selectTotals } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { palletSizeLabel } from '../../utils/catalog/pallet';
import { totalText } from '../../utils/quote/wording';

interface FigureProps {
  value: string;
  caption: string;
  small: boolean;
  style: ViewStyle;
  testID: string;
}

/** From this many pieces, the four totals need smaller type to share a row. */
const LONG_TOTAL = 100_000;

const Figure = memo(function Figure({
  value,
  caption,
  small,
  style,
  testID,
}: FigureProps): ReactElement {
  return (
    <View accessible style={style}>
      <Text variant={small ? 'heading' : 'figure'} color="onDark" testID={testID}>
        {value}
      </Text>
      <Text variant="caption" color="onDarkMuted">
        {caption}
      </Text>
    </View>
  );
});

export function TotalFigures(): ReactElement {
  const { t, number } = useLocale();
  const { pieces, weightKg, pallets, linesLeftOut } = useAppSelector(selectTotals);
  const small = useIsNarrow() || pieces >= LONG_TOTAL;
  return (
    <>
      <View style={styles.figures}>
        <Figure
          small={small}
          value={number(pieces)}
          caption={t('noun.pieces', { count: pieces })}
          style={styles.pieces}
          testID="total-pieces"
        />
        <Figure
          small={small}
          value={number(weightKg)}
          caption="kg"
          style={styles.weight}
          testID="total-kg"
        />
        {pallets.length === 0 && <View style={styles.onlyPallets} />}
        {pallets.map(({ size, count }) => (
          <Figure
            key={size}
            style={pallets.length > 1 ? styles.pallets : styles.onlyPallets}
            small={small}
            value={number(count)}
            caption={
              pallets.length > 1
                ? palletSizeLabel(size)
                : t('noun.palletsOfSize', { count, size: palletSizeLabel(size) })
            }
            testID={`total-${size}`}
          />
        ))}
      </View>
      {linesLeftOut > 0 && (
        <ErrorText onDark testID="left-out">
          {t('calculator.leftOut', { count: linesLeftOut })}
        </ErrorText>
      )}
    </>
  );
}

export function GrandTotal(): ReactElement {
  const locale = useLocale();
  const bill = useAppSelector(selectBill);
  return (
    <View style={layout.spread}>
      <Text variant="caption" color="onDarkMuted">
        {locale.t('quote.total')}
      </Text>
      <Text variant="figure" color={bill ? 'onDark' : 'onDarkAccent'} testID="grand-total">
        {totalText(locale, bill)}
      </Text>
    </View>
  );
}

// Columns wide enough for any usual total, so that the figures stand still while typing.
const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  pieces: { minWidth: '22%' },
  weight: { minWidth: '31%' },
  pallets: { minWidth: '15%' },
  onlyPallets: { minWidth: '38%', alignItems: 'flex-end' },
});
