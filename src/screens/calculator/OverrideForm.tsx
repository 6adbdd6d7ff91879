import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../components/LocaleContext';
import { NumberPrompt } from '../../components/NumberPrompt';
import { Text } from '../../components/Text';
import { VatQuestion } from '../../components/VatQuestion';
import { selectVatRate } from '../../store/draft/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { vatRatePicked } from '../../store/settings/slice';
import type { EditableLine } from '../../utils/calculation/workedLine';
import { listBasisOf } from '../../utils/pricing/charge';
import { PRICE_RULES, type UnitPrice } from '../../utils/pricing/price';

interface Props {
  worked: EditableLine;
  onSubmit(price: UnitPrice | null): void;
}

export function OverrideForm({ worked: { line, price }, onSubmit }: Props): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const vatRate = useAppSelector(selectVatRate);
  if (vatRate === null)
    return <VatQuestion rate={null} onPick={(rate) => dispatch(vatRatePicked(rate))} />;

  const current = line.unitPriceOverride;
  const basis = current?.basis ?? listBasisOf(line, price);
  return (
    <>
      <Text color="muted">{t('price.overridePurpose')}</Text>
      <NumberPrompt
        label={t(`price.override.${basis}`)}
        initial={current?.amount ?? null}
        rule={PRICE_RULES[basis]}
        onSubmit={(amount) => onSubmit({ amount, basis })}
        autoFocus
        testID="override"
      />
      {current && (
        <Button
          variant="outline"
          title={t('price.useList')}
          onPress={() => onSubmit(null)}
          testID="clear-override"
        />
      )}
    </>
  );
}
