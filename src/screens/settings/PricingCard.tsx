import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/LocaleContext';
import { MenuItem } from '../../components/MenuItem';
import { Sheet } from '../../components/Sheet';
import { VatQuestion } from '../../components/VatQuestion';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPickedVatRate } from '../../store/settings/selectors';
import { vatRatePicked } from '../../store/settings/slice';
import type { Decimal } from '../../utils/numbers/decimal';
import { toPercent } from '../../utils/pricing/vat';
import { useAppNavigation } from '../navigation/routes';

export function PricingCard(): ReactElement {
  const { t, number } = useLocale();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const rate = useAppSelector(selectPickedVatRate);
  const [asking, setAsking] = useState(false);

  function pick(picked: Decimal): void {
    dispatch(vatRatePicked(picked));
    setAsking(false);
  }

  return (
    <Card>
      <MenuItem
        icon="tag-outline"
        title={t('price.list')}
        value=""
        onPress={() => navigation.navigate('PriceList')}
        testID="open-price-list"
      />
      <MenuItem
        icon="percent-outline"
        title={t('vat.title')}
        value={rate === null ? t('vat.notPicked') : `${number(toPercent(rate))}%`}
        onPress={() => setAsking(true)}
        testID="change-vat"
      />
      {asking && (
        <Sheet title={t('vat.title')} onClose={() => setAsking(false)}>
          <VatQuestion rate={rate} onPick={pick} />
        </Sheet>
      )}
    </Card>
  );
}
