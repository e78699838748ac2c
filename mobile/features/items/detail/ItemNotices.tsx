import { isOversold } from '@booth/core/inventory/flags';
import type { ItemChange } from '@booth/core/inventory/plan';
import type { Item } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useSave } from '@/hooks/useSave';
import { useRefusalOf } from '@/hooks/useSync';
import { RemovalReasonChips } from '../actions/RemovalReasonChips';

/** What the vendor should know about the item, or may want to answer. */
export function ItemNotices({ item }: { item: Item }) {
  const navigation = useNavigation();
  const save = useSave();
  const refusal = useRefusalOf(item.id);

  async function change(fields: ItemChange) {
    const result = await save({ type: 'item.update', id: item.id, ...fields });
    if (!result.ok) showToast({ tone: 'red', message: result.refusal.message });
  }

  return (
    <>
      {refusal && (
        <Notice
          tone="red"
          title="This did not sync"
          message={refusal}
          action={{ label: 'Fix', onPress: () => navigation.navigate('ItemForm', { itemId: item.id }) }}
        />
      )}
      {isOversold(item) && (
        <Notice
          tone="amber"
          title="It has more sales than stock"
          message="The server was restored from a backup, and every device’s sales were kept. Delete a sale that was recorded twice, or add the stock that is missing."
        />
      )}
      {item.replacedSku && (
        <Notice
          tone="amber"
          title={`Its SKU is now ${item.sku}`}
          message={`Another item in this booth already had ${item.replacedSku}. If this one has a tag, print a new one.`}
          action={{ label: 'Got it', onPress: () => change({ replacedSku: null }) }}
        />
      )}
      {item.status === 'removed' && (
        <Card>
          <RemovalReasonChips
            value={item.removedReason}
            onChange={(removedReason) => change({ removedReason })}
          />
        </Card>
      )}
    </>
  );
}
