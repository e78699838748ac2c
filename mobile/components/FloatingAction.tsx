import { radius, shadow, space } from '@/constants/layout';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';

interface FloatingActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A list's main action. Pad the list's end with `floatingClearance`. */
export function FloatingAction(props: FloatingActionProps) {
  return <Button {...props} variant="accent" style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    minHeight: 54,
    paddingHorizontal: 20,
    borderRadius: radius.round,
    boxShadow: shadow.raised,
  },
});
