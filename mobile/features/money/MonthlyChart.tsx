import { isWithin, monthOf, type DayRange, type Month } from '@booth/core/calendar';
import { formatMonth } from '@booth/core/localTime';
import { lastChartMonth, twelveMonths } from '@booth/core/reports/months';
import type { ReportRows } from '@booth/core/reports/rows';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { Amount } from './Amount';
import { MonthBars } from './MonthBars';

const measures = [
  { value: 'salesCents', label: 'Sales' },
  { value: 'netCents', label: 'Net' },
  { value: 'afterExpensesCents', label: 'After expenses' },
] as const;

interface MonthlyChartProps {
  rows: ReportRows;
  range: DayRange;
  onOpenMonth: (month: Month) => void;
}

export function MonthlyChart({ rows, range, onOpenMonth }: MonthlyChartProps) {
  const today = useToday();
  const [measure, setMeasure] = useState<(typeof measures)[number]['value']>('netCents');
  const [asList, setAsList] = useState(false);
  const lastMonth = lastChartMonth(range, today);
  const months = twelveMonths(rows, lastMonth, today);
  const bars = months.map(({ month, [measure]: cents }) => ({
    month,
    cents,
    isChosen: isWithin(month, { from: monthOf(range.from), to: monthOf(range.to) }),
  }));
  return (
    <SectionCard
      title="Month by month"
      action={
        <IconButton
          icon={asList ? 'bar-chart-outline' : 'list-outline'}
          label={asList ? 'Show the months as bars' : 'Show the months as a list'}
          onPress={() => setAsList(!asList)}
        />
      }
    >
      <Segmented label="Figure to show" options={measures} value={measure} onChange={setMeasure} />
      {asList ? (
        <View>
          {[...bars].reverse().map(({ month, cents }) => (
            <Row
              key={month}
              title={formatMonth(month)}
              trailing={<Amount cents={cents} />}
              onPress={() => onOpenMonth(month)}
            />
          ))}
        </View>
      ) : (
        <MonthBars bars={bars} onOpenMonth={onOpenMonth} />
      )}
      <Text variant="hint" color="muted">
        12 months to {formatMonth(lastMonth)}. Tap one to open it.
      </Text>
    </SectionCard>
  );
}
