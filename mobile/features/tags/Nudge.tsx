import { tagLimits } from '@booth/core/tags/plan';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';

const STEP_MM = 0.5;

const AXES = {
  across: {
    still: 'Not moved sideways',
    less: 'left',
    more: 'right',
    icons: ['arrow-back', 'arrow-forward'],
  },
  down: { still: 'Not moved up or down', less: 'up', more: 'down', icons: ['arrow-up', 'arrow-down'] },
} as const;

interface NudgeProps {
  axis: keyof typeof AXES;
  mm: number;
  onChange: (mm: number) => void;
}

export function Nudge({ axis, mm, onChange }: NudgeProps) {
  const { still, less, more, icons } = AXES[axis];
  return (
    <Inline>
      <IconButton
        icon={icons[0]}
        label={`Move ${less}`}
        variant="outline"
        disabled={mm <= -tagLimits.offsetMm}
        onPress={() => onChange(mm - STEP_MM)}
      />
      <Text align="center" aria-live="polite" style={styles.distance}>
        {mm === 0 ? still : `${Math.abs(mm)} mm ${mm < 0 ? less : more}`}
      </Text>
      <IconButton
        icon={icons[1]}
        label={`Move ${more}`}
        variant="outline"
        disabled={mm >= tagLimits.offsetMm}
        onPress={() => onChange(mm + STEP_MM)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ distance: { flex: 1 } });
