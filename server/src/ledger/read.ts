import type { Kind, Rows, RowsByKind } from '@booth/core/records';
import { chunksOf } from '../db/chunks';
import type { Db } from '../db/tables';
import { accountDeleted } from '../errors';

export const parseRows = <K extends Kind>(records: readonly { body: string }[]) =>
  records.map(({ body }) => JSON.parse(body) as Rows[K]);

const liveRecords = (db: Db) => db.selectFrom('records').select(['kind', 'body']).where('deleted', '=', 0);

/** A user's live rows of these kinds, read in one snapshot, in no particular order. */
export async function readBooks<K extends Kind>(
  db: Db,
  userId: string,
  wanted: readonly K[],
): Promise<Pick<RowsByKind, K>> {
  const records = await liveRecords(db).where('owner_id', '=', userId).where('kind', 'in', wanted).execute();
  const entries = wanted.map((kind) => [kind, parseRows(records.filter((record) => record.kind === kind))]);
  return Object.fromEntries(entries) as Pick<RowsByKind, K>;
}

export async function readRows<K extends Kind>(db: Db, userId: string, kind: K): Promise<Rows[K][]> {
  return parseRows<K>(
    await liveRecords(db).where('owner_id', '=', userId).where('kind', '=', kind).execute(),
  );
}

/** Those of the ids that are the user's live rows, in no particular order. */
export async function readRowsById<K extends Kind>(
  db: Db,
  userId: string,
  kind: K,
  ids: readonly string[],
): Promise<Rows[K][]> {
  const rows: Rows[K][] = [];
  for (const chunk of chunksOf(ids)) {
    // Owner and kind are checked afterwards: given them, SQLite would rather scan the whole account.
    const records = await liveRecords(db).select('owner_id').where('id', 'in', chunk).execute();
    rows.push(
      ...parseRows<K>(records.filter((record) => record.owner_id === userId && record.kind === kind)),
    );
  }
  return rows;
}

export async function readProfile(db: Db, userId: string): Promise<Rows['profiles']> {
  const [profile] = await readRows(db, userId, 'profiles');
  if (!profile) throw accountDeleted();
  return profile;
}
