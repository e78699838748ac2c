import { Notice } from '@/components/Notice';
import { useRepair } from '@/features/waiting/useRepair';
import { useAppSelector } from '@/hooks/useStore';
import { useRefusalOf } from '@/hooks/useSync';
import { keepSaleWithoutItem } from '@/lib/store/writes';
import { hasFailed } from '@/lib/sync/entry';

/** Draws nothing unless the server refused this sale. */
export function RefusedSale({ saleId }: { saleId: string }) {
  const repair = useRepair();
  const refusal = useRefusalOf(saleId);
  const failed = useAppSelector(({ sync }) =>
    sync.outbox.find((entry) => entry.command.id === saleId && hasFailed(entry)),
  );
  if (!refusal || !failed) return null;

  const keep = {
    label: 'Keep as a sale without the item',
    onPress: () => repair(keepSaleWithoutItem(failed.key)),
  };
  const isNewSale = failed.command.type === 'sale.create';
  const namesItem = failed.command.type === 'sale.create' && Boolean(failed.command.itemId);
  return (
    <Notice
      tone="red"
      title={isNewSale ? 'Not in your totals yet' : 'Your change was not accepted'}
      message={refusal}
      action={namesItem ? keep : undefined}
    />
  );
}
