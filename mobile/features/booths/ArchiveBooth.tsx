import { itemCount } from '@booth/core/inventory/words';
import type { Booth } from '@booth/core/records';
import { isInStock } from '@booth/core/stock';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useSave } from '@/hooks/useSave';
import { useAppStore } from '@/hooks/useStore';

export function ArchiveBooth({ booth, onDone }: { booth: Booth; onDone: () => void }) {
  const save = useSave();
  const store = useAppStore();
  const confirm = useConfirm();

  async function setArchived(archived: boolean) {
    const result = await save({ type: 'booth.update', id: booth.id, archived });
    if (!result.ok) return showToast({ message: result.refusal.message, tone: 'red' });
    showToast({ message: `${booth.name} is ${archived ? 'archived' : 'back'}` });
    onDone();
  }

  async function archive() {
    const items = store.getState().sync.books.list('items');
    const unsold = items.filter((item) => item.boothId === booth.id && isInStock(item)).length;
    const stock = unsold > 0 ? `It still has ${itemCount(unsold)} in stock. ` : '';
    const agreed = await confirm({
      title: `Archive ${booth.name}?`,
      message: `${stock}Once archived, it takes no new items or sales. Its past stays in “All booths”, and you can bring it back.`,
      confirmLabel: 'Archive',
      icon: 'archive-outline',
    });
    if (agreed) await setArchived(true);
  }

  return (
    <Card>
      {booth.archived ? (
        <Row
          icon="arrow-undo-outline"
          tone="green"
          title="Bring booth back"
          hint="Add items and sales to it again"
          onPress={() => setArchived(false)}
        />
      ) : (
        <Row
          icon="archive-outline"
          tone="slate"
          title="Archive booth"
          hint="For a booth that you have given up"
          onPress={archive}
        />
      )}
    </Card>
  );
}
