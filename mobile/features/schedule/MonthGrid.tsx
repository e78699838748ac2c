import {
  addDays,
  daysBetween,
  monthOf,
  monthRange,
  weekdayOf,
  weekdays,
  type Day,
  type Month,
} from '@booth/core/calendar';
import { groupsOf } from '@booth/core/groups';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { barTextScale, radius } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

function weeksOf(month: Month): Day[][] {
  const { from, to } = monthRange(month);
  const first = addDays(from, -weekdayOf(from));
  const length = daysBetween(first, to) + weekdays.length - weekdayOf(to);
  return groupsOf(
    Array.from({ length }, (_, index) => addDays(first, index)),
    weekdays.length,
  );
}

/** Hidden from screen readers, because the list beneath it names every marked day. */
export function MonthGrid({ month, today, marked }: { month: Month; today: Day; marked: readonly Day[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={styles.week}>
        {weekdays.map((name) => (
          <Text
            key={name}
            variant="badge"
            color="muted"
            align="center"
            maxFontSizeMultiplier={barTextScale}
            style={styles.name}
          >
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <View key={day} style={styles.cell}>
              {monthOf(day) === month && (
                <View
                  style={[styles.day, marked.includes(day) && styles.marked, day === today && styles.today]}
                >
                  <Text
                    variant="label"
                    color={marked.includes(day) ? 'onPrimary' : 'text'}
                    maxFontSizeMultiplier={barTextScale}
                  >
                    {Number(day.slice(-2))}
                  </Text>
                </View>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  name: { flex: 1, marginBottom: 4 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 2 },
  day: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  marked: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.brandOrange },
}));
