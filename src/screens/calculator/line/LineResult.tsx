import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Answer } from '../../../components/Answer';
import { cardStyles } from '../../../components/Card';
import { layout, useIsNarrow } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { Select } from '../../../components/Select';
import { Text } from '../../../components/Text';
import { colors, space, typeScale } from '../../../components/theme';
import { measuresOf } from '../../../utils/calculation/measures';
import {
  isCounted,
  type CountedLine,
  type EditableLine,
} from '../../../utils/calculation/workedLine';
import { palletSizeLabel, type PalletSize } from '../../../utils/catalog/pallet';
import type { Product } from '../../../utils/catalog/product';
import { dotted, measuresText, palletSplitText } from '../../../utils/locale/phrases';
import { LastPallet, LAST_PALLET_HEIGHT } from './LastPallet';
import { useEditLine } from './useEditLine';

interface SizeProps {
  id: string;
  product: Product;
  size: PalletSize;
}

const SizeSelect = memo(function SizeSelect({ id, product, size }: SizeProps): ReactElement {
  const { t } = useLocale();
  const edit = useEditLine(id);
  return (
    <Select
      label={t('line.palletSize')}
      values={product.allowedPallets}
      value={size}
      labelOf={palletSizeLabel}
      onChange={(palletSize) => edit({ kind: 'palletSize', palletSize })}
      minWidth={96}
      testID="pallet-size"
    />
  );
});

function Count({ worked }: { worked: CountedLine }): ReactElement {
  const locale = useLocale();
  const { t, number, kg } = locale;
  const { pieces, wastePieces, weightKg } = worked.figures;
  return (
    <>
      <Answer figure={number(pieces)} noun={t('noun.pieces', { count: pieces })} testID="pieces">
        <Text variant="heading" testID="line-kg">
          {kg(weightKg)}
        </Text>
      </Answer>
      <Text variant="caption" testID="measures">
        {dotted(
          measuresText(locale, measuresOf([worked])),
          wastePieces > 0 && t('waste.included', { pieces: wastePieces }),
        )}
      </Text>
    </>
  );
}

/** Keeps its height while the quantity is invalid, so that the page does not jump while typing. */
export function LineResult({ worked }: { worked: EditableLine }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const narrow = useIsNarrow();
  const { line, product } = worked;
  const figures = isCounted(worked) ? worked.figures : null;
  const sizeSelect = <SizeSelect id={line.id} product={product} size={line.palletSize} />;

  return (
    <View style={cardStyles.well}>
      {isCounted(worked) ? (
        <Count worked={worked} />
      ) : (
        <Text color="muted" style={styles.noCount}>
          {t('line.leftOut')}
        </Text>
      )}
      <View style={[layout.row, styles.pallets]}>
        {figures && (
          <LastPallet
            product={product}
            size={line.palletSize}
            pieces={figures.loosePieces || figures.perPallet}
          />
        )}
        <View style={layout.fill} testID={figures ? 'pallets' : undefined}>
          {figures && <Text variant="label">{palletSplitText(locale, figures)}</Text>}
          <Text variant="caption">
            {figures ? t('line.toShip', { count: figures.palletsToShip }) : t('line.palletSize')}
          </Text>
        </View>
        {(!narrow || !figures) && sizeSelect}
      </View>
      {narrow && figures && (
        <View style={layout.row}>
          <Text variant="caption" style={layout.fill}>
            {t('line.palletSize')}
          </Text>
          {sizeSelect}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  noCount: { lineHeight: typeScale.answer.lineHeight + typeScale.caption.lineHeight },
  pallets: {
    minHeight: LAST_PALLET_HEIGHT + space.sm + 1,
    gap: 6,
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
