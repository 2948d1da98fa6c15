import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themedStyles } from '../../theme';
import { Direction } from './Direction';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

interface OverlayOptions {
  /** A tap outside does not close it. */
  firm?: boolean;
  /** Another overlay lies on top of this one. */
  covered?: boolean;
}

/** Covers the screen for as long as it is mounted. */
export function Overlay({
  title,
  onClose,
  firm,
  covered,
  children,
}: OverlayProps & OverlayOptions): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={useStyles().backdrop}>
          <Direction onAccessibilityEscape={onClose}>
            {!firm && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                style={StyleSheet.absoluteFill}
              />
            )}
            {children}
          </Direction>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
}));
