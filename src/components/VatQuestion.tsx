import type { ReactElement } from 'react';
import type { Decimal } from '../utils/numbers/decimal';
import {
  DEFAULT_VAT_RATE,
  looksLikeRate,
  STANDARD_VAT_RATE,
  toPercent,
  toRate,
  VAT_PERCENT_RULE,
} from '../utils/pricing/vat';
import { ChoiceChips } from './ChoiceChips';
import { useLocale } from './LocaleContext';
import { NumberPrompt } from './NumberPrompt';
import { Text } from './Text';

const STANDARD = toPercent(STANDARD_VAT_RATE);
const FORMER = toPercent(DEFAULT_VAT_RATE);

interface Props {
  /** Null until the user has picked one. Nothing is then preselected. */
  rate: Decimal | null;
  onPick(rate: Decimal): void;
}

export function VatQuestion({ rate, onPick }: Props): ReactElement {
  const { t } = useLocale();
  const percent = rate === null ? null : toPercent(rate);
  const pick = (picked: Decimal): void => onPick(toRate(picked));
  return (
    <>
      <Text>{t('vat.question')}</Text>
      <ChoiceChips
        label={t('vat.title')}
        options={[
          { value: STANDARD, label: t('vat.standard', { percent: STANDARD }) },
          { value: FORMER, label: `${FORMER}%` },
        ]}
        value={percent}
        onChange={pick}
        testID="vat"
      />
      <NumberPrompt
        label={t('vat.other')}
        initial={percent === STANDARD || percent === FORMER ? null : percent}
        rule={VAT_PERCENT_RULE}
        objectTo={(value) =>
          looksLikeRate(value) ? t('vat.notPercent', { percent: toPercent(value) }) : null
        }
        onSubmit={pick}
        testID="vat-other"
      />
    </>
  );
}
