import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/Photo';
import { space } from '@/constants/layout';
import { unzoomed, zoomed, type Point } from './zoom';

const middle: Point = { x: 0, y: 0 };
const doubleTapMs = 300;

/** The fingers on the photo: how many, their midpoint and how far apart. */
interface Grip extends Point {
  fingers: number;
  spread: number;
}

/** Pinch, drag or double-tap. The buttons do the same for a mouse or a screen reader. */
export function ZoomingPhoto({ url, label }: { url: string; label: string }) {
  const [zoom, setZoom] = useState(unzoomed);
  const [frame, setFrame] = useState<Point>(middle);
  const lastGrip = useRef<Grip | null>(null);
  const lastTapAt = useRef(0);

  function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
    const [a = nativeEvent, b = a] = nativeEvent.touches;
    return {
      fingers: nativeEvent.touches.length,
      x: (a.locationX + b.locationX - frame.x) / 2,
      y: (a.locationY + b.locationY - frame.y) / 2,
      spread: Math.hypot(a.locationX - b.locationX, a.locationY - b.locationY) || 1,
    };
  }

  function touch(event: GestureResponderEvent) {
    const grip = gripOf(event);
    const { timestamp } = event.nativeEvent;
    const isDoubleTap = timestamp - lastTapAt.current < doubleTapMs;
    if (isDoubleTap) setZoom(zoom.scale > 1 ? unzoomed : zoomed(zoom, 2.5, grip, grip, frame));
    lastTapAt.current = isDoubleTap ? 0 : timestamp;
    lastGrip.current = grip;
  }

  function move(event: GestureResponderEvent) {
    const [before, grip] = [lastGrip.current, gripOf(event)];
    lastGrip.current = grip;
    if (before?.fingers !== grip.fingers) return;
    setZoom((latest) => zoomed(latest, grip.spread / before.spread, before, grip, frame));
  }

  const step = (factor: number) => setZoom(zoomed(zoom, factor, middle, middle, frame));
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ x: layout.width, y: layout.height })}
    >
      <Photo url={url} size="full" fit="contain" label={label} style={[styles.photo, { transform }]} />
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={touch}
        onResponderMove={move}
      />
      <View style={styles.buttons}>
        <IconButton
          icon="remove"
          label="Zoom out"
          variant="outline"
          disabled={zoom.scale === 1}
          onPress={() => step(0.5)}
        />
        <IconButton icon="add" label="Zoom in" variant="outline" onPress={() => step(2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, borderRadius: 0 },
  buttons: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    flexDirection: 'row',
    gap: space.sm,
  },
});
