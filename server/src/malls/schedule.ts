import { creditBalance } from '@booth/core/mall/credits';
import type { ScheduleReply } from '@booth/core/mall/wire';
import type { Db } from '../db/tables';
import { readBooks } from '../ledger/read';

/** The caller's own workdays and credits, at the malls that have them turned on. */
export async function scheduleOf(db: Db, userId: string): Promise<ScheduleReply> {
  const books = await readBooks(db, userId, ['memberships', 'booths', 'workdays', 'workCredits', 'rents']);
  const mallsWith = (feature: 'scheduleEnabled' | 'workCreditsEnabled') =>
    new Set<string | null>(
      books.memberships
        .filter(({ status, mall }) => status === 'active' && mall[feature])
        .map(({ mallId }) => mallId),
    );
  const scheduling = mallsWith('scheduleEnabled');
  const crediting = mallsWith('workCreditsEnabled');

  const creditedBooths = new Set(
    books.booths.filter(({ mallId }) => crediting.has(mallId)).map(({ id }) => id),
  );
  const isCredited = ({ boothId }: { boothId: string }) => creditedBooths.has(boothId);
  const workCredits = books.workCredits.filter(isCredited);
  return {
    enabled: scheduling.size > 0,
    workdays: books.workdays
      .filter(({ mallId }) => scheduling.has(mallId))
      .sort((a, b) => a.date.localeCompare(b.date)),
    workCredits,
    creditBalanceCents: creditBalance(workCredits, books.rents.filter(isCredited)),
  };
}
