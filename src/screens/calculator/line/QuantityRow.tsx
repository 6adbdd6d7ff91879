import clamp from 'lodash/clamp';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useIsNarrow } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { NumberInput } from '../../../components/NumberInput';
import { Select } from '../../../components/Select';
import { StepButton } from '../../../components/StepButton';
import { fonts } from '../../../components/theme';
import { UNITS, type Line } from '../../../utils/calculation/line';
import { stepQuantity, type Step } from '../../../utils/calculation/step';
import { useEditLine } from './useEditLine';

const DIGIT_WIDTH_EM = 0.67;

const UnitSelect = memo(function UnitSelect({ id, unit }: Pick<Line, 'id' | 'unit'>): ReactElement {
  const { t } = useLocale();
  const edit = useEditLine(id);
  return (
    <Select
      label={t('line.unit')}
      values={UNITS}
      value={unit}
      labelOf={(option) => t(`unit.${option}`)}
      onChange={(option) => edit({ kind: 'unit', unit: option })}
      minWidth={78}
      testID="unit"
    />
  );
});

/** A long number shrinks to fit between the steppers: with a digit hidden, it would be misread. */
function fontSizeFor(text: string, narrow: boolean): number {
  const fieldWidth = narrow ? 70 : 120;
  return clamp(Math.floor(fieldWidth / (text.length * DIGIT_WIDTH_EM)), 11, 20);
}

interface Props {
  line: Line;
  invalid: boolean;
  autoFocus: boolean;
}

export function QuantityRow({ line: { id, unit, quantity }, ...field }: Props): ReactElement {
  const { t, entry } = useLocale();
  const narrow = useIsNarrow();
  const edit = useEditLine(id);
  const onStep = useCallback((step: Step) => edit({ kind: 'step', step }), [edit]);
  return (
    <View style={layout.row}>
      <UnitSelect id={id} unit={unit} />
      <View style={styles.stepper}>
        <StepButton
          step={-1}
          onStep={onStep}
          disabled={stepQuantity(quantity, unit, -1) === null}
        />
        <NumberInput
          {...field}
          label={t('line.quantity')}
          entry={quantity}
          onEntry={(entry) => edit({ kind: 'quantity', quantity: entry })}
          style={[styles.field, { fontSize: fontSizeFor(entry(quantity), narrow) }]}
          testID="quantity"
        />
        <StepButton step={1} onStep={onStep} disabled={stepQuantity(quantity, unit, 1) === null} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row' },
  field: {
    flex: 1,
    paddingHorizontal: 0,
    borderRadius: 0,
    textAlign: 'center',
    fontFamily: fonts.strong,
  },
});
