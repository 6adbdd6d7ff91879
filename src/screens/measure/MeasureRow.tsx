import { createRef, Fragment, memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { layout, useIsNarrow } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { NumberProblemText } from '../../components/NumberProblemText';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { editRow, removeRow, workRowOnce } from '../../store/draft/measuring';
import { useAppDispatch } from '../../store/hooks';
import type { Product } from '../../utils/catalog/product';
import type { Locale } from '../../utils/locale/locale';
import { fieldsOf, type Row, type RowField, type RowKind } from '../../utils/measuring/measurement';
import type { Decimal } from '../../utils/numbers/decimal';
import type { Entry, NumberProblem } from '../../utils/numbers/entry';
import { RowInput } from './RowInput';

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

const RemoveRowButton = memo(function RemoveRowButton({
  lineId,
  rowId,
}: {
  lineId: string;
  rowId: number;
}): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon="close"
      label={t('measure.removeRow')}
      onPress={() => dispatch(removeRow(lineId, rowId))}
      testID="remove-row"
    />
  );
});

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
  const fields = fieldsOf(row.kind);
  const [inputs] = useState(() => fields.map(() => createRef<TextInput>()));
  const [typing, setTyping] = useState(false);

  const worked = workRowOnce(row, product, wholeCourses);
  const labelOf = (field: RowField): string => t(`measure.field.${nameOf(row.kind, field)}`);
  const edit = useCallback(
    (field: RowField, entry: Entry) => dispatch(editRow(lineId, row.id, field, entry)),
    [dispatch, lineId, row.id],
  );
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
            <RowInput
              ref={inputs[index]}
              nextRef={inputs[index + 1]}
              field={field}
              label={labelOf(field)}
              entry={row[field]}
              onEdit={edit}
              invalid={problemAt(field) !== undefined}
              autoFocus={index === 0 && worked.status === 'blank'}
              onTyping={setTyping}
              testID={`${row.kind}-${nameOf(row.kind, field)}`}
            />
          </Fragment>
        ))}
        {!narrow && amount}
        <RemoveRowButton lineId={lineId} rowId={row.id} />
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
              onEntry={(entry) => edit(field, entry)}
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
  amount: { minWidth: 78, textAlign: 'right' },
  amountBelow: { flexGrow: 1 },
});
