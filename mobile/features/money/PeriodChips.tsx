import { useState } from 'react';
import type { Day } from '@booth/core/calendar';
import { formatRange, periodNames, rangeOf, upToToday } from '@booth/core/reports/periods';
import type { NamedPeriod, Period } from '@booth/core/reports/periods';
import type { Choice } from '@/components/Chip';
import { ChipRow } from '@/components/ChoiceChips';
import { RangeSheet } from './RangeSheet';

type PeriodChoice = Choice<NamedPeriod | 'custom'>;

const namedChoices = Object.entries(periodNames).map(([value, label]) => ({ value, label }) as PeriodChoice);

interface PeriodChipsProps {
  period: Period;
  today: Day;
  onChange: (period: Period) => void;
}

export function PeriodChips({ period, today, onChange }: PeriodChipsProps) {
  const [choosingDays, setChoosingDays] = useState(false);
  const isNamed = typeof period === 'string';
  const custom: PeriodChoice = {
    value: 'custom',
    label: isNamed ? 'Custom' : formatRange(period),
    icon: 'calendar-outline',
  };
  return (
    <>
      <ChipRow<PeriodChoice['value']>
        label="Period"
        options={[...namedChoices, custom]}
        value={isNamed ? period : 'custom'}
        onChange={(value) => (value === 'custom' ? setChoosingDays(true) : onChange(value))}
      />
      {choosingDays && (
        <RangeSheet
          initial={upToToday(rangeOf(period, today), today)}
          today={today}
          onClose={() => setChoosingDays(false)}
          onChoose={(range) => {
            setChoosingDays(false);
            onChange(range);
          }}
        />
      )}
    </>
  );
}
