import { View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  progress: { alignSelf: 'stretch', gap: space.sm },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.brandOrange },
}));
