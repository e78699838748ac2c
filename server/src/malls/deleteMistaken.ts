import { formatMonth } from '@booth/core/localTime';
import { readRows } from '../ledger/read';
import { withdraw } from '../notifications/notify';
import type { Desk } from './desk';
import { feedIdOf, readMallRow } from './mallRows';

const news = {
  payouts: { type: 'payout', title: 'Payout deleted' },
  rents: { type: 'rent', title: 'Rent deleted' },
} as const;

/** What the vendor was told of it gives way to word that it is gone. */
export async function deleteMistaken(desk: Desk, kind: keyof typeof news, id: string) {
  const row = await readMallRow(desk.tx, desk.mall.id, kind, id);
  const booth = await readMallRow(desk.tx, desk.mall.id, 'booths', row.boothId);
  const feedId = feedIdOf(booth);
  const told = await readRows(desk.tx, feedId, 'notifications');
  await desk.edit(feedId, (feed) => {
    withdraw(feed, told, id, desk.at);
    return {
      ...news[kind],
      refId: id,
      message: (money) =>
        `${money(row.amountCents)} for ${booth.name}, ${formatMonth(row.periodMonth)}, no longer counts.`,
    };
  });
  return desk.save(feedId, kind, { ...row, deletedAt: desk.at });
}
