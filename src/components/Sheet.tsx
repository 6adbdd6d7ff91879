import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetTitle } from './SheetTitle';
import { colors, radius, space } from './theme';

interface Props {
  title: string;
  onClose(): void;
  /** A stray tap outside leaves it open, so that typed text is not lost. */
  holdsText?: boolean;
  children: ReactNode;
}

/**
 * A dialog at the bottom of the screen, open while it is mounted. A flow of several steps changes
 * the children of one Sheet, because iOS freezes when a modal opens while another is closing.
 */
export function Sheet({ title, onClose, holdsText, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Modal
      isVisible
      role="dialog"
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropTransitionInTiming={120}
      backdropOpacity={0.45}
      onBackButtonPress={onClose}
      // In a browser, the library's own backdrop reads a ref in a way that React 19 reports.
      customBackdrop={
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => !holdsText}
          onResponderRelease={onClose}
        />
      }
      style={[styles.modal, { paddingTop: insets.top + space.lg, paddingBottom: keyboardHeight }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.sheet}
        contentContainerStyle={[
          styles.content,
          keyboardHeight === 0 && { paddingBottom: insets.bottom + space.lg },
        ]}
      >
        <SheetTitle title={title} onClose={onClose} />
        {children}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.text },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 430,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
