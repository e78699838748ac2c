import type { Sale } from '@booth/core/records';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { announce } from '@/lib/device/announce';

export function ReturnSheet({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  const money = useMoneyFormat();
  const today = useToday();
  const { values, errors, ...form } = useDraftForm(`return/${sale.id}`, {
    returnedOn: today,
    feeRefunded: false,
  });

  async function save() {
    if (!(await form.submit(() => ({ type: 'sale.update', id: sale.id, ...values })))) return;
    onClose();
    announce('Return recorded');
  }

  function cancel() {
    form.discard();
    onClose();
  }

  const { returnedOn: dayError, ...otherErrors } = errors;
  const [problem] = Object.values(otherErrors);
  return (
    <Sheet
      title="Record a return"
      onClose={cancel}
      footer={<Button label="Save return" busy={form.isSaving} onPress={save} />}
    >
      <Text color="secondary">
        {`${money(sale.priceCents)} comes off your sales on the day of the return${sale.itemId ? ', and the item goes back in stock' : ''}.`}
      </Text>
      <DayField
        label="Returned on"
        value={values.returnedOn}
        min={sale.soldOn}
        max={today}
        onChange={(returnedOn) => form.change({ returnedOn })}
        error={dayError}
      />
      {sale.feeCents > 0 && (
        <SwitchRow
          label="The fee came back"
          hint={`Switch on if the mall refunded its ${money(sale.feeCents)}.`}
          value={values.feeRefunded}
          onChange={(feeRefunded) => form.change({ feeRefunded })}
        />
      )}
      {problem && <Notice tone="red" message={problem} />}
    </Sheet>
  );
}
