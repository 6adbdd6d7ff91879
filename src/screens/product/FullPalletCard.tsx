import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DrawingView } from '../../components/DrawingView';
import { Heading } from '../../components/Heading';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { palletSizeLabel, type PalletSize, type PalletSpec } from '../../utils/catalog/pallet';
import { packingOf, type Product } from '../../utils/catalog/product';
import { drawPallet } from '../../utils/drawing/drawPallet';
import { loadAlternative, loadText, packingText } from '../../utils/locale/phrases';
import { stackPallet } from '../../utils/pallets/load';

interface Props {
  product: Product;
  size: PalletSize;
  pallet: PalletSpec;
}

export function FullPalletCard({ product, size, pallet }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const packing = packingOf(product, size);
  const load = stackPallet(product, size, pallet, packing.perPallet);
  return (
    <Card style={styles.card}>
      <DrawingView
        drawing={drawPallet(load)}
        width={112}
        height={132}
        label={loadAlternative(locale, load)}
      />
      <View style={styles.text}>
        <Heading>{t('product.pallet', { size: palletSizeLabel(size) })}</Heading>
        <Text>{t('count.pieces', { count: packing.perPallet })}</Text>
        <Text variant="caption">{packingText(locale, packing)}</Text>
        <Text variant="caption">{loadText(locale, load)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  text: { flex: 1, gap: 2 },
});
