import type { Booth } from '../records';
import type { CommandOf } from '../schemas/commands';
import { patched, type Run } from './run';

/** A booth that the caller may still write to. */
export function ownBooth(run: Run, boothId: string): Booth {
  const booth = run.existing('booths', boothId, 'boothId');
  if (booth.mallId && !run.context.mall) {
    const isMember = run.ledger.rowsAt('memberships', booth.mallId).some(({ status }) => status === 'active');
    if (!isMember)
      run.refuse('forbidden', 'Your access to this mall has ended. Ask the mall for a new code.');
  }
  return booth;
}

/** A booth that takes new items and sales. */
export function openBooth(run: Run, boothId: string): Booth {
  const booth = ownBooth(run, boothId);
  if (booth.archived) {
    const remedy = booth.mallId
      ? 'Choose another booth.'
      : 'Bring it back in Account, or choose another booth.';
    run.refuse('not_allowed', `${booth.name} is archived. ${remedy}`, 'boothId');
  }
  return booth;
}

export function requireIndependent(run: Run, booth: Booth, message: string): void {
  if (booth.mallId) run.refuse('forbidden', message);
}

export function createBooth(run: Run, command: CommandOf<'booth.create'>): void {
  run.put('booths', {
    ...run.fresh('booths', command.id),
    name: command.name,
    label: command.label ?? null,
    mallId: null,
    vendorUserId: run.context.userId,
    archived: false,
    commissionPct: command.commissionPct ?? 0,
    cardFeePct: command.cardFeePct ?? 0,
  });
}

export function updateBooth(run: Run, command: CommandOf<'booth.update'>): void {
  const booth = ownBooth(run, command.id);
  requireIndependent(run, booth, 'Only the mall can change one of its booths.');
  run.put('booths', patched(booth, command));
}
