import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A layer above every screen. iOS refuses to present a modal, picker or share sheet while another modal is
 * open or closing, which is just what a sheet's actions do, so there the layer is a plain view on the window.
 * It stays above whatever the system presents, so close it first.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => {
    // A keyboard that is already up would stay, and cover the sheet.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
