import { daysBetween, weekdayName, type Day } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useToday } from '@/hooks/useToday';

const recentDays = ['Today', 'Yesterday'];

export function DayHeading({ day, amountCents }: { day: Day; amountCents: number }) {
  const money = useMoneyFormat();
  const name = recentDays[daysBetween(day, useToday())] ?? weekdayName(day);
  const title = `${name}, ${formatDay(day)}`;
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={`${title}: ${money(amountCents)}`}
      style={styles.heading}
    >
      <Text variant="label" color="secondary" style={styles.day}>
        {title}
      </Text>
      <Text variant="strong" color={amountCents < 0 ? 'danger' : 'secondary'}>
        {money(amountCents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: 6,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  day: { flex: 1 },
});
