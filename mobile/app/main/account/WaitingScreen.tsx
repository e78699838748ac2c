import { needsChecking } from '@booth/core/inventory/flags';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { FailedChange } from '@/features/waiting/FailedChange';
import { linkTrouble } from '@/features/waiting/linkTrouble';
import { ItemToCheck } from '@/features/waiting/ItemToCheck';
import { useWaitingSummary } from '@/features/waiting/useWaitingSummary';
import { PendingChange, PhotoChange } from '@/features/waiting/WaitingCards';
import { useAppSelector } from '@/hooks/useStore';
import { usePullToRefresh } from '@/hooks/useSync';
import { heldEntries, isPending, rowHeldUpBy } from '@/lib/sync/entry';

const cardsPerStep = 30;

export default function WaitingScreen() {
  const { books, outbox, photos, link, hasUnreadableChanges } = useAppSelector(({ sync }) => sync);
  const { words } = useWaitingSummary();
  const { refreshing, onRefresh } = usePullToRefresh();
  const [shown, setShown] = useState(cardsPerStep);
  const trouble = linkTrouble[link];
  const held = heldEntries(outbox, rowHeldUpBy);

  const cards = [
    ...outbox.flatMap((entry) =>
      entry.delivery.state === 'failed' ? (
        <FailedChange key={entry.key} entry={entry} problem={entry.delivery.problem} />
      ) : (
        []
      ),
    ),
    ...books
      .list('items')
      .flatMap((item) => (needsChecking(item) ? <ItemToCheck key={item.id} item={item} /> : [])),
    ...photos.map((photo) => <PhotoChange key={photo.id} photo={photo} />),
    ...outbox
      .filter(isPending)
      .map((entry) => <PendingChange key={entry.key} entry={entry} isHeld={held.has(entry)} />),
  ];

  return (
    <Screen
      title="Waiting to sync"
      subtitle={words}
      footer={<Button label="Sync now" icon="sync" variant="outline" busy={refreshing} onPress={onRefresh} />}
    >
      {trouble && <Notice tone="amber" icon="cloud-offline-outline" {...trouble} />}
      {hasUnreadableChanges && (
        <Notice
          tone="red"
          message="Some saved changes could not be read from this device. They are kept: close the app and open it again."
        />
      )}
      {cards.slice(0, shown)}
      {cards.length > shown && (
        <Button
          label={`Show more (${cards.length - shown} left)`}
          variant="plain"
          onPress={() => setShown(shown + cardsPerStep)}
        />
      )}
      {cards.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing is waiting"
          hint="All that you saved has reached the server."
        />
      )}
    </Screen>
  );
}
