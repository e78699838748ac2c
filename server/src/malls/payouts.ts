import { formatMonth } from '@booth/core/localTime';
import type { Payout } from '@booth/core/mall/records';
import type { newPayoutSchema } from '@booth/core/mall/schemas';
import { newRow } from '@booth/core/records';
import type { z } from 'zod';
import type { Desk } from './desk';
import { feedIdOf, readMallRow } from './mallRows';

/** An archived booth can still be paid what it is owed. */
export async function postPayout(desk: Desk, input: z.infer<typeof newPayoutSchema>): Promise<Payout> {
  const booth = await readMallRow(desk.tx, desk.mall.id, 'booths', input.boothId);
  const payout: Payout = { ...newRow(input.id, desk.at), ...input, note: input.note ?? null };
  return desk.save(feedIdOf(booth), 'payouts', payout, {
    type: 'payout',
    refId: payout.id,
    title: 'Payout posted',
    message: (money) => `${money(payout.amountCents)} for ${booth.name}, ${formatMonth(payout.periodMonth)}.`,
  });
}
