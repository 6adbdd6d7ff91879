import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { colors, radius } from './theme';

interface Props {
  /** Called once the row is swiped open. The row then slides back. */
  onSwiped(): void;
  /** True from the start of a drag until the row is back: letting go also counts as a press. */
  swipingRef: RefObject<boolean>;
  children: ReactNode;
}

function renderBin(): ReactElement {
  return (
    <View style={styles.bin}>
      <Icon name="trash-can-outline" color="onDark" />
    </View>
  );
}

export function SwipeToDelete({ onSwiped, swipingRef, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={row}
      renderRightActions={renderBin}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        swipingRef.current = true;
      }}
      onSwipeableClose={() => {
        swipingRef.current = false;
      }}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onSwiped();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  bin: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.error,
  },
});
