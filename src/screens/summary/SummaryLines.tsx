import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useGrowingCount } from '../../components/useGrowingCount';
import { dotted } from '../../utils/locale/phrases';
import type { LineWording } from '../../utils/quote/wording';

const FIRST_LINES = 3;
const LINES_A_FRAME = 5;

const SummaryLine = memo(function SummaryLine({
  line,
  first,
}: {
  line: LineWording;
  first: boolean;
}): ReactElement {
  const { t } = useLocale();
  const details = [
    line.note,
    dotted(line.measures, line.weight),
    dotted(line.pallets, line.palletSplit),
    line.waste,
  ];
  return (
    <View style={[styles.line, !first && styles.divided]} testID="summary-line">
      <View style={layout.spread}>
        <Text variant="heading">{line.name}</Text>
        <Text variant="heading" style={layout.endText}>{`${line.pieces} ${t('unit.pc')}`}</Text>
      </View>
      <Text variant="caption">{details.filter(Boolean).join('\n')}</Text>
      {line.price && (
        <View style={layout.spread}>
          <Text variant="caption">{line.price.each}</Text>
          <Text variant="label" style={layout.endText}>
            {line.price.value}
          </Text>
        </View>
      )}
    </View>
  );
});

export function SummaryLines({ lines }: { lines: LineWording[] }): ReactElement {
  const count = useGrowingCount(lines.length, FIRST_LINES, LINES_A_FRAME);
  return (
    <Card>
      {lines.slice(0, count).map((line, index) => (
        <SummaryLine key={line.position} line={line} first={index === 0} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2 },
  divided: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
