import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../../../components/Heading';
import { IconButton } from '../../../components/IconButton';
import { useIsNarrow } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { ProductImage } from '../../../components/ProductImage';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import type { Product } from '../../../utils/catalog/product';
import { dimensionsText } from '../../../utils/locale/phrases';
import type { ShowDialog } from '../dialogs';
import { RemoveLineButton } from './RemoveLineButton';

interface Props {
  id: string;
  product: Product;
  note: string;
  show: ShowDialog;
}

export const LineHeader = memo(function LineHeader({
  id,
  product,
  note,
  show,
}: Props): ReactElement {
  const { t, language } = useLocale();
  const narrow = useIsNarrow();
  const name = product.name[language];
  return (
    <>
      <View style={styles.header}>
        <ProductImage product={product} width={52} height={48} />
        <View style={styles.names}>
          <Heading>{name}</Heading>
          {!narrow && <Text variant="caption">{dimensionsText(product)}</Text>}
        </View>
        <RemoveLineButton id={id} name={name} />
        <IconButton
          icon="dots-vertical"
          label={t('line.menu', { name })}
          onPress={() => show({ kind: 'lineMenu', lineId: id })}
          testID="line-menu"
        />
      </View>
      {note !== '' && (
        <Text variant="label" color="muted" testID="line-note">
          {note}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.xs,
    marginRight: -space.md,
  },
  names: { flex: 1, paddingLeft: 6 },
});
