import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { Text } from '../../../components/Text';
import { size } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { isCounted, type EditableLine } from '../../../utils/calculation/workedLine';
import { unitPriceText } from '../../../utils/locale/phrases';
import { chargeOf, unitPriceOf } from '../../../utils/pricing/charge';
import type { UnitPrice } from '../../../utils/pricing/price';
import type { ShowDialog } from '../dialogs';
import { MissingPrice } from './MissingPrice';

interface ButtonProps extends UnitPrice {
  lineId: string;
  isOwn: boolean;
  show: ShowDialog;
}

const UnitPriceButton = memo(function UnitPriceButton(props: ButtonProps): ReactElement {
  const { lineId, isOwn, show } = props;
  const locale = useLocale();
  return (
    <Touchable
      label={null}
      onPress={() => show({ kind: 'override', lineId })}
      style={[layout.row, styles.unitPrice]}
      testID="unit-price"
    >
      <Icon name="pencil-outline" color="actionText" size={20} />
      <View style={styles.texts}>
        <Text variant="label" color="actionText">
          {unitPriceText(locale, props)}
        </Text>
        <Text variant="caption">{locale.t(isOwn ? 'price.fromLine' : 'price.fromList')}</Text>
      </View>
    </Touchable>
  );
});

export function LinePrice({
  worked,
  show,
}: {
  worked: EditableLine;
  show: ShowDialog;
}): ReactElement {
  const { money } = useLocale();
  const { line } = worked;
  const unitPrice = unitPriceOf(line, worked.price);
  if (!unitPrice) return <MissingPrice line={line} show={show} />;

  const charge = isCounted(worked) ? chargeOf(worked) : null;
  return (
    <View style={[layout.wrap, styles.row]}>
      <UnitPriceButton
        {...unitPrice}
        lineId={line.id}
        isOwn={line.unitPriceOverride !== null}
        show={show}
      />
      {charge && (
        <Text variant="heading" style={layout.endText} testID="line-value">
          {money(charge.value)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  unitPrice: { minHeight: size.touch, flexShrink: 1 },
  texts: { flexShrink: 1 },
});
