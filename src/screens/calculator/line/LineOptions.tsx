import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import type { Decimal } from '../../../utils/numbers/decimal';
import { useAppNavigation } from '../../navigation/routes';
import type { ShowDialog } from '../dialogs';

interface Props {
  id: string;
  forPillars: boolean;
  measured: boolean;
  /** Null on a line that takes no waste. */
  wastePercent: Decimal | null;
  show: ShowDialog;
}

export const LineOptions = memo(function LineOptions(props: Props): ReactElement {
  const { id, forPillars, measured, wastePercent, show } = props;
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <View style={layout.wrap}>
      <Chip
        icon="ruler-square"
        active={measured}
        title={t(`measure.${forPillars ? 'pillars' : 'walls'}.${measured ? 'done' : 'title'}`)}
        onPress={() => navigation.navigate('Measure', { lineId: id })}
        testID="measure"
      />
      {wastePercent !== null && (
        <Chip
          active={wastePercent !== '0'}
          title={wastePercent === '0' ? t('waste.add') : t('waste.set', { percent: wastePercent })}
          onPress={() => show({ kind: 'waste', lineId: id })}
          testID="waste"
        />
      )}
    </View>
  );
});
