import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateToTodaysPrices } from '../../../store/orders/thunks';
import { selectTermsById } from '../../../store/prices/selectors';
import type { Line } from '../../../utils/calculation/line';
import { unitPriceOf } from '../../../utils/pricing/charge';
import { useAppNavigation } from '../../navigation/routes';
import type { ShowDialog } from '../dialogs';

/** The ways to price a line that has none. A saved line may lack one that the list now has. */
export function MissingPrice({ line, show }: { line: Line; show: ShowDialog }): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { id, productId } = line;
  const today = useAppSelector((state) => selectTermsById(state).get(productId));
  return (
    <View style={layout.wrap}>
      {today && unitPriceOf(line, today.price) ? (
        <Chip
          active
          title={t('price.useTodays')}
          onPress={() => dispatch(updateToTodaysPrices(id))}
          testID="use-todays-price"
        />
      ) : (
        <Chip
          active
          icon="tag-outline"
          title={t('price.missing')}
          onPress={() => navigation.navigate('PriceList', { productId })}
          testID="set-price"
        />
      )}
      <Chip
        title={t('price.own')}
        onPress={() => show({ kind: 'override', lineId: id })}
        testID="unit-price"
      />
    </View>
  );
}
