import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { useLocale } from '../../components/LocaleContext';
import { selectBill, selectTotalMeasures } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { billFacts } from '../../utils/quote/wording';

/** The totals that the bar has no room for. */
export function BelowLines(): ReactElement {
  const locale = useLocale();
  const { t, number } = locale;
  const { m2, m3 } = useAppSelector(selectTotalMeasures);
  const bill = useAppSelector((state) => (selectIsWarehouse(state) ? selectBill(state) : null));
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
}
