import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { selectWorking } from '../../store/draft/measuring';
import { useAppSelector } from '../../store/hooks';
import { toPieces } from '../../utils/calculation/convert';
import type { Line } from '../../utils/calculation/line';
import type { Product } from '../../utils/catalog/product';

interface Props {
  line: Line;
  product: Product;
  /** The user has tried to use the result, so say what stands in the way. */
  tried: boolean;
}

export function WorkingSummary({ line, product, tried }: Props): ReactElement | null {
  const { t, number, language } = useLocale();
  const working = useAppSelector((state) => selectWorking(state, line.id));
  if (!working) return null;

  const { amounts, quantity, unit, problem } = working;
  const percent = line.wastePercent;
  const count = toPieces(quantity, { ...line, unit }, product, percent);
  const pieces =
    percent === '0' ? t('count.pieces', { count }) : t('measure.withWaste', { count, percent });
  const terms = (['wall', 'gable', 'opening'] as const)
    .filter((kind) => kind === 'wall' || amounts[kind] !== '0')
    .map((kind) => t(`measure.${kind}.term`, { area: number(amounts[kind], 2) }));
  const inArea = unit === 'm2';

  return (
    <View>
      <Text variant="caption" color="onDarkMuted" testID="working">
        {inArea ? terms.join(' ') : product.name[language]}
      </Text>
      <View style={layout.spread} testID="measured">
        <Text variant="answer" color="onDark">
          {inArea ? `${number(quantity, 2)} m²` : t('count.pieces', { count: Number(quantity) })}
        </Text>
        {(inArea || percent !== '0') && <Text color="onDark">{pieces}</Text>}
      </View>
      {problem && (tried || problem === 'tooLarge') && (
        <ErrorText onDark testID="measure-error">
          {t(`measure.problem.${problem}`)}
        </ErrorText>
      )}
    </View>
  );
}
