/** A `SyncPage` is made of the stored rows' own text, joined by the database and never parsed. */
import { Readable } from 'node:stream';
import { kinds, type Kind } from '@booth/core/records';
import { sql } from 'kysely';
import { isPostgres } from '../db/isPostgres';
import type { Db } from '../db/tables';
import { rowsAfter } from '../ledger/inOrder';
import { formatCursor, isFromBeforeRestore, type Cursor } from './cursor';

const PAGE_ROWS = 2_500;
const PAGE_BYTES = 4 * 1024 * 1024;
/** Even at their longest, so few rows make a page of a tolerable size. */
const ROWS_NOT_WORTH_WEIGHING = 100;

/** Each kind's rows, separated by commas. */
type Lists = Partial<Record<Kind, Buffer | string | null>>;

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
  // As a blob, SQLite's UTF-8 goes out without becoming a string on the way.
  const type = isPostgres(db) ? 'text' : 'blob';
  const lists = kinds.map(
    (kind) => `cast(string_agg(body, ',') filter (where kind = '${kind}') as ${type}) as "${kind}"`,
  );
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
): Promise<Readable | string> {
  const reset = since !== undefined && isFromBeforeRestore(since, latest);
  const after = reset ? 0 : (since?.version ?? 0);
  const limit = await rowsThatFit(db, userId, after, latest.version - after);
  const lists = limit > 0 ? await readLists(db, userId, after, limit) : undefined;

  const reached = lists?.reached ?? latest.version;
  const more = lists?.count === limit && reached < latest.version;
  const latestVersion = Math.max(reached, latest.version);
  const version = more ? reached : latestVersion;
  const cursor = formatCursor({ epoch: latest.epoch, version });

  const parts: (Buffer | string)[] = [];
  let text = JSON.stringify({ cursor, more, reset, version, latestVersion }).slice(0, -1);
  for (const kind of kinds) {
    const list = lists?.[kind];
    text += `,"${kind}":[`;
    if (list) parts.push(text, list);
    text = list ? ']' : `${text}]`;
  }
  return parts.length > 0 ? Readable.from([...parts, `${text}}`]) : `${text}}`;
}
