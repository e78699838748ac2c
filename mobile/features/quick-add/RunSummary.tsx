import { tagsOf } from '@booth/core/inventory/tags';
import { formatDay } from '@booth/core/localTime';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { CarriedOverFields } from './CarriedOverFields';
import type { ChangeRun, Run } from './run';

export function RunSummary({ run, boothName, change }: { run: Run; boothName: string; change: ChangeRun }) {
  const [isChanging, setIsChanging] = useState(false);
  const close = () => setIsChanging(false);
  const hint = [run.source.trim(), formatDay(run.acquiredOn), ...tagsOf(run.tags)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <Row
        title={boothName}
        hint={hint}
        trailing={
          <Button
            label="Change"
            spokenLabel="Change booth, source, day or tags"
            variant="plain"
            size="small"
            onPress={() => setIsChanging(true)}
          />
        }
      />
      <Sheet
        visible={isChanging}
        title="For the next finds"
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <Text color="secondary">Finds that are already added keep what they have.</Text>
        <CarriedOverFields values={run} onChange={change} />
      </Sheet>
    </Card>
  );
}
