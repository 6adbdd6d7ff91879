import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { NumberInput } from '../../components/NumberInput';
import { NumberProblemText } from '../../components/NumberProblemText';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPriceEntry } from '../../store/prices/selectors';
import { editPrice } from '../../store/prices/thunks';
import type { Product } from '../../utils/catalog/product';
import { checkEntry, EMPTY_ENTRY, problemOf, type Entry } from '../../utils/numbers/entry';
import { listPriceOf, PRICE_BASES, PRICE_RULES } from '../../utils/pricing/price';

export function PriceRow({
  product,
  autoFocus,
}: {
  product: Product;
  autoFocus: boolean;
}): ReactElement {
  const { t, language } = useLocale();
  const dispatch = useAppDispatch();
  const prices = useAppSelector((state) => selectPriceEntry(state, product.id));
  const name = product.name[language];
  const unset = Object.values(listPriceOf(prices)).every((amount) => amount === null);

  const fields = PRICE_BASES.map((basis) => {
    const entry = prices?.[basis] ?? EMPTY_ENTRY;
    const checked = checkEntry(entry, PRICE_RULES[basis]);
    return {
      basis,
      entry,
      label: t(`price.per.${basis}`),
      problem: checked.kind === 'empty' ? null : problemOf(checked),
      onEntry: (typed: Entry) =>
        dispatch(editPrice({ productId: product.id, basis, entry: typed })),
    };
  });

  return (
    <Card testID={`prices-of-${product.id}`}>
      <View style={layout.row}>
        <ProductImage product={product} width={44} height={36} />
        <View style={layout.fill}>
          <Heading>{name}</Heading>
        </View>
        {unset && (
          <Text variant="caption" color="actionText">
            {t('price.notSet')}
          </Text>
        )}
      </View>
      <View style={styles.fields}>
        {fields.map(({ basis, label, problem, ...field }) => (
          <View key={basis} style={styles.field}>
            <Text variant="caption">{label}</Text>
            <NumberInput
              {...field}
              label={`${name}, ${label}`}
              placeholder={basis === 'pallet' ? t('common.optional') : undefined}
              invalid={problem !== null}
              autoFocus={autoFocus && basis === 'piece'}
              testID={`${basis === 'piece' ? 'price' : 'pallet-price'}-${product.id}`}
            />
          </View>
        ))}
      </View>
      {fields.map(
        ({ basis, label, problem, onEntry }) =>
          problem && (
            <NumberProblemText
              key={basis}
              field={label}
              problem={problem}
              onEntry={onEntry}
              testID="field-error"
            />
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1, gap: space.xs },
});
