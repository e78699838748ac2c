import { useState } from 'react';
import type { Day, DayRange } from '@booth/core/calendar';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Sheet } from '@/components/Sheet';

interface RangeSheetProps {
  initial: DayRange;
  today: Day;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ initial, today, onChoose, onClose }: RangeSheetProps) {
  const [from, setFrom] = useState(initial.from);
  const [to, setTo] = useState(initial.to);
  const fromError = from > today ? 'Choose today or an earlier day.' : null;
  const toError = !fromError && to < from ? 'The last day cannot be before the first.' : null;
  return (
    <Sheet
      title="Custom period"
      onClose={onClose}
      footer={
        <Button
          label="Show these days"
          disabled={Boolean(fromError ?? toError)}
          onPress={() => onChoose({ from, to })}
        />
      }
    >
      <DayField label="First day" value={from} max={today} error={fromError} onChange={setFrom} />
      <DayField label="Last day" value={to} error={toError} onChange={setTo} />
    </Sheet>
  );
}
