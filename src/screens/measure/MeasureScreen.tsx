import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../components/LocaleContext';
import { ScrollPage } from '../../components/ScrollPage';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { changeLine } from '../../store/draft/changeLine';
import {
  selectIsMeasuring,
  selectMeasurement,
  stopMeasuring,
  workingOf,
} from '../../store/draft/measuring';
import { selectWorkedLine } from '../../store/draft/selectors';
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
  const worked = useAppSelector((state) => selectWorkedLine(state, lineId));
  const measurement = useAppSelector((state) => selectMeasurement(state, lineId));
  const changed = useAppSelector((state) => selectIsMeasuring(state, lineId));
  const [tried, setTried] = useState(false);
  const [exit, setExit] = useState<'asking' | 'leaving' | null>(null);

  usePreventRemove(changed, () => setExit('asking'));
  useEffect(() => {
    if (exit === 'leaving') navigation.goBack();
  }, [exit, navigation]);

  if (!measurement || !worked || worked.status === 'discontinued') return null;
  const { line, product } = worked;
  const subject = product.kind === 'pillar' ? 'pillars' : 'walls';
  const working = workingOf(measurement, product);

  function leave(): void {
    dispatch(stopMeasuring());
    setExit('leaving');
  }
  const accept = (): void => {
    setTried(true);
    if (dispatch(changeLine(lineId, { kind: 'measurement', measurement }))) leave();
  };

  return (
    <Screen
      title={t(`measure.${subject}.title`)}
      footerAboveKeyboard
      footer={
        <>
          <WorkingSummary working={working} line={line} product={product} tried={tried} />
          <Button title={t(`measure.${subject}.use`)} onPress={accept} testID="use-area" />
        </>
      }
    >
      <ScrollPage roomBelowField={ROOM_BELOW_FIELD}>
        {SECTIONS[subject].map((kind) => (
          <RowSection
            key={kind}
            kind={kind}
            lineId={lineId}
            product={product}
            measurement={measurement}
            tooLarge={kind === 'opening' && working.problem === 'openingsTooLarge'}
            tried={tried}
          />
        ))}
      </ScrollPage>
      {exit === 'asking' && (
        <Sheet title={t('measure.leaveTitle')} onClose={() => setExit(null)}>
          <Text color="muted">{t('measure.leaveWarning')}</Text>
          {working.problem ? (
            <Button title={t('measure.keepEditing')} onPress={() => setExit(null)} />
          ) : (
            <Button title={t(`measure.${subject}.use`)} onPress={accept} testID="confirm" />
          )}
          <Button variant="outline" title={t('common.discard')} onPress={leave} testID="discard" />
        </Sheet>
      )}
    </Screen>
  );
}
