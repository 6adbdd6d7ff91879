import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { useLocale } from '../../components/LocaleContext';
import { FormPage } from '../../components/FormPage';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import {
  applyMeasurement,
  selectIsMeasuring,
  selectWorking,
  stopMeasuring,
} from '../../store/draft/measuring';
import { selectEditableLine } from '../../store/draft/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RowKind } from '../../utils/measuring/measurement';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { RowSection } from './RowSection';
import { WorkingSummary } from './WorkingSummary';

const SECTIONS: Record<'walls' | 'pillars', RowKind[]> = {
  walls: ['wall', 'gable', 'opening'],
  pillars: ['pillar'],
};

/** The bar that rides on the keyboard, and a row's courses line. */
const ROOM_BELOW_FIELD = 190;

export function MeasureScreen({ route, navigation }: ScreenProps<'Measure'>): ReactElement | null {
  const { lineId } = route.params;
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const worked = useAppSelector((state) => selectEditableLine(state, lineId));
  const changed = useAppSelector((state) => selectIsMeasuring(state, lineId));
  const usable = useAppSelector((state) => selectWorking(state, lineId)?.problem === null);
  const [tried, setTried] = useState(false);
  const [exit, setExit] = useState<'asking' | 'leaving' | null>(null);

  usePreventRemove(changed, () => setExit('asking'));
  useEffect(() => {
    if (exit === 'leaving') navigation.goBack();
  }, [exit, navigation]);

  if (!worked) return null;
  const { line, product } = worked;
  const subject = product.kind === 'pillar' ? 'pillars' : 'walls';

  function leave(): void {
    dispatch(stopMeasuring());
    setExit('leaving');
  }
  function accept(): void {
    if (dispatch(applyMeasurement(lineId))) leave();
    else setTried(true);
  }

  return (
    <Screen
      title={t(`measure.${subject}.title`)}
      footerAboveKeyboard
      footer={
        <>
          <WorkingSummary line={line} product={product} tried={tried} />
          <Button title={t(`measure.${subject}.use`)} onPress={accept} testID="use-area" />
        </>
      }
    >
      <FormPage roomBelowField={ROOM_BELOW_FIELD} contentContainerStyle={layout.longList}>
        {SECTIONS[subject].map((kind) => (
          <RowSection key={kind} kind={kind} lineId={lineId} product={product} tried={tried} />
        ))}
      </FormPage>
      {exit === 'asking' && (
        <Sheet title={t('measure.leaveTitle')} onClose={() => setExit(null)}>
          <Text color="muted">{t('measure.leaveWarning')}</Text>
          {usable ? (
            <Button title={t(`measure.${subject}.use`)} onPress={accept} testID="confirm" />
          ) : (
            <Button title={t('measure.keepEditing')} onPress={() => setExit(null)} />
          )}
          <Button variant="outline" title={t('common.discard')} onPress={leave} testID="discard" />
        </Sheet>
      )}
    </Screen>
  );
}
