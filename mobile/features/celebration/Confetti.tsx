import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { darkTheme } from '@/constants/colors';

const { tones, colors } = darkTheme;
const paperColors = [colors.brandOrange, tones.amber.ink, tones.green.ink, tones.purple.ink, tones.blue.ink];

const pieceCount = 36;
const flightMs = 2400;

/** From 0 to 1, and the same on every render. Plain multiples would put the pieces in rows. */
const scatter = (index: number, step: number) => ((index + 1) ** 2 * step) % 1;

function Piece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { width, height } = useWindowDimensions();
  const reach = (scatter(index, 0.618) - 0.5) * Math.min(width, 700) * 1.2;
  const lift = (0.2 + scatter(index, 0.414) * 0.3) * height;
  const turns = (scatter(index, 0.732) - 0.5) * 6;
  const flight = useAnimatedStyle(() => {
    const time = progress.get();
    const thrown = 1 - (1 - time) ** 5;
    return {
      opacity: Math.min(1, (1 - time) * 4),
      transform: [
        { translateX: reach * thrown },
        { translateY: height * time * time * 0.9 - lift * thrown },
        { rotate: `${turns * time * 360}deg` },
      ],
    };
  });
  const backgroundColor = paperColors[index % paperColors.length];
  return <Animated.View style={[index % 3 === 0 ? styles.dot : styles.strip, { backgroundColor }, flight]} />;
}

/** One burst from the middle of the screen. A new key throws another. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: flightMs, easing: Easing.linear })), [progress]);
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      {Array.from({ length: pieceCount }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  strip: { position: 'absolute', width: 8, height: 16, borderRadius: 2 },
  dot: { position: 'absolute', width: 10, height: 10, borderRadius: 5 },
});
