import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

export interface DialogHostProps {
  title: string;
  /** Called on Escape, on Android's back button, and on a tap outside the dialog. */
  onClose: () => void;
  /** Set on a dialog that is mounted after the navigator, and that can open at any time. */
  isAtRoot?: boolean;
  children?: ReactNode;
}

/** Covers the window. React Native's Modal traps the keyboard focus, which Paper's does not. */
export function DialogHost({ title, onClose, isAtRoot, children }: DialogHostProps): ReactElement {
  // iOS never presents a Modal that opens while a picker, a share sheet or another Modal is up.
  if (isAtRoot && Platform.OS === 'ios') {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
