import type { Problem } from '@booth/core/wire';
import { Notice } from '@/components/Notice';
import { useRemedy } from '@/features/waiting/useRemedy';
import { useCountedSale } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useFailedEntry } from '@/hooks/useSync';
import type { OutboxEntry } from '@/lib/sync/entry';

/** Draws nothing unless the server refused this sale. */
export function RefusedSale({ saleId }: { saleId: string }) {
  const entry = useFailedEntry(saleId);
  return entry?.delivery.state === 'failed' && <Refusal entry={entry} problem={entry.delivery.problem} />;
}

function Refusal({ entry, problem }: { entry: OutboxEntry; problem: Problem }) {
  const remedy = useRemedy(entry);
  const money = useMoneyFormat();
  const counted = useCountedSale(entry.command.id);
  const advice = counted
    ? `It still counts as ${counted.quantity} for ${money(counted.priceCents)}${counted.returnedOn ? ', returned' : ''}.`
    : remedy?.advice;
  return (
    <Notice
      tone="red"
      title={entry.command.type === 'sale.create' ? 'Not in your totals yet' : 'Your change was not accepted'}
      message={advice ? `${problem.message} ${advice}` : problem.message}
      action={remedy}
    />
  );
}
