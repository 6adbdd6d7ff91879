import { Fragment, memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { layout, useIsNarrow } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { NumberInput } from '../../components/NumberInput';
import { NumberProblemText } from '../../components/NumberProblemText';
import { Text } from '../../components/Text';
import { size, space } from '../../components/theme';
import { editRow, removeRow } from '../../store/draft/measuring';
import { useAppDispatch } from '../../store/hooks';
import type { Product } from '../../utils/catalog/product';
import type { Locale } from '../../utils/locale/locale';
import { fieldsOf, type Row, type RowField, type RowKind } from '../../utils/measuring/measurement';
import { workRow } from '../../utils/measuring/working';
import type { Decimal } from '../../utils/numbers/decimal';
import type { Entry, NumberProblem } from '../../utils/numbers/entry';

interface Props {
  lineId: string;
  row: Row;
  product: Product;
  wholeCourses: boolean;
  tried: boolean;
}

function amountText({ t, number }: Locale, kind: RowKind, amount: Decimal): string {
  if (kind === 'pillar') return `${number(amount)} ${t('unit.pc')}`;
  return `${kind === 'opening' ? '−' : ''}${number(amount, 2)} m²`;
}

/** What a row's field is called, in its label and its test id. */
function nameOf(kind: RowKind, field: RowField): RowField | 'length' | 'base' {
  if (field !== 'width' || kind === 'opening') return field;
  return kind === 'gable' ? 'base' : 'length';
}

export const MeasureRow = memo(function MeasureRow({
  lineId,
  row,
  product,
  wholeCourses,
  tried,
}: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const narrow = useIsNarrow();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [typing, setTyping] = useState(false);

  const fields = fieldsOf(row.kind);
  const worked = workRow(row, product, wholeCourses);
  const labelOf = (field: RowField): string => t(`measure.field.${nameOf(row.kind, field)}`);
  const edit = (field: RowField) => (entry: Entry) =>
    dispatch(editRow(lineId, row.id, field, entry));
  function problemAt(field: RowField): NumberProblem | undefined {
    const problem = worked.status === 'invalid' ? worked.problems[field] : undefined;
    // A field that the user has not reached yet is no fault.
    return problem?.kind === 'empty' && typing && !tried ? undefined : problem;
  }

  const result = worked.status === 'valid' ? worked : null;
  const amount = (
    <Text variant="label" style={[styles.amount, narrow && styles.amountBelow]}>
      {result && amountText(locale, row.kind, result.amount)}
    </Text>
  );

  return (
    <View style={[layout.listItem, styles.row]} testID={`${row.kind}-row`}>
      <View style={styles.fields}>
        {fields.map((field, index) => (
          <Fragment key={field}>
            {index > 0 && <Text aria-hidden>×</Text>}
            <NumberInput
              ref={(input) => void (inputs.current[index] = input)}
              label={labelOf(field)}
              entry={row[field]}
              onEntry={edit(field)}
              invalid={problemAt(field) !== undefined}
              autoFocus={index === 0 && worked.status === 'blank'}
              enterKeyHint={index < fields.length - 1 ? 'next' : 'done'}
              submitBehavior={index < fields.length - 1 ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              onFocus={() => setTyping(true)}
              onBlur={() => setTyping(false)}
              style={[styles.field, field === 'count' && styles.count]}
              testID={`${row.kind}-${nameOf(row.kind, field)}`}
            />
          </Fragment>
        ))}
        {!narrow && amount}
        <IconButton
          icon="close"
          label={t('measure.removeRow')}
          onPress={() => dispatch(removeRow(lineId, row.id))}
          testID="remove-row"
        />
      </View>
      {result && (narrow || result.courses) && (
        <View style={layout.spread}>
          {result.courses && (
            <Text variant="caption">
              {t('measure.courses', {
                count: Number(result.courses.count),
                height: result.courses.heightM,
              })}
            </Text>
          )}
          {narrow && amount}
        </View>
      )}
      {fields.map((field) => {
        const problem = problemAt(field);
        return (
          problem && (
            <NumberProblemText
              key={field}
              field={labelOf(field)}
              problem={problem}
              onEntry={edit(field)}
              testID="row-error"
            />
          )
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs },
  fields: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.md },
  field: { flex: 4, minWidth: size.touch, paddingHorizontal: 0, textAlign: 'center' },
  count: { flex: 3 },
  amount: { minWidth: 78, textAlign: 'right' },
  amountBelow: { flexGrow: 1 },
});
