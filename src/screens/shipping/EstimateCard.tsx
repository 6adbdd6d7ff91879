import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectTrucksWithPallets } from '../../store/shipping/selectors';
import { shippingFacts } from '../../utils/quote/wording';
import type { ShippingEstimate } from '../../utils/shipping/estimate';
import { CallSalesButton } from '../summary/CallSalesButton';

export function EstimateCard({ estimate }: { estimate: ShippingEstimate }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const trucksWithPallets = useAppSelector(selectTrucksWithPallets);
  return (
    <Card aria-live="polite" testID="estimate">
      <FactList facts={shippingFacts(locale, estimate)} />
      {trucksWithPallets > estimate.trucks && (
        <Banner message={t('shipping.moreTrucks', { count: trucksWithPallets })} />
      )}
      {estimate.cost === null ? (
        <CallSalesButton variant="outline" />
      ) : (
        <Text variant="caption">{t('shipping.caveat')}</Text>
      )}
    </Card>
  );
}
