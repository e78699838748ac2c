import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, touchTarget } from '@/constants/layout';
import { groundStyle, squareStyle } from '@/constants/sheetStyles';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'round' | 'square';
}

export function IconDisc({ icon, tone = 'primary', size = touchTarget, shape = 'round' }: IconDiscProps) {
  const { ground } = useTheme().tones[tone];
  return (
    <View style={[styles.disc, styles[shape], squareStyle(size), groundStyle(ground)]}>
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radius.round },
  square: { borderRadius: radius.field },
});
