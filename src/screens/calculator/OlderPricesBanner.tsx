import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { useLocale } from '../../components/LocaleContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasOlderPrices } from '../../store/orders/selectors';
import { updateToTodaysPrices } from '../../store/orders/thunks';

export function OlderPricesBanner(): ReactElement | null {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectHasOlderPrices)) return null;
  return (
    <Banner message={t('orders.olderPrices')}>
      <Chip
        title={t('orders.reprice')}
        onPress={() => dispatch(updateToTodaysPrices())}
        testID="update-prices"
      />
    </Banner>
  );
}
