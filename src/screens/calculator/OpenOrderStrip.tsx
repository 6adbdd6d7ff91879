import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { FontScaleLimit, Text } from '../../components/Text';
import { maxFontScale, space } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectHasUnsavedWork, selectOpenOrder } from '../../store/orders/selectors';

/** Which order is open, and whether it has unsaved changes. */
export function OpenOrderStrip(): ReactElement {
  const { t } = useLocale();
  const label = useAppSelector((state) => selectOpenOrder(state)?.clientLabel);
  const unsaved = useAppSelector(selectHasUnsavedWork);
  const ink = unsaved ? 'actionText' : 'muted';
  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <View style={[layout.column, styles.strip]} testID="open-order">
        <Text variant="label" numberOfLines={1} style={layout.fill}>
          {label ?? t('orders.unnamed')}
        </Text>
        <Icon name={unsaved ? 'pencil-outline' : 'check'} color={ink} size={16} />
        <Text variant="caption" color={ink}>
          {t(unsaved ? 'orders.unsaved' : 'orders.unchanged')}
        </Text>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: 6,
  },
});
