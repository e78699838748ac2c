import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useBooks } from '@/hooks/useBooks';
import { useAppSelector } from '@/hooks/useStore';
import { discardFailed } from '@/lib/store/writes';
import { dependantsOf, type OutboxEntry } from '@/lib/sync/entry';
import { describeChange } from './describeChange';
import { useRepair } from './useRepair';

const mostListed = 20;

export function DiscardSheet({ entry, onClose }: { entry: OutboxEntry; onClose: () => void }) {
  const books = useBooks();
  const dependants = dependantsOf(
    useAppSelector(({ sync }) => sync.outbox),
    entry.key,
  );
  const repair = useRepair();
  const canKeepSales =
    entry.command.type === 'item.create' && dependants.some(({ command }) => command.type === 'sale.create');

  function discard(sales: 'keep' | 'drop') {
    onClose();
    void repair(discardFailed(entry.key, sales));
  }

  const choices = (
    <>
      {canKeepSales && <Button label="Discard the item, keep its sales" onPress={() => discard('keep')} />}
      <Button
        label={dependants.length > 0 ? 'Discard all of these' : 'Discard change'}
        variant="danger"
        onPress={() => discard('drop')}
      />
    </>
  );
  return (
    <Sheet title="Discard this change?" onClose={onClose} footer={choices}>
      <Row {...describeChange(entry.command, books)} tone="red" />
      <Text color="secondary">
        {dependants.length > 0
          ? 'These depend on it, and cannot be sent without it:'
          : 'It is only on this device, so it cannot be brought back.'}
      </Text>
      {dependants.slice(0, mostListed).map(({ key, command }) => (
        <Row key={key} {...describeChange(command, books)} tone="amber" />
      ))}
      {dependants.length > mostListed && (
        <Text color="muted">And {dependants.length - mostListed} more.</Text>
      )}
    </Sheet>
  );
}
