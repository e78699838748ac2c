import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Inline } from '@/components/Stack';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { useBooks, useRow } from '@/hooks/useBooks';
import { retryPhotos } from '@/lib/store/writes';
import type { OutboxEntry } from '@/lib/sync/entry';
import type { WaitingPhoto } from '@/lib/sync/photoQueue';
import { describeChange } from './describeChange';
import { useRepair } from './useRepair';

export function PendingChange({ entry, isHeld }: { entry: OutboxEntry; isHeld: boolean }) {
  const hint = isHeld ? 'Waits for a failed change above' : 'Saved on this device';
  return (
    <Card>
      <Row
        {...describeChange(entry.command, useBooks())}
        hint={hint}
        tone="amber"
        trailing={<SyncMark state="pending" />}
      />
    </Card>
  );
}

export function PhotoChange({ photo: { itemId, problem } }: { photo: WaitingPhoto }) {
  const item = useRow('items', itemId);
  const navigation = useNavigation();
  const repair = useRepair();
  return (
    <Card>
      <Row
        title={`Photo: ${item?.title ?? 'deleted item'}`}
        hint={problem ? undefined : 'Uploads after its item'}
        icon="image-outline"
        tone={problem ? 'red' : 'amber'}
        trailing={<SyncMark state={problem ? 'failed' : 'pending'} />}
      />
      {problem && (
        <>
          <Text tone="red">{problem}</Text>
          <Inline>
            <Button
              label="Fix"
              variant="outline"
              size="small"
              icon="create-outline"
              onPress={() => navigation.navigate('ItemForm', { itemId })}
            />
            <Button label="Try again" variant="outline" size="small" onPress={() => repair(retryPhotos())} />
          </Inline>
        </>
      )}
    </Card>
  );
}
