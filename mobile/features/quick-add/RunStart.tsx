import { noTags } from '@booth/core/inventory/tags';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { CarriedOverFields } from './CarriedOverFields';
import type { CarriedOver, Run } from './run';

export function RunStart({ onStart }: { onStart: (run: Run) => void }) {
  const { open, selected, hasMallBooth } = useBoothScope();
  const [triedToStart, setTriedToStart] = useState(false);
  const { values, change, discard } = useDraftForm<CarriedOver>('quickAdd/start', {
    boothId: hasMallBooth ? null : (selected?.id ?? null),
    source: '',
    acquiredOn: useToday(),
    tags: noTags,
  });
  const hasBooth = open.some(({ id }) => id === values.boothId);

  function start() {
    if (!hasBooth) return setTriedToStart(true);
    onStart({ ...values, itemIds: [], typedPrices: {}, lot: null });
    discard();
  }

  return (
    <Screen
      title="Quick add"
      subtitle="Many finds, even with no signal"
      footer={<Button label="Start adding" icon="flash-outline" onPress={start} />}
    >
      <CarriedOverFields
        values={values}
        onChange={change}
        boothError={triedToStart && !hasBooth ? 'Choose a booth.' : undefined}
      />
    </Screen>
  );
}
