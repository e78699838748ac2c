import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Overlay } from '@/lib/device/Overlay';
import { TroubleToastSpot } from './Toast';

interface BackdropProps {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen behind a sheet or dialog, and closes it on a tap outside. */
export function Backdrop({ label, position, onClose, children }: BackdropProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, styles[position], { paddingTop: top + space.lg }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
          <View style={[styles.toast, { top: top + space.sm }]}>
            <TroubleToastSpot />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center' },
  toast: { position: 'absolute', left: space.gutter, right: space.gutter, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: space.lg },
}));
