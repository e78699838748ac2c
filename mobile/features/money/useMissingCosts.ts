import type { DayRange } from '@booth/core/calendar';
import { missingCosts } from '@booth/core/reports/missingCosts';
import { inBooths } from '@booth/core/reports/rows';
import { showToast } from '@/components/Toast';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useDraftForm } from '@/hooks/useDraftForm';
import { countOf } from '@booth/core/countOf';
import { useReportRows } from './useReportRows';

/** The costs to fill in, and one form for them all, whose fields are named by each item's or sale's id. */
export function useMissingCosts(range: DayRange, boothIds: string[]) {
  const unknown = missingCosts(useReportRows(boothIds.map((id) => ({ id }))), range);
  const isReachable = inBooths(useBoothScope().reachable);
  // A mall's own record of a sale is not the vendor's to change, and nor is anything at a mall they have left.
  const missing = unknown.filter(
    ({ latestSale }) =>
      isReachable(latestSale) && (latestSale.itemId !== null || latestSale.source === 'self'),
  );
  const form = useDraftForm<Record<string, string>>(`costs/${range.from}/${range.to}/${boothIds.join()}`, {});
  const typed = missing.filter(({ id }) => form.values[id]?.trim());

  async function save() {
    const saved = await form.submit((read) =>
      typed.map(({ id, latestSale }) => ({
        type: latestSale.itemId ? 'item.update' : 'sale.update',
        id,
        costCents: read.amount(id, form.values[id] ?? ''),
      })),
    );
    if (saved) showToast({ message: `${countOf(typed.length, 'cost')} saved` });
  }

  // The field at fault may be far up the list, so the footer names it too.
  const mistyped = typed.find(({ id }) => form.errors[id]);
  const problem = mistyped ? `Check the cost of “${mistyped.title}”.` : Object.values(form.errors)[0];
  return {
    missing,
    hasLocked: missing.length < unknown.length,
    form,
    typedCount: typed.length,
    mistyped,
    problem,
    save,
  };
}
