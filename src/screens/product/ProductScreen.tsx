import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { useLocale } from '../../components/LocaleContext';
import { ProductImage } from '../../components/ProductImage';
import { ReadingPage } from '../../components/ReadingPage';
import { useAppSelector } from '../../store/hooks';
import { dimensionsText } from '../../utils/locale/phrases';
import { useAddProduct } from '../catalog/useAddProduct';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { FullPalletCard } from './FullPalletCard';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement | null {
  const { t, language, kg, number } = useLocale();
  const add = useAddProduct();
  const { products, pallets } = useAppSelector((state) => state.manufacturer);
  const product = products.find(({ id }) => id === route.params.productId);
  if (!product) return null;

  return (
    <Screen
      title={product.name[language]}
      footer={
        <Button
          icon="plus"
          title={t('product.add')}
          onPress={() => add(product)}
          testID="add-to-calculation"
        />
      }
    >
      <ReadingPage>
        <Card>
          <ProductImage product={product} height={220} />
          <FactList
            facts={[
              { label: t('product.dimensions'), value: dimensionsText(product) },
              { label: t('product.weight'), value: kg(product.weightKg) },
              { label: t('product.perM2'), value: number(product.pcsPerM2) },
              { label: t('product.perM3'), value: number(product.pcsPerM3) },
            ]}
          />
        </Card>
        {product.allowedPallets.map((size) => (
          <FullPalletCard key={size} product={product} size={size} pallet={pallets[size]} />
        ))}
      </ReadingPage>
    </Screen>
  );
}
