import type { ReactElement } from 'react';
import { useLocale } from '../../components/LocaleContext';
import { Screen } from '../navigation/Screen';
import { ProductGrid } from './ProductGrid';
import { useAddProduct } from './useAddProduct';

export function ProductPickerScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t('calculator.addProduct')}>
      <ProductGrid onPick={useAddProduct()} testID="product" />
    </Screen>
  );
}
