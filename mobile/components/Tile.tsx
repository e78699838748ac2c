import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { Card } from './Card';
import { Hint } from './Hint';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface TileProps {
  icon: IconName;
  tone: Tone;
  figure: string;
  label: string;
  hint?: string;
  onPress?: () => void;
}

/** One figure. Lay several out with `Columns`. */
export function Tile({ icon, tone, figure, label, hint, onPress }: TileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.top}>
        <IconDisc icon={icon} tone={tone} size={34} shape="square" />
        <Text variant="label" color="muted" style={styles.label}>
          {label}
        </Text>
      </View>
      <View>
        <Text variant={figure.length > 10 ? 'strong' : 'title'}>{figure}</Text>
        <Hint text={hint} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm, padding: space.md },
  // Room for a label of two lines, so that neighbouring figures stay level.
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 40 },
  label: { flex: 1 },
});
