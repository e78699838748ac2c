import type { Problem } from '@booth/core/wire';
import { Notice } from '@/components/Notice';
import { useRemedy } from '@/features/waiting/useRemedy';
import { useAppSelector } from '@/hooks/useStore';
import { hasFailed, type OutboxEntry } from '@/lib/sync/entry';

/** Draws nothing unless the server refused this sale. */
export function RefusedSale({ saleId }: { saleId: string }) {
  const entry = useAppSelector(({ sync }) =>
    sync.outbox.find((waiting) => waiting.command.id === saleId && hasFailed(waiting)),
  );
  return entry?.delivery.state === 'failed' && <Refusal entry={entry} problem={entry.delivery.problem} />;
}

function Refusal({ entry, problem }: { entry: OutboxEntry; problem: Problem }) {
  const remedy = useRemedy(entry);
  return (
    <Notice
      tone="red"
      title={entry.command.type === 'sale.create' ? 'Not in your totals yet' : 'Your change was not accepted'}
      message={remedy?.caution ? `${problem.message} ${remedy.caution}` : problem.message}
      action={remedy}
    />
  );
}
