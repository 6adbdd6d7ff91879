import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { colors, radius, space } from './theme';

const START_DP = 12;
const DELETE_DP = 64;
const RETURN_MS = 180;

export type SwipePhase = 'started' | 'swipedAway' | 'returned';

interface Props {
  /** False while hidden. iOS drops a hidden view, and binds the gesture again only on a change. */
  enabled: boolean;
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
export function SwipeToDelete(props: Props): ReactElement {
  const { enabled, swiping, onPhase, style, children } = props;
  const offset = useSharedValue(0);
  const slide = useMemo(() => ({ transform: [{ translateX: offset }] }), [offset]);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(-START_DP)
        .failOffsetY([-START_DP, START_DP])
        .onStart(() => scheduleOnRN(onPhase, 'started'))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          if (completed && translationX < -DELETE_DP) scheduleOnRN(onPhase, 'swipedAway');
          const back = withTiming(0, { duration: RETURN_MS }, () =>
            scheduleOnRN(onPhase, 'returned'),
          );
          // On its own, it would end at once for a row that was dragged all the way back.
          offset.set(withDelay(0, back));
        }),
    [enabled, offset, onPhase],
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
