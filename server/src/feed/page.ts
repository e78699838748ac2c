/** A `SyncPage` is made of the stored rows' own text, joined by the database and never parsed. */
import { kinds, type Kind } from '@booth/core/records';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { rowsAfter } from '../ledger/inOrder';
import { formatCursor, isFromBeforeRestore, type Cursor } from './cursor';

const PAGE_ROWS = 2_500;
const PAGE_BYTES = 4 * 1024 * 1024;
/** Even at their longest, so few rows make a page of a tolerable size. */
const ROWS_NOT_WORTH_WEIGHING = 100;

export interface Page {
  json: Buffer;
  /** Where the next page starts, if there is more. */
  next: Cursor | undefined;
}

/** Each kind's rows, separated by commas. */
type Lists = Partial<Record<Kind, string | null>>;

async function rowsThatFit(db: Db, userId: string, after: number, waiting: number): Promise<number> {
  let limit = Math.min(PAGE_ROWS, waiting);
  for (; limit > ROWS_NOT_WORTH_WEIGHING; limit = Math.ceil(limit / 2)) {
    const { rows } = await sql<{ bytes: number | null }>`
      select sum(size) as bytes from ${rowsAfter('octet_length(body) as size', userId, after, limit)}`.execute(
      db,
    );
    if ((rows[0]?.bytes ?? 0) <= PAGE_BYTES) break;
  }
  return limit;
}

/** One statement, and so one snapshot. */
async function readLists(db: Db, userId: string, after: number, limit: number) {
  const lists = kinds.map((kind) => `string_agg(body, ',') filter (where kind = '${kind}') as "${kind}"`);
  const { rows } = await sql<Lists & { count: number; reached: number | null }>`
    select count(*) as count, max(version) as reached, ${sql.raw(lists.join())}
    from ${rowsAfter('kind, version, body', userId, after, limit)}`.execute(db);
  return rows[0];
}

/** `latest` must have been read first: everything up to it is then in the page's snapshot. */
export async function readPage(
  db: Db,
  userId: string,
  since: Cursor | undefined,
  latest: Cursor,
): Promise<Page> {
  const reset = since !== undefined && isFromBeforeRestore(since, latest);
  const after = reset ? 0 : (since?.version ?? 0);
  const limit = await rowsThatFit(db, userId, after, latest.version - after);
  const lists = limit > 0 ? await readLists(db, userId, after, limit) : undefined;

  const reached = lists?.reached ?? latest.version;
  const more = lists?.count === limit && reached < latest.version;
  const latestVersion = Math.max(reached, latest.version);
  const version = more ? reached : latestVersion;
  const end = { epoch: latest.epoch, version };

  let text = JSON.stringify({ cursor: formatCursor(end), more, reset, version, latestVersion }).slice(0, -1);
  for (const kind of kinds) text += `,"${kind}":[${lists?.[kind] ?? ''}]`;
  return { json: Buffer.from(`${text}}`), next: more ? end : undefined };
}
