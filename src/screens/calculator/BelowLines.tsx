import { memo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { useLocale } from '../../components/LocaleContext';
import { useAfterPaint } from '../../components/useAfterPaint';
import { selectBill, selectWorkedLines } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { measuresOf } from '../../utils/calculation/measures';
import { isCounted, type WorkedLine } from '../../utils/calculation/workedLine';
import type { Bill } from '../../utils/pricing/vat';
import { billFacts } from '../../utils/quote/wording';

const Facts = memo(function Facts({
  lines,
  bill,
}: {
  lines: WorkedLine[];
  bill: Bill | null;
}): ReactElement {
  const locale = useLocale();
  const { t, number } = locale;
  const { m2, m3 } = measuresOf(lines.filter(isCounted));
  return (
    <Card testID="more-totals">
      <FactList
        facts={[
          { label: t('calculator.totalArea'), value: `${number(m2, 2)} m²` },
          { label: t('calculator.totalVolume'), value: `${number(m3, 2)} m³` },
          ...billFacts(locale, bill).filter((fact) => !fact.strong),
        ]}
      />
    </Card>
  );
});

/** The totals that the bar has no room for. */
export const BelowLines = memo(function BelowLines(): ReactElement {
  const lines = useAppSelector(selectWorkedLines);
  const bill = useAppSelector((state) => (selectIsWarehouse(state) ? selectBill(state) : null));
  return <Facts lines={useAfterPaint(lines)} bill={useAfterPaint(bill)} />;
});
