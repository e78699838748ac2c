/** What staff may read. Every field is named here, so that a vendor's cost can never slip through. */
import type { DayRange } from '@booth/core/calendar';
import { creditBalance } from '@booth/core/mall/credits';
import type { Membership } from '@booth/core/mall/records';
import type { BoothAccount, MallItem, MallOverview, MallSale } from '@booth/core/mall/wire';
import type { Item, Sale } from '@booth/core/records';
import { mallSummaries } from '@booth/core/reports/mallSummaries';
import { foldSku } from '@booth/core/sku';
import { unitsLeft } from '@booth/core/stock';
import type { Db } from '../db/tables';
import { mallBoothOf } from './booths';
import { mallRecords, readBoothRows, readMallRow, readMallRows } from './mallRows';
import { mallDay } from './mallTime';
import { standingOf } from './members';

const MOST_ITEMS = 50;
const MOST_SALES = 500;
const LAST_CHARACTER = '\u{10ffff}';

export async function overview(db: Db, { mall, role }: Membership, now: Date): Promise<MallOverview> {
  const booths = await readMallRows(db, mall.id, 'booths');
  const members = await mallRecords(db, mall.id, 'memberships')
    .innerJoin('users', 'users.id', 'records.owner_id')
    .select('email')
    .execute();
  return {
    mall,
    role,
    today: mallDay(mall, now),
    booths: booths.map(mallBoothOf).sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true })),
    members: members
      .map(({ body, email }) => ({ ...standingOf(JSON.parse(body) as Membership), email }))
      .sort((a, b) => Number(!a.email) - Number(!b.email) || (a.email ?? '').localeCompare(b.email ?? '')),
  };
}

/** Items in stock in the mall's open booths. Every exact match is listed, since many vendors have a SKU "1". */
export async function itemsBySku(db: Db, mallId: string, typed: string): Promise<MallItem[]> {
  const sku = foldSku(typed);
  const booths = await readMallRows(db, mallId, 'booths');
  const boothNames = new Map(booths.map(({ id, name }) => [id, name]));
  const archivedIds = booths.filter(({ archived }) => archived).map(({ id }) => id);
  const inStock = mallRecords(db, mallId, 'items').$if(archivedIds.length > 0, (query) =>
    query.where('mall_booth_id', 'not in', archivedIds),
  );
  const exact = await inStock.where('mall_key', '=', sku).execute();
  const longer = await inStock
    .where('mall_key', '>', sku)
    .where('mall_key', '<', sku + LAST_CHARACTER)
    .orderBy('mall_key')
    .limit(MOST_ITEMS)
    .execute();

  return [...exact, ...longer].map((record, index): MallItem => {
    const item = JSON.parse(record.body) as Item;
    const { id, boothId, sku, title, priceCents, photoUrl, status } = item;
    const shown = { id, boothId, sku, title, priceCents, photoUrl, status };
    const boothName = boothNames.get(boothId) ?? '';
    return { ...shown, boothName, unitsLeft: unitsLeft(item), exact: index < exact.length };
  });
}

export async function salesIn(
  db: Db,
  mallId: string,
  { from, to }: DayRange,
): Promise<{ sales: MallSale[]; more: boolean }> {
  const records = await mallRecords(db, mallId, 'sales')
    .select(({ selectFrom }) =>
      selectFrom('records as item').select('item.body').whereRef('item.id', '=', 'records.lookup').as('item'),
    )
    .where('mall_key', '>=', from)
    .where('mall_key', '<', to + LAST_CHARACTER)
    .orderBy('mall_key', 'desc')
    .limit(MOST_SALES + 1)
    .execute();

  const sales = records.slice(0, MOST_SALES).map((record): MallSale => {
    const { id, boothId, itemId, priceCents, feeCents, quantity, soldAt, soldOn, recordedBy, freeTitle } =
      JSON.parse(record.body) as Sale;
    const item = record.item ? (JSON.parse(record.item) as Item) : undefined;
    const shown = { id, boothId, itemId, priceCents, feeCents, quantity, soldAt, soldOn, recordedBy };
    return { ...shown, title: item?.title ?? freeTitle ?? '', sku: item?.sku ?? null };
  });
  return { sales, more: records.length > MOST_SALES };
}

export async function boothAccount(db: Db, mallId: string, boothId: string): Promise<BoothAccount> {
  const booth = await readMallRow(db, mallId, 'booths', boothId);
  const [sales, payouts, rents, workCredits] = await Promise.all([
    readBoothRows(db, booth, 'sales'),
    readBoothRows(db, booth, 'payouts'),
    readBoothRows(db, booth, 'rents'),
    readBoothRows(db, booth, 'workCredits'),
  ]);
  return {
    payouts: payouts.sort((a, b) => b.paidAt.localeCompare(a.paidAt)),
    rents: rents.sort((a, b) => b.periodMonth.localeCompare(a.periodMonth)),
    workCredits: workCredits.sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    creditBalanceCents: creditBalance(workCredits, rents),
    months: mallSummaries({ sales, payouts, rents }, [booth]),
  };
}
