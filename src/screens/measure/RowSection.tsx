import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Heading } from '../../components/Heading';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Toggle } from '../../components/Toggle';
import {
  appendRow,
  selectMeasurement,
  selectWorking,
  setWholeCourses,
} from '../../store/draft/measuring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Product } from '../../utils/catalog/product';
import type { RowKind, RowTemplate } from '../../utils/measuring/measurement';
import { MeasureRow } from './MeasureRow';

interface Props {
  kind: RowKind;
  lineId: string;
  product: Product;
  tried: boolean;
}

const SectionHeader = memo(function SectionHeader({
  kind,
  lineId,
}: Pick<Props, 'kind' | 'lineId'>): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const templates: RowTemplate[] = kind === 'opening' ? ['door', 'window'] : [kind];
  return (
    <View style={[layout.wrap, styles.header]}>
      <View style={styles.title}>
        <Heading>{t(`measure.${kind}.title`)}</Heading>
      </View>
      {templates.map((template) => (
        <Button
          key={template}
          variant="link"
          icon="plus"
          title={t(`measure.add.${template}`)}
          label={t('measure.addLabel', { row: t(`measure.add.${template}`) })}
          onPress={() => dispatch(appendRow(lineId, template))}
          testID={`add-${template}`}
        />
      ))}
    </View>
  );
});

const CoursesSwitch = memo(function CoursesSwitch({
  lineId,
  on,
}: {
  lineId: string;
  on: boolean;
}): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  return (
    <Toggle
      title={t('measure.wholeCourses')}
      value={on}
      onChange={(value) => dispatch(setWholeCourses(lineId, value))}
      testID="whole-courses"
    />
  );
});

export function RowSection({ kind, ...shared }: Props): ReactElement {
  const { t } = useLocale();
  const { lineId } = shared;
  const wholeCourses = useAppSelector(
    (state) => selectMeasurement(state, lineId)?.wholeCourses ?? false,
  );
  const rows = useAppSelector(
    (state) => selectMeasurement(state, lineId)?.rows.filter((row) => row.kind === kind) ?? [],
    shallowEqual,
  );
  const tooLarge = useAppSelector(
    (state) => kind === 'opening' && selectWorking(state, lineId)?.problem === 'openingsTooLarge',
  );
  return (
    <Card>
      <SectionHeader kind={kind} lineId={shared.lineId} />
      <Text variant="caption">
        {t(`measure.${kind}.${rows.length > 0 ? 'columns' : 'purpose'}`)}
      </Text>
      {rows.length > 0 && (
        <View style={[layout.longList, layout.stack]}>
          {rows.map((row) => (
            <MeasureRow key={row.id} row={row} wholeCourses={wholeCourses} {...shared} />
          ))}
        </View>
      )}
      {tooLarge && (
        <ErrorText testID="openings-error">{t('measure.problem.openingsTooLarge')}</ErrorText>
      )}
      {kind === 'wall' && <CoursesSwitch lineId={lineId} on={wholeCourses} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0, marginTop: -space.md, marginBottom: -space.sm },
  title: { flexGrow: 1 },
});
