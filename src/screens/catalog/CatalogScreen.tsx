import type { ReactElement } from 'react';
import { useLocale } from '../../components/LocaleContext';
import { useAppNavigation } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { ProductGrid } from './ProductGrid';

export function CatalogScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('catalog.title')}>
      <ProductGrid
        onPick={({ id }) => navigation.navigate('Product', { productId: id })}
        testID="catalog"
      />
    </Screen>
  );
}
