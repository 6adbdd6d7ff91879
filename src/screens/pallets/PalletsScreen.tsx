import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Answer } from '../../components/Answer';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { ReadingPage } from '../../components/ReadingPage';
import { Text } from '../../components/Text';
import { useAfterPaint } from '../../components/useAfterPaint';
import { useGrowingCount } from '../../components/useGrowingCount';
import {
  selectCountedLines,
  selectSharingPlan,
  selectTotals,
  selectWeightWithPallets,
} from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { dotted, palletsBySizeText } from '../../utils/locale/phrases';
import { Screen } from '../navigation/Screen';
import { LinePalletsCard } from './LinePalletsCard';
import { SharingCard } from './SharingCard';

function Overview(): ReactElement {
  const locale = useLocale();
  const { t, number, kg } = locale;
  const totals = useAppSelector(selectTotals);
  const grossKg = useAppSelector(selectWeightWithPallets);
  const count = totals.palletsToShip;
  return (
    <Card testID="pallet-overview">
      <View>
        <Answer
          figure={number(count)}
          noun={t('noun.palletsToShip', { count })}
          testID="pallet-count"
        />
        <Text variant="caption">{palletsBySizeText(locale, totals)}</Text>
        <Text variant="caption">
          {dotted(
            t('pallets.ofBlocks', { weight: kg(totals.weightKg) }),
            t('pallets.withPallets', { weight: kg(grossKg) }),
          )}
        </Text>
      </View>
      {totals.linesLeftOut > 0 && (
        <ErrorText>{t('calculator.leftOut', { count: totals.linesLeftOut })}</ErrorText>
      )}
    </Card>
  );
}

function Drawings(): ReactElement {
  const lines = useAppSelector(selectCountedLines);
  const plan = useAppSelector(selectSharingPlan);
  const count = useGrowingCount(plan.shared.length + lines.length, 2);
  return (
    <>
      {plan.saved > 0 && <SharingCard plan={plan} limit={count} />}
      {lines.slice(0, Math.max(0, count - plan.shared.length)).map((worked) => (
        <LinePalletsCard key={worked.line.id} worked={worked} />
      ))}
    </>
  );
}

export function PalletsScreen(): ReactElement {
  const { t } = useLocale();
  // The totals show at once. The plan and the drawings follow a frame later.
  const painted = useAfterPaint(true, false);
  return (
    <Screen title={t('pallets.title')}>
      <ReadingPage contentContainerStyle={layout.longList}>
        <Overview />
        {painted && <Drawings />}
      </ReadingPage>
    </Screen>
  );
}
