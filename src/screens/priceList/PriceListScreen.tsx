import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { FormPage } from '../../components/FormPage';
import { Text } from '../../components/Text';
import { VatQuestion } from '../../components/VatQuestion';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPickedVatRate } from '../../store/settings/selectors';
import { vatRatePicked } from '../../store/settings/slice';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { PriceRow } from './PriceRow';

export function PriceListScreen({ route }: ScreenProps<'PriceList'>): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const products = useAppSelector((state) => state.manufacturer.products);
  const vatRate = useAppSelector(selectPickedVatRate);
  return (
    <Screen title={t('price.list')}>
      <FormPage contentContainerStyle={layout.longList}>
        {vatRate === null ? (
          <Card title={t('vat.title')}>
            <VatQuestion rate={null} onPick={(rate) => dispatch(vatRatePicked(rate))} />
          </Card>
        ) : (
          <>
            <Text variant="caption">{t('price.listHint')}</Text>
            {products.map((product) => (
              <PriceRow
                key={product.id}
                product={product}
                autoFocus={product.id === route.params?.productId}
              />
            ))}
          </>
        )}
      </FormPage>
    </Screen>
  );
}
