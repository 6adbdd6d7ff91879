import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { layout } from './layout';

/** Enough for a field's error and the two readings that it may offer. */
const ROOM_FOR_AN_ERROR = 110;

interface Props extends ScrollViewProps {
  /** How much of what lies under the focused field stays above the keyboard. */
  roomBelowField?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function FormPage({ roomBelowField = ROOM_FOR_AN_ERROR, ...props }: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={roomBelowField}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      {...props}
      contentContainerStyle={[layout.column, layout.page, props.contentContainerStyle]}
    />
  );
}
