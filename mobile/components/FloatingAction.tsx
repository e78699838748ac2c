import { StyleSheet, View } from 'react-native';
import { radius, shadow, space } from '@/constants/layout';
import { Button } from './Button';
import type { IconName } from './Icon';

interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A list's main action, and perhaps a second beside it. Pad the list's end with `floatingClearance`. */
export function FloatingAction({ secondary, ...main }: Action & { secondary?: Action }) {
  return (
    <View style={styles.corner}>
      {secondary && <Button {...secondary} variant="outline" style={styles.floating} />}
      <Button {...main} variant="accent" style={styles.floating} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  floating: {
    minHeight: 54,
    paddingHorizontal: space.gutter,
    borderRadius: radius.round,
    boxShadow: shadow.raised,
  },
});
