import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { prepareBarcodeDecoder } from './barcodeDecoder';
import { onForeground } from './lifecycle';

prepareBarcodeDecoder();

export interface BarcodeCameraProps {
  onScan: (code: string) => void;
  /** Shown in the camera's place when it is refused or missing. */
  unavailable: ReactNode;
}

const sameCodePauseMs = 2000;

export default function BarcodeCamera({ onScan, unavailable }: BarcodeCameraProps) {
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const last = useRef({ code: '', at: 0 });
  useEffect(() => onForeground(() => void checkPermission()), [checkPermission]);

  // The camera reports a code on every frame for as long as it is in view.
  function report({ data: code }: { data: string }) {
    const repeated = code === last.current.code && Date.now() - last.current.at < sameCodePauseMs;
    last.current = { code, at: Date.now() };
    if (!repeated) onScan(code);
  }

  if (!permission) return null;
  if (!permission.granted || broken) return unavailable;
  return (
    <CameraView
      style={styles.camera}
      barcodeScannerSettings={{ barcodeTypes: ['code128', 'qr', 'code39', 'ean13', 'upc_a'] }}
      onBarcodeScanned={report}
      onMountError={() => setBroken(true)}
    />
  );
}

const styles = StyleSheet.create({ camera: { height: 260 } });
