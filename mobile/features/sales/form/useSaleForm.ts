import type { Item, Sale } from '@booth/core/records';
import { unitsLeft } from '@booth/core/stock';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCountedSale, useRow } from '@/hooks/useBooks';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import { announce } from '@/lib/device/announce';
import { editSale, recordSale } from './saleCommands';
import { amountsAtQuantity, blankEntry, entryOf, noRates, readEntry } from './saleEntry';

export interface SaleStart {
  /** The sale being edited. */
  sale?: Sale;
  /** The edit is to give a free-text sale its item, so the search starts empty. */
  isLinking?: boolean;
  itemId?: string;
  /** Empty when the vendor has yet to choose. */
  boothId: string;
}

export function useSaleForm({ sale, isLinking, itemId, boothId }: SaleStart) {
  const navigation = useNavigation();
  const today = useToday();
  const firstRates = useRow('booths', boothId) ?? noRates;
  const form = useDraftForm(`sale/${sale?.id ?? itemId ?? boothId}`, {
    ...(sale ? entryOf(sale, firstRates) : { ...blankEntry(today), itemId: itemId ?? null }),
    ...(isLinking && { freeTitle: '' }),
    boothId,
  });
  const allowLeaving = useLeaveGuard(form.isDirty, form.discard);
  const item = useRow('items', form.values.itemId);
  const booth = useRow('booths', form.values.boothId);
  const counted = useCountedSale(sale?.id);

  // A sale being linked has its amounts from the statement, and only its count is still to be told.
  const changeQuantity = (quantity: number) =>
    form.change({ quantity, ...(sale && !isLinking && amountsAtQuantity(sale, form.values, quantity)) });

  function leave() {
    allowLeaving();
    if (sale) {
      navigation.goBack();
      announce('Sale updated');
    } else {
      navigation.dispatch(StackActions.replace('Celebration', { saleIds: [form.id] }));
    }
  }

  const save = () =>
    form.submit((read) => {
      const figures = {
        ...readEntry(read, form.values, item, booth ?? noRates),
        boothId: form.values.boothId,
      };
      return sale ? editSale(sale, figures, new Date()) : recordSale({ ...figures, id: form.id }, new Date());
    }, leave);

  /** The units that the sale being edited holds are its own to use again. */
  const unitsFree = (candidate: Item) =>
    unitsLeft(candidate) + (counted?.itemId === candidate.id && !counted.returnedOn ? counted.quantity : 0);

  return { form, item, booth, today, unitsFree, changeQuantity, save };
}
