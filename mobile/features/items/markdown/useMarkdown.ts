import { markedDownPrice, planMarkdown, type Markdown } from '@booth/core/inventory/markdown';
import type { Item } from '@booth/core/records';
import { isInStock, unitsLeft } from '@booth/core/stock';
import { useMemo, useRef, useState } from 'react';
import { FieldReader } from '@/lib/forms/fieldReader';
import { useRunPlan } from '../actions/useRunPlan';
import { toggled } from '../toggled';
import { useItemsById } from '../useItemsById';
import type { TypedMarkdown } from './MarkdownControls';

function readMarkdown({ percent: text, wholeAmounts }: TypedMarkdown): Markdown | null {
  const percent = new FieldReader().percent('percent', text);
  return percent >= 1 && percent <= 99 ? { percent, wholeAmounts } : null;
}

/** How many prices would change, and the asking value of those items before and after. */
function previewOf(items: readonly Item[], markdown: Markdown | null) {
  const preview = { count: 0, beforeCents: 0, afterCents: 0 };
  for (const item of items) {
    const cents = markdown && markedDownPrice(item, markdown);
    if (typeof cents !== 'number') continue;
    preview.count += 1;
    preview.beforeCents += item.priceCents * unitsLeft(item);
    preview.afterCents += cents * unitsLeft(item);
  }
  return preview;
}

export function useMarkdown(itemIds: readonly string[], onSaved: () => void) {
  const { runPlan } = useRunPlan();
  const [typed, setTyped] = useState<TypedMarkdown>({ percent: '20', wholeAmounts: false });
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const latest = useItemsById(itemIds);
  // Prices follow other phones until the vendor confirms. After that, the preview would mark the new ones down again.
  const [confirmed, setConfirmed] = useState<readonly Item[] | null>(null);
  // State alone would let a double tap take the percentage off twice.
  const isApplying = useRef(false);

  const chosen = confirmed ?? latest;
  // The compiler would remake all three together, and a new `markdown` draws every line again.
  const items = useMemo(() => chosen.filter(isInStock), [chosen]);
  const markdown = useMemo(() => readMarkdown(typed), [typed]);
  const ticked = useMemo(() => items.filter(({ id }) => !unticked.has(id)), [items, unticked]);

  async function apply() {
    if (!markdown || isApplying.current) return;
    isApplying.current = true;
    setConfirmed(chosen);
    const wasSaved = await runPlan(planMarkdown(ticked, markdown), {
      done: (what) => `Marked down ${what} by ${markdown.percent}%`,
      canUndo: true,
      onSaved,
    });
    isApplying.current = wasSaved;
    if (!wasSaved) setConfirmed(null);
  }

  return {
    items,
    leftOut: chosen.filter((item) => !isInStock(item)),
    typed,
    setTyped,
    markdown,
    error: markdown ? undefined : 'Enter a percentage from 1 to 99.',
    unticked,
    toggle: (itemId: string) => setUnticked((ids) => toggled(ids, itemId)),
    preview: previewOf(ticked, markdown),
    isSaving: confirmed !== null,
    apply,
  };
}
