import { tagsOf } from '@booth/core/inventory/tags';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { ChangeRun, Run } from './run';

const blankFind = { title: '', price: '', photoUrl: null as string | null };

export type NextFind = ReturnType<typeof useNextFind>;

export function useNextFind(run: Run, changeRun: ChangeRun) {
  const form = useDraftForm('quickAdd/find', blankFind);
  const { title, price, photoUrl } = form.values;

  function add() {
    void changeRun(({ itemIds }) => ({ itemIds: [...new Set([...itemIds, form.id])] }));
    return form.submit((read) => ({
      type: 'item.create',
      id: form.id,
      boothId: run.boothId ?? '',
      title,
      priceCents: read.optionalAmount('priceCents', price) ?? 0,
      photoUrl,
      status: 'offBooth',
      source: run.source,
      acquiredOn: run.acquiredOn,
      tags: tagsOf(run.tags),
    }));
  }

  return { ...form, add, isBegun: Boolean(title.trim() || price.trim() || photoUrl) };
}
