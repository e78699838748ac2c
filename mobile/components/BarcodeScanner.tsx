import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/layout';
import { openSettings } from '@/lib/device/openSettings';
import { Loading } from './Loading';
import { Notice } from './Notice';

const BarcodeCamera = lazy(() => import('@/lib/device/BarcodeCamera'));

/** A live camera view that reports each tag once. It asks for the camera when it appears. */
export function BarcodeScanner({ onScan }: { onScan: (code: string) => void }) {
  const unavailable = (
    <Notice
      tone="amber"
      icon="camera-outline"
      message="The camera is not available. Allow it for this app, or type the SKU instead."
      action={openSettings ? { label: 'Open Settings', onPress: openSettings } : undefined}
    />
  );
  return (
    <View style={styles.frame}>
      <Suspense fallback={<Loading label="Starting the camera" />}>
        <BarcodeCamera onScan={onScan} unavailable={unavailable} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radius.button } });
