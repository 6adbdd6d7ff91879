import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { colors, radius, space } from './theme';

const START_DP = 12;
const DELETE_DP = 64;
const RETURN_MS = 180;

export type SwipePhase = 'started' | 'swipedAway' | 'returned';

interface Props {
  /** True from the phase "started" until "returned". */
  swiping: boolean;
  onPhase(phase: SwipePhase): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Content that follows a finger to the left and slides back, over a bin that fills its parent.
 * ReanimatedSwipeable does more than this needs, and is slow to mount.
 */
export function SwipeToDelete({ swiping, onPhase, style, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const slide = useMemo(() => ({ transform: [{ translateX: offset }] }), [offset]);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-START_DP)
        .failOffsetY([-START_DP, START_DP])
        .onStart(() => scheduleOnRN(onPhase, 'started'))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          if (completed && translationX < -DELETE_DP) scheduleOnRN(onPhase, 'swipedAway');
          offset.set(
            withTiming(0, { duration: RETURN_MS }, () => scheduleOnRN(onPhase, 'returned')),
          );
        }),
    [offset, onPhase],
  );

  return (
    <>
      {swiping && (
        <View style={[StyleSheet.absoluteFill, styles.bin]}>
          <Icon name="trash-can-outline" color="onDark" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[style, slide]}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  bin: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.error,
  },
});
