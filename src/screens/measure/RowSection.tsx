import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Heading } from '../../components/Heading';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Toggle } from '../../components/Toggle';
import { appendRow, setWholeCourses } from '../../store/draft/measuring';
import { useAppDispatch } from '../../store/hooks';
import type { Product } from '../../utils/catalog/product';
import type { Measurement, RowKind, RowTemplate } from '../../utils/measuring/measurement';
import { MeasureRow } from './MeasureRow';

interface Props {
  kind: RowKind;
  lineId: string;
  product: Product;
  measurement: Measurement;
  /** These are openings, and they leave no wall. */
  tooLarge: boolean;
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

export function RowSection({ kind, measurement, tooLarge, ...shared }: Props): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { wholeCourses } = measurement;
  const rows = measurement.rows.filter((row) => row.kind === kind);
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
      {kind === 'wall' && (
        <Toggle
          title={t('measure.wholeCourses')}
          value={wholeCourses}
          onChange={(on) => dispatch(setWholeCourses(shared.lineId, on))}
          testID="whole-courses"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0, marginTop: -space.md, marginBottom: -space.sm },
  title: { flexGrow: 1 },
});
