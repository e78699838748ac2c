import { addMonths, monthOf, type Month, weekdayName } from '@booth/core/calendar';
import { formatDay, formatMonth, monthName } from '@booth/core/localTime';
import type { Mall } from '@booth/core/mall/records';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRows } from '@/hooks/useBooks';
import { useToday } from '@/hooks/useToday';
import { MonthGrid } from './MonthGrid';

export function WorkdayCalendar({ malls }: { malls: readonly Mall[] }) {
  const today = useToday();
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? monthOf(today);
  const mallNames = new Map(malls.map(({ id, name }) => [id, name]));
  const workdays = useRows('workdays')
    .filter(({ mallId }) => mallNames.has(mallId))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const inMonth = workdays.filter(({ date }) => monthOf(date) === month);
  const next = workdays.find(({ date }) => date >= today);
  return (
    <SectionCard
      title={formatMonth(month)}
      tone="blue"
      action={
        <Inline gap="xs">
          <IconButton
            icon="chevron-back"
            label="Earlier month"
            onPress={() => setChosen(addMonths(month, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label="Later month"
            onPress={() => setChosen(addMonths(month, 1))}
          />
        </Inline>
      }
    >
      <MonthGrid month={month} today={today} marked={inMonth.map(({ date }) => date)} />
      <Divider />
      {inMonth.length === 0 && <Text color="muted">No workdays in {monthName(month)}.</Text>}
      {inMonth.map(({ id, date, shift, mallId }) => (
        <Row
          key={id}
          icon={date < today ? 'time-outline' : 'calendar-outline'}
          tone={date < today ? 'slate' : 'blue'}
          title={`${weekdayName(date)}, ${formatDay(date)}`}
          hint={`${shift} · ${mallNames.get(mallId)}`}
        />
      ))}
      {next && monthOf(next.date) !== month && (
        <Button
          label={`Next workday: ${formatDay(next.date)}`}
          variant="outline"
          size="small"
          onPress={() => setChosen(monthOf(next.date))}
        />
      )}
    </SectionCard>
  );
}
