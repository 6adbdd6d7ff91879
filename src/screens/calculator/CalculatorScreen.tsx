import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../components/LocaleContext';
import { ReadingPage } from '../../components/ReadingPage';
import { selectLines } from '../../store/draft/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectOpenOrder } from '../../store/orders/selectors';
import { selectIsWarehouse } from '../../store/settings/selectors';
import { useAppNavigation } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import type { Dialog } from './dialogs';
import { DraftSheet } from './DraftSheet';
import { LineList } from './LineList';
import { LineSheet } from './LineSheet';
import { OpenOrderStrip } from './OpenOrderStrip';
import { TotalsBar } from './TotalsBar';

export function CalculatorScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const [dialog, show] = useState<Dialog | null>(null);
  const hasLines = useAppSelector((state) => selectLines(state).length > 0);
  const hasOrder = useAppSelector((state) => selectOpenOrder(state) !== undefined);
  const isWarehouse = useAppSelector(selectIsWarehouse);

  const addProduct = (
    <Button
      variant={hasLines ? 'link' : 'primary'}
      icon="plus"
      title={t('calculator.addProduct')}
      onPress={() => navigation.navigate('ProductPicker')}
      testID="add-product"
    />
  );
  const actions = (
    <>
      {hasLines && addProduct}
      {(hasLines || hasOrder) && (
        <IconButton
          icon="dots-vertical"
          color="text"
          label={t('calculator.menu')}
          onPress={() => show({ kind: 'menu' })}
          testID="calculator-menu"
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('calculator.title')}
      actions={actions}
      footer={hasLines && <TotalsBar show={show} />}
    >
      {isWarehouse && (hasLines || hasOrder) && <OpenOrderStrip />}
      {hasLines ? (
        <LineList show={show} />
      ) : (
        <ReadingPage>
          <EmptyState icon="wall" title={t('calculator.empty')} message={t('calculator.emptyHint')}>
            {addProduct}
          </EmptyState>
        </ReadingPage>
      )}
      {dialog &&
        ('lineId' in dialog ? (
          <LineSheet dialog={dialog} show={show} />
        ) : (
          <DraftSheet dialog={dialog} show={show} />
        ))}
    </Screen>
  );
}
