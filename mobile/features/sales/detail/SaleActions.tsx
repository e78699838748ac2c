import type { Sale } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useSave } from '@/hooks/useSave';
import { useSyncState } from '@/hooks/useSync';
import { ReturnSheet } from './ReturnSheet';

/** What a vendor can do to a sale that they recorded themselves. */
export function SaleActions({ sale }: { sale: Sale }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();
  const [isReturning, setIsReturning] = useState(false);
  const { id } = sale;
  // A returned sale takes no stock, so a return would slip a refused duplicate into the books.
  const isRefused = useSyncState(id) === 'failed';

  async function run(command: Command) {
    const result = await save(command);
    if (!result.ok) showToast({ message: result.refusal.message, tone: 'red' });
    return result.ok;
  }

  async function remove() {
    const restocks = sale.itemId !== null && sale.returnedOn === null;
    const isSure = await confirm({
      title: 'Delete this sale?',
      message: `It leaves your totals as if it never happened${restocks ? ', and the item goes back in stock' : ''}.`,
      confirmLabel: 'Delete',
      icon: 'trash-outline',
      tone: 'red',
    });
    if (!isSure || !(await run({ type: 'sale.delete', id }))) return;
    navigation.goBack();
    showToast({ message: 'Sale deleted' });
  }

  return (
    <Card>
      {sale.itemId === null && (
        <Row
          icon="link-outline"
          tone="purple"
          title="Link to an item"
          hint="Takes it out of stock and uses its cost"
          onPress={() => navigation.navigate('SaleForm', { saleId: id, isLinking: true })}
        />
      )}
      {sale.returnedOn ? (
        <Row
          icon="arrow-redo-outline"
          tone="amber"
          title="Take the return back"
          hint="The sale counts again"
          onPress={() => run({ type: 'sale.update', id, returnedOn: null })}
        />
      ) : (
        <Row
          icon="arrow-undo-outline"
          tone="amber"
          title="Record a return"
          hint={isRefused ? 'Once the sale is accepted' : 'The buyer brought it back'}
          disabled={isRefused}
          onPress={() => setIsReturning(true)}
        />
      )}
      <Row
        icon="trash-outline"
        tone="red"
        title="Delete sale"
        hint="It was entered by mistake"
        onPress={remove}
      />
      {isReturning && <ReturnSheet sale={sale} onClose={() => setIsReturning(false)} />}
    </Card>
  );
}
