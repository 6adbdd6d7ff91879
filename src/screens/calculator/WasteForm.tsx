import type { ReactElement } from 'react';
import { ChoiceChips } from '../../components/ChoiceChips';
import { useLocale } from '../../components/LocaleContext';
import { NumberPrompt } from '../../components/NumberPrompt';
import { Text } from '../../components/Text';
import { WASTE_RULE } from '../../utils/calculation/line';
import type { Decimal } from '../../utils/numbers/decimal';

const USUAL_PERCENTS = ['0', '3', '5', '10'];

export function WasteForm({
  percent,
  onPick,
}: {
  percent: Decimal;
  onPick(percent: Decimal): void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Text color="muted">{t('waste.purpose')}</Text>
      <ChoiceChips
        label={t('waste.title')}
        options={USUAL_PERCENTS.map((value) => ({
          value,
          label: value === '0' ? t('waste.none') : `${value}%`,
        }))}
        value={percent}
        onChange={onPick}
        testID="waste"
      />
      <NumberPrompt
        label={t('waste.other', { max: WASTE_RULE.max })}
        initial={USUAL_PERCENTS.includes(percent) ? null : percent}
        rule={WASTE_RULE}
        onSubmit={onPick}
        testID="waste-other"
      />
    </>
  );
}
