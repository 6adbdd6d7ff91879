import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { useSingleFlight } from '../../components/useSingleFlight';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveOpenOrder } from '../../store/orders/saveOrder';
import { selectOpenOrder } from '../../store/orders/selectors';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { selectDelivery } from '../../store/shipping/selectors';
import { useAppNavigation } from '../navigation/routes';
import type { ShowDialog } from './dialogs';
import { GrandTotal, TotalFigures } from './TotalFigures';

export const TotalsBar = memo(function TotalsBar({ show }: { show: ShowDialog }): ReactElement {
  const { t } = useLocale();
  const { navigate } = useAppNavigation();
  const dispatch = useAppDispatch();
  const isWarehouse = useAppSelector(selectIsWarehouse);
  const hasOrder = useAppSelector((state) => selectOpenOrder(state) !== undefined);
  const estimateOutdated = useAppSelector((state) => selectDelivery(state).outdated);
  const [saveChanges, saving] = useSingleFlight(() => dispatch(saveOpenOrder()));

  return (
    <>
      <TotalFigures />
      {isWarehouse && <GrandTotal />}
      {estimateOutdated && (
        <ErrorText onDark testID="estimate-outdated">
          {t('shipping.outdated')}
        </ErrorText>
      )}
      <View style={layout.wrap}>
        <Button
          grow
          variant="onDark"
          title={t('pallets.title')}
          onPress={() => navigate('Pallets')}
          testID="open-pallets"
        />
        {!isWarehouse && (
          <Button
            grow
            variant="onDark"
            title={t('shipping.title')}
            onPress={() => navigate('Shipping')}
            testID="open-shipping"
          />
        )}
        <Button
          grow
          variant={isWarehouse ? 'onDark' : 'primary'}
          title={t('summary.title')}
          onPress={() => navigate('Summary')}
          testID="open-summary"
        />
        {isWarehouse && (
          <Button
            grow
            title={t('common.save')}
            busy={saving}
            onPress={hasOrder ? saveChanges : () => show({ kind: 'save' })}
            testID="save-order"
          />
        )}
      </View>
    </>
  );
});
