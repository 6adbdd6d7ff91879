import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, cardStyles } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DrawingView } from '../../components/DrawingView';
import { Heading } from '../../components/Heading';
import { layout, useIsNarrow } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { changeLine } from '../../store/draft/changeLine';
import { selectPalletSpecs } from '../../store/draft/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { palletsOfLine } from '../../utils/calculation/linePallets';
import { wholePalletCounts } from '../../utils/calculation/offers';
import type { CountedLine } from '../../utils/calculation/workedLine';
import { palletSizeLabel } from '../../utils/catalog/pallet';
import { packingOf } from '../../utils/catalog/product';
import { drawLayer } from '../../utils/drawing/drawLayer';
import { dotted, packingText } from '../../utils/locale/phrases';
import { PalletFigures } from './PalletFigures';

const LAYER_WIDTH = 116;

export const LinePalletsCard = memo(function LinePalletsCard({
  worked,
}: {
  worked: CountedLine;
}): ReactElement {
  const locale = useLocale();
  const { t, language } = locale;
  const dispatch = useAppDispatch();
  const narrow = useIsNarrow();
  const specs = useAppSelector(selectPalletSpecs);
  const { line, product, figures } = worked;
  const packing = packingOf(product, line.palletSize);
  const layer = drawLayer(product, line.palletSize);
  const { filled, dropped } = wholePalletCounts(worked);
  const setPieces = (pieces: number) => () =>
    dispatch(changeLine(line.id, { kind: 'exactPieces', pieces }));

  return (
    <Card testID="line-pallets">
      <View>
        <Heading>{product.name[language]}</Heading>
        <Text variant="caption">
          {dotted(
            t('count.pieces', { count: figures.pieces }),
            palletSizeLabel(line.palletSize),
            line.note,
          )}
        </Text>
      </View>
      <PalletFigures groups={palletsOfLine(worked, specs)} />
      <View style={[cardStyles.well, styles.layer]}>
        <DrawingView
          drawing={layer}
          width={LAYER_WIDTH}
          height={(LAYER_WIDTH * layer.height) / layer.width}
          label={t('pallets.layerAlternative', { count: packing.perLayer })}
        />
        <View style={layout.fill}>
          <Text variant="label">
            {packingText(locale, packing).replace(', ', narrow ? ',\n' : ', ')}
          </Text>
          <Text variant="caption">{t('pallets.fromAbove')}</Text>
        </View>
      </View>
      {(filled !== null || dropped !== null) && (
        <View style={layout.wrap}>
          {filled !== null && (
            <Chip
              title={t('pallets.fill', { count: filled - figures.pieces })}
              onPress={setPieces(filled)}
              testID="fill-pallet"
            />
          )}
          {dropped !== null && (
            <Chip
              title={t('pallets.drop', { count: figures.loosePieces })}
              onPress={setPieces(dropped)}
              testID="drop-loose"
            />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  layer: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
