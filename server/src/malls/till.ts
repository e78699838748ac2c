import type { Membership } from '@booth/core/mall/records';
import { worksAtMall } from '@booth/core/mall/roles';
import type { Sale } from '@booth/core/records';
import { withQuantity } from '@booth/core/reports/rows';
import type { Command, CommandOf } from '@booth/core/schemas/commands';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Db } from '../db/tables';
import { refusalError } from '../errors';
import type { Feed } from '../ledger/feed';
import { readRows } from '../ledger/read';
import { commandContext } from '../ledger/run';
import { withdraw, type News } from '../notifications/notify';
import { notAllowed, type Desk } from './desk';
import { feedIdOf, readMallRow, readMembership } from './mallRows';
import { mallDay } from './mallTime';

export type TillCommand = CommandOf<'sale.create' | 'sale.delete'>;

export const isTillCommand = (command: Command): command is TillCommand =>
  command.type === 'sale.create' || command.type === 'sale.delete';

/** The mall whose sale this is, if the caller works there. Otherwise they act as a vendor. */
export async function mallServedBy(
  db: Db,
  userId: string,
  command: TillCommand,
): Promise<string | undefined> {
  const record = await db
    .selectFrom('records')
    .select('mall_id')
    .where('id', '=', command.type === 'sale.create' ? command.boothId : command.id)
    .executeTakeFirst();
  const membership = record?.mall_id && (await readMembership(db, record.mall_id, userId));
  return membership && worksAtMall(membership) ? membership.mallId : undefined;
}

export async function runAtTill(
  desk: Desk,
  { userId, role }: Pick<Membership, 'userId' | 'role'>,
  command: TillCommand,
) {
  const { tx, mall, now } = desk;
  const isNew = command.type === 'sale.create';
  // The rules compare days as text, which fails for one that the mall's zone takes past the year 9999.
  if (isNew && differenceInDays(command.soldAt, now) > 1)
    throw notAllowed('Choose today or an earlier day.', 'soldAt');
  const sale = isNew ? command : await readMallRow(tx, mall.id, 'sales', command.id);
  const booth = await readMallRow(tx, mall.id, 'booths', sale.boothId);
  const told = isNew ? [] : await readRows(tx, feedIdOf(booth), 'notifications');

  const { version } = await desk.edit(feedIdOf(booth), (feed) => {
    // Else a refusal would name an item from the vendor's other booths.
    const item = isNew && command.itemId ? feed.row('items', command.itemId) : undefined;
    if (item && item.boothId !== booth.id) {
      throw refusalError({
        code: 'not_found',
        message: `That item is not in ${booth.name}.`,
        field: 'itemId',
      });
    }
    const refusal = feed.run(command, {
      ...commandContext({ userId, now }),
      latestDay: desk.today,
      mall: {
        role: role === 'manager' ? role : 'staff',
        feePct: mall.defaultFeePct,
        dayOf: (instant) => mallDay(mall, instant),
      },
    });
    if (refusal) throw refusalError(refusal);
    withdraw(feed, told, command.id, desk.at);
    return saleNews(feed, sale, mall.name, !isNew);
  });
  return { version };
}

function saleNews(
  feed: Feed,
  sale: Sale | CommandOf<'sale.create'>,
  mallName: string,
  isDeleted: boolean,
): News {
  const { id, itemId, freeTitle, quantity = 1, priceCents } = sale;
  const what = withQuantity((itemId ? feed.row('items', itemId)?.title : freeTitle) ?? 'An item', quantity);
  return {
    type: 'sale',
    refId: id,
    title: isDeleted ? 'Sale deleted' : 'You made a sale',
    message: (money) =>
      isDeleted
        ? `${mallName} deleted the sale of ${what} for ${money(priceCents)}.`
        : `${what} sold for ${money(priceCents)} at ${mallName}.`,
  };
}
