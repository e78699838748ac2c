import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const settle = { damping: 9, stiffness: 140, mass: 0.8 };
const widestDegrees = 18;

interface SwingProps {
  onTap: () => void;
  children: ReactNode;
}

/** Hangs its child like a price tag: it swings in, follows a sideways drag, and springs back. */
export function Swing(props: SwingProps) {
  // Starting the gesture and animation libraries takes twice as long as drawing the screen, so it comes second.
  const isReleased = useDeferredValue(true, false);
  return isReleased ? (
    <Swinging {...props} />
  ) : (
    <View style={[styles.hung, styles.raised]}>{props.children}</View>
  );
}

function Swinging({ onTap, children }: SwingProps) {
  const degrees = useSharedValue(-widestDegrees);
  useEffect(() => degrees.set(withSpring(0, settle)), [degrees]);

  const drag = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => {
      degrees.set(Math.max(-widestDegrees, Math.min(widestDegrees, -translationX / 8)));
    })
    .onFinalize(() => {
      degrees.set(withSpring(0, settle));
    });
  const tap = Gesture.Tap().runOnJS(true).onStart(onTap);
  const swing = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <Animated.View style={[styles.hung, swing]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { width: '100%' },
  hung: { transformOrigin: 'top' },
  raised: { transform: [{ rotate: `${-widestDegrees}deg` }] },
});
