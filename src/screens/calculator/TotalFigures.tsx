import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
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
  testID: string;
}

/** From this many pieces, the four totals need smaller type to share a row. */
const LONG_TOTAL = 100_000;

const Figure = memo(function Figure({ value, caption, small, testID }: FigureProps): ReactElement {
  return (
    <View accessible>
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
      <View style={layout.spread}>
        <Figure
          small={small}
          value={number(pieces)}
          caption={t('noun.pieces', { count: pieces })}
          testID="total-pieces"
        />
        <Figure small={small} value={number(weightKg)} caption="kg" testID="total-kg" />
        {pallets.map(({ size, count }) => (
          <Figure
            key={size}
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
