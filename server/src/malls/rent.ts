import { randomUUID } from 'node:crypto';
import { formatDay, formatMonth } from '@booth/core/localTime';
import { creditBalance } from '@booth/core/mall/credits';
import type { Rent, WorkCredit } from '@booth/core/mall/records';
import type { newCreditSchema, rentChangeSchema, rentSchema } from '@booth/core/mall/schemas';
import { plainAmount } from '@booth/core/money';
import { newRow, type Booth } from '@booth/core/records';
import type { z } from 'zod';
import { notAllowed, type Desk } from './desk';
import { feedIdOf, readBoothRows, readMallRow } from './mallRows';

const titles = { due: 'Rent due', overdue: 'Rent overdue', paid: 'Rent paid' };

function requireCredits({ mall }: Desk): void {
  if (!mall.workCreditsEnabled)
    throw notAllowed('Work credits are off. Turn them on in the mall’s settings first.');
}

const owedOn = (rent: Rent) => rent.amountCents - rent.creditsAppliedCents;

/** Rent with nothing owed is paid without anyone saying so, and falls due again if that changes. */
const wasMarkedPaid = (rent: Rent | undefined) => rent?.status === 'paid' && owedOn(rent) > 0;

function saveRent(desk: Desk, booth: Booth, rent: Rent, isMarkedPaid: boolean): Promise<Rent> {
  const owedCents = owedOn(rent);
  const paid = isMarkedPaid || owedCents === 0;
  const status = paid ? 'paid' : rent.dueDate < desk.today ? 'overdue' : 'due';
  const { creditsAppliedCents } = rent;
  const when = paid ? '' : `, due ${formatDay(rent.dueDate)}`;
  return desk.save(
    feedIdOf(booth),
    'rents',
    { ...rent, status },
    {
      type: 'rent',
      refId: rent.id,
      title: titles[status],
      message(money) {
        const credits =
          creditsAppliedCents > 0 ? ` That is after ${money(creditsAppliedCents)} in credits.` : '';
        return `${money(owedCents)} for ${booth.name}, ${formatMonth(rent.periodMonth)}${when}.${credits}`;
      },
    },
  );
}

export async function setRent(desk: Desk, input: z.infer<typeof rentSchema>): Promise<Rent> {
  const booth = await readMallRow(desk.tx, desk.mall.id, 'booths', input.boothId);
  const earlier = (await readBoothRows(desk.tx, booth, 'rents')).find(
    ({ periodMonth }) => periodMonth === input.periodMonth,
  );
  if (earlier?.amountCents === input.amountCents && earlier.dueDate === input.dueDate) return earlier;

  const rent: Rent = {
    ...newRow(randomUUID(), desk.at),
    creditsAppliedCents: 0,
    status: 'due',
    ...earlier,
    ...input,
  };
  if (rent.creditsAppliedCents > rent.amountCents) {
    throw notAllowed(
      'The rent cannot be less than the credits applied to it. Take those off first.',
      'amountCents',
    );
  }
  const isRaised = rent.amountCents > (earlier?.amountCents ?? 0);
  return saveRent(desk, booth, rent, wasMarkedPaid(earlier) && !isRaised);
}

/** With no change given, it only brings the status up to today. */
export async function changeRent(
  desk: Desk,
  id: string,
  change: z.infer<typeof rentChangeSchema>,
): Promise<Rent> {
  const rent = await readMallRow(desk.tx, desk.mall.id, 'rents', id);
  const booth = await readMallRow(desk.tx, desk.mall.id, 'booths', rent.boothId);
  const { creditsAppliedCents = rent.creditsAppliedCents, paid } = change;

  if (creditsAppliedCents > rent.creditsAppliedCents) {
    requireCredits(desk);
    const balance = creditBalance(
      await readBoothRows(desk.tx, booth, 'workCredits'),
      await readBoothRows(desk.tx, booth, 'rents'),
    );
    const most = Math.min(rent.amountCents, rent.creditsAppliedCents + balance);
    if (creditsAppliedCents > most) {
      const reason = most === rent.amountCents ? 'the whole rent' : 'all of this booth’s credit';
      throw notAllowed(`Apply up to ${plainAmount(most)}, which is ${reason}.`, 'creditsAppliedCents');
    }
  }
  const changed = { ...rent, creditsAppliedCents };
  if (paid === false && owedOn(changed) === 0)
    throw notAllowed('Nothing is owed on this rent. Change its amount or its credits first.', 'paid');
  return saveRent(desk, booth, changed, paid ?? wasMarkedPaid(rent));
}

export async function grantCredit(desk: Desk, input: z.infer<typeof newCreditSchema>): Promise<WorkCredit> {
  requireCredits(desk);
  const booth = await readMallRow(desk.tx, desk.mall.id, 'booths', input.boothId);
  const workday = input.workdayId && (await readMallRow(desk.tx, desk.mall.id, 'workdays', input.workdayId));
  if (workday && workday.userId !== booth.vendorUserId)
    throw notAllowed('That workday is someone else’s.', 'workdayId');

  const credit: WorkCredit = { ...newRow(input.id, desk.at), ...input, workdayId: input.workdayId ?? null };
  return desk.save(feedIdOf(booth), 'workCredits', credit, {
    type: 'schedule',
    refId: credit.id,
    title: 'Work credit added',
    message: (money) => `${money(credit.amountCents)} toward the rent of ${booth.name}.`,
  });
}
