import type { Item } from '@booth/core/records';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { newFindDraft } from '../list/UnfinishedFind';
import { commandsToEdit, commandToAdd, valuesOf, valuesOfCopy, type ItemValues } from './itemValues';

export type ItemForm = DraftForm<ItemValues>;

export interface ItemFormSubject {
  /** The item being edited. */
  item?: Item;
  /** The item being duplicated. */
  original?: Item;
  boothId?: string;
}

export function useItemForm({ item, original, boothId }: ItemFormSubject) {
  const today = useToday();
  const { open, selected, hasMallBooth } = useBoothScope();

  const likelyId = boothId ?? original?.boothId ?? selected?.id;
  const settledId = hasMallBooth ? undefined : open.find(({ id }) => id === likelyId)?.id;

  const initial = original ? valuesOfCopy(original, today) : valuesOf(item, today);
  const draftName = item ? `item/${item.id}` : original ? `item/copy/${original.id}` : newFindDraft;
  const form = useDraftForm(draftName, { ...initial, boothId: item?.boothId ?? settledId ?? null });

  return {
    form,
    asksForBooth: !item && (settledId === undefined || form.values.boothId !== settledId),
    save: (onSaved: () => void) =>
      form.submit(
        (read) => (item ? commandsToEdit(item, form.values, read) : commandToAdd(form.id, form.values, read)),
        onSaved,
      ),
  };
}
