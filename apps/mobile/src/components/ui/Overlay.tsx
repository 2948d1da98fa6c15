import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themedStyles } from '../../theme';
import { Direction } from './Direction';
import { coverToasts } from './toasts';

/** Null outside any overlay. */
export const OverlayContext = createContext<'opening' | 'open' | null>(null);

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const [state, setState] = useState<'opening' | 'open'>('opening');
  const nested = useContext(OverlayContext) !== null;
  useEffect(() => coverToasts(), []);
  useEffect(() => {
    // A new modal makes room only for a keyboard that opens after it.
    if (!nested) Keyboard.dismiss();
  }, [nested]);
  // A view that is flattened away would take its escape gesture with it.
  const content = (
    <Direction collapsable={false} onAccessibilityEscape={onClose}>
      {children}
    </Direction>
  );

  // One overlay on another shares its modal: iOS cannot close two modals at the same moment.
  if (nested) {
    return (
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setState('open')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <OverlayContext value={state}>{content}</OverlayContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
}));
