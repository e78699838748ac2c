/** Reading a mall's rows, which lie in many feeds. Each of these reads is confined to one mall. */
import type { Mall, Membership } from '@booth/core/mall/records';
import type { Booth, Kind, Rows } from '@booth/core/records';
import { rowLock } from '../db/rowLock';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import { parseRows } from '../ledger/read';

const parseMall = ({ body }: { body: string }) => JSON.parse(body) as Mall;

export const readMalls = async (db: Db) =>
  (await db.selectFrom('malls').select('body').execute()).map(parseMall);

/** Every write by or about a mall holds this lock, taken before it reads who owns what. */
export async function lockMall(tx: Db, id: string): Promise<Mall> {
  const mall = await tx
    .selectFrom('malls')
    .select('body')
    .where('id', '=', id)
    .modifyEnd(rowLock(tx))
    .executeTakeFirst();
  if (!mall) throw notFound('mall');
  return parseMall(mall);
}

export const mallRecords = (db: Db, mallId: string, kind: Kind) =>
  db
    .selectFrom('records')
    .select('body')
    .where('mall_id', '=', mallId)
    .where('kind', '=', kind)
    .where('deleted', '=', 0);

export const readMallRows = async <K extends Kind>(db: Db, mallId: string, kind: K) =>
  parseRows<K>(await mallRecords(db, mallId, kind).execute());

const nouns = {
  booths: 'booth',
  sales: 'sale',
  payouts: 'payout',
  rents: 'rent',
  workdays: 'workday',
} as const;

export async function readMallRow<K extends keyof typeof nouns>(
  db: Db,
  mallId: string,
  kind: K,
  id: string,
): Promise<Rows[K]> {
  const [row] = parseRows<K>(await mallRecords(db, mallId, kind).where('id', '=', id).execute());
  if (!row) throw notFound(nouns[kind]);
  return row;
}

/** Until a vendor pairs with it, a booth has a feed of its own, which no phone reads. */
export const feedIdOf = (booth: Booth) => booth.vendorUserId ?? booth.id;

export async function readBoothRows<K extends Kind>(db: Db, booth: Booth, kind: K): Promise<Rows[K][]> {
  const records = await db
    .selectFrom('records')
    .select('body')
    .where('owner_id', '=', feedIdOf(booth))
    .where('kind', '=', kind)
    .where('mall_booth_id', '=', booth.id)
    .where('deleted', '=', 0)
    .execute();
  return parseRows<K>(records);
}

export async function readMembership(
  db: Db,
  mallId: string,
  userId: string,
): Promise<Membership | undefined> {
  const records = await db
    .selectFrom('records')
    .select('body')
    .where('owner_id', '=', userId)
    .where('kind', '=', 'memberships')
    .where('lookup', '=', mallId)
    .execute();
  return parseRows<'memberships'>(records)[0];
}
