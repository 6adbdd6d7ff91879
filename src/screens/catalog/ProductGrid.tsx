import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyles } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { layout, useIsNarrow } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { ProductImage } from '../../components/ProductImage';
import { ReadingPage } from '../../components/ReadingPage';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { PRODUCT_KINDS, type Product } from '../../utils/catalog/product';
import { dimensionsText } from '../../utils/locale/phrases';

interface Props {
  onPick(product: Product): void;
  /** Each card's test id is this, a dash and the product's id. */
  testID: string;
}

function ProductCard({ product, onPick, testID }: Props & { product: Product }): ReactElement {
  const { language, kg } = useLocale();
  const narrow = useIsNarrow();
  const [name, dimensions, weight] = [
    product.name[language],
    dimensionsText(product),
    kg(product.weightKg),
  ];
  return (
    <View style={layout.fill}>
      <Touchable
        label={`${name}, ${dimensions}, ${weight}`}
        onPress={() => onPick(product)}
        style={[cardStyles.card, styles.card]}
        testID={`${testID}-${product.id}`}
      >
        <ProductImage product={product} height={100} />
        <Text variant="label">{name}</Text>
        <Text variant="caption">{narrow ? dimensions.replace(/ × /g, '×') : dimensions}</Text>
        <Text variant="caption">{weight}</Text>
      </Touchable>
    </View>
  );
}

export function ProductGrid(props: Props): ReactElement {
  const { t } = useLocale();
  const { products, sample } = useAppSelector((state) => state.manufacturer);
  const kinds = PRODUCT_KINDS.filter((kind) => products.some((product) => product.kind === kind));

  return (
    <ReadingPage>
      {sample && <Text variant="caption">{t('catalog.sample')}</Text>}
      {kinds.map((kind) => (
        <View key={kind} style={layout.stack}>
          <Heading>{t(`catalog.kind.${kind}`)}</Heading>
          {chunk(
            products.filter((product) => product.kind === kind),
            2,
          ).map((pair, index) => (
            <View key={index} style={styles.pair}>
              {pair.map((product) => (
                <ProductCard key={product.id} product={product} {...props} />
              ))}
              {pair.length === 1 && <View style={layout.fill} />}
            </View>
          ))}
        </View>
      ))}
    </ReadingPage>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  card: { flexGrow: 1, gap: 2, paddingLeft: 10, paddingRight: space.xs },
});
