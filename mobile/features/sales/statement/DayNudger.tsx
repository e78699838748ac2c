import { addDays, type Day } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';

/** A statement runs in date order, and stepping to its next day must not cost the keyboard. */
export function DayNudger({ day, max, onChange }: { day: Day; max: Day; onChange: (day: Day) => void }) {
  const [withoutYear] = formatDay(day).split(',');
  return (
    <Inline gap="xs">
      <IconButton icon="chevron-back" label="Previous day" onPress={() => onChange(addDays(day, -1))} />
      <Text variant="label" aria-live="polite">
        {withoutYear}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={day >= max}
        onPress={() => onChange(addDays(day, 1))}
      />
    </Inline>
  );
}
