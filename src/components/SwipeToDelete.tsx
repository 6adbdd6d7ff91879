import { createContext, memo, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  children: ReactNode;
}

// The content goes round the slider, which would otherwise set its gesture up again on each change.
const Content = createContext<ReactNode>(null);

function ContentSlot(): ReactNode {
  return useContext(Content);
}

const Slider = memo(function Slider({ swiping, onPhase }: Omit<Props, 'children'>): ReactElement {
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
    <View style={styles.row}>
      {swiping && (
        <View style={[StyleSheet.absoluteFill, styles.bin]}>
          <Icon name="trash-can-outline" color="onDark" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>
          <ContentSlot />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

/**
 * A row that follows a finger to the left and slides back. ReanimatedSwipeable does more than
 * this needs, and is too slow to mount for a list that changes as the user types.
 */
export function SwipeToDelete({ children, ...props }: Props): ReactElement {
  return (
    <Content value={children}>
      <Slider {...props} />
    </Content>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.md },
  bin: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.error,
  },
});
