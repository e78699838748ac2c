import { groupThousands } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import { unitsLeft } from '@booth/core/stock';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { showToast } from '@/components/Toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { ItemLine } from '../ItemLine';

export function AddStockSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const today = useToday();
  const form = useDraftForm(`stock/${item.id}`, { units: 1, addedOn: today });
  const { units, addedOn } = form.values;
  const { units: unitsError, addedOn: dayError, ...otherErrors } = form.errors;
  const [otherError] = Object.values(otherErrors);

  async function add() {
    if (
      !(await form.submit(() => ({ type: 'item.restock', id: item.id, restockId: form.id, units, addedOn })))
    )
      return;
    onClose();
    showToast({ message: `Added ${groupThousands(units)} to “${item.title}”` });
  }

  function cancel() {
    form.discard();
    onClose();
  }

  return (
    <Sheet
      title="Add stock"
      onClose={cancel}
      footer={<Button label="Add stock" busy={form.isSaving} onPress={add} />}
    >
      <ItemLine item={item} />
      {otherError && <Notice tone="red" message={otherError} />}
      <Stepper
        label="How many more"
        hint={`That makes ${groupThousands(unitsLeft(item) + units)} in stock.`}
        error={unitsError}
        value={units}
        onChange={(units) => form.change({ units })}
      />
      <DayField
        label="Day added"
        error={dayError}
        value={addedOn}
        max={today}
        onChange={(addedOn) => form.change({ addedOn })}
      />
    </Sheet>
  );
}
