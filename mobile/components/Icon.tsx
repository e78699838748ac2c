import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName, Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondary', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return <Ionicons name={name} size={size} color={tone ? tones[tone].ink : colors[color]} aria-hidden />;
}
