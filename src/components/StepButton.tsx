import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Step } from '../utils/calculation/step';
import { Icon } from './Icon';
import { useLocale } from './LocaleContext';
import { colors, radius, size } from './theme';
import { Touchable } from './Touchable';

const HOLD_MS = 350;
const REPEAT_MS = 80;

interface Props {
  step: Step;
  disabled: boolean;
  onStep(step: Step): void;
}

/** One end of a stepper. It repeats while it is held. */
export const StepButton = memo(function StepButton({
  step,
  disabled,
  onStep,
}: Props): ReactElement {
  const { t } = useLocale();
  const [held, setHeld] = useState(false);
  // A button that is disabled under the finger never reports the finger lifting.
  if (held && disabled) setHeld(false);
  useEffect(() => {
    if (!held) return undefined;
    onStep(step);
    const timer = setInterval(() => onStep(step), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held, onStep, step]);

  const way = step > 0 ? 'increase' : 'decrease';
  return (
    <Touchable
      label={t(`line.${way}`)}
      disabled={disabled}
      onPress={() => onStep(step)}
      delayLongPress={HOLD_MS}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[styles.button, styles[way]]}
      testID={way}
    >
      <Icon name={step > 0 ? 'plus' : 'minus'} color="actionText" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: size.stepper,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.actionTint,
  },
  decrease: {
    borderRightWidth: 0,
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
  },
  increase: {
    borderLeftWidth: 0,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
});
