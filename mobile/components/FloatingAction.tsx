import { StyleSheet } from 'react-native';
import { radius, shadow, space } from '@/constants/layout';
import { Button } from './Button';
import type { IconName } from './Icon';

/** A list's main action, for a page's `floating`. Pad the list's end with `floatingClearance`. */
export function FloatingAction(action: { label: string; icon: IconName; onPress: () => void }) {
  return <Button {...action} variant="accent" style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    alignSelf: 'flex-end',
    minHeight: 54,
    paddingHorizontal: space.gutter,
    borderRadius: radius.round,
    boxShadow: shadow.raised,
  },
});
