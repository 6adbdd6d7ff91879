import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useLocale } from '../../components/LocaleContext';
import { FormPage } from '../../components/FormPage';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSingleFlight } from '../../components/useSingleFlight';
import { selectTotals } from '../../store/draft/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDelivery, selectEstimate } from '../../store/shipping/selectors';
import { editAddress, requestEstimate, type EstimateFailure } from '../../store/shipping/thunks';
import { MAX_ADDRESS_LENGTH } from '../../utils/shipping/destination';
import { checkText } from '../../utils/text/length';
import { Screen } from '../navigation/Screen';
import { CallSalesButton } from '../summary/CallSalesButton';
import { EstimateCard } from './EstimateCard';
import { LookupFailure } from './LookupFailure';

export function ShippingScreen(): ReactElement {
  const { t, kg } = useLocale();
  const dispatch = useAppDispatch();
  const hasServer = useAppSelector((state) => state.build.hasShippingServer);
  const { address, outdated } = useAppSelector(selectDelivery);
  const estimate = useAppSelector(selectEstimate);
  const { weightKg, linesLeftOut } = useAppSelector(selectTotals);
  const [failure, setFailure] = useState<EstimateFailure | null>(null);

  const [compute, busy] = useSingleFlight(async (pickedPlace?: string) => {
    Keyboard.dismiss();
    setFailure(null);
    setFailure(await dispatch(requestEstimate(pickedPlace)));
  });
  function type(text: string): void {
    setFailure(null);
    dispatch(editAddress(text));
  }

  if (!hasServer) {
    return (
      <Screen title={t('shipping.title')}>
        <FormPage>
          <EmptyState
            icon="truck-outline"
            title={t('shipping.notSetUp')}
            message={t('shipping.notSetUpHint')}
          >
            <CallSalesButton variant="primary" />
          </EmptyState>
        </FormPage>
      </Screen>
    );
  }

  const tooLong =
    checkText(address, MAX_ADDRESS_LENGTH) === 'tooLong'
      ? t('common.tooLong', { max: MAX_ADDRESS_LENGTH })
      : null;
  return (
    <Screen
      title={t('shipping.title')}
      footerAboveKeyboard
      footer={
        <Button
          title={t('shipping.compute')}
          onPress={compute}
          busy={busy}
          testID="compute-shipping"
        />
      }
    >
      <FormPage>
        {outdated && <Banner message={t('shipping.outdated')} />}
        {linesLeftOut > 0 && <Banner message={t('calculator.leftOut', { count: linesLeftOut })} />}
        <Card>
          <TextField
            label={t('shipping.address')}
            placeholder={t('shipping.addressExample')}
            value={address}
            onChangeText={type}
            onSubmitEditing={() => compute()}
            error={failure?.kind === 'empty' ? t('shipping.addressNeeded') : tooLong}
            autoFocus={address === ''}
            autoComplete="street-address"
            enterKeyHint="search"
            testID="address"
          />
          <Text variant="caption">{t('shipping.addressHint', { weight: kg(weightKg) })}</Text>
        </Card>
        {failure && <LookupFailure failure={failure} onPick={compute} />}
        {estimate && <EstimateCard estimate={estimate} />}
      </FormPage>
    </Screen>
  );
}
