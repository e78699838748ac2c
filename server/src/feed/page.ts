import { kinds } from '@booth/core/records';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { formatCursor, isFromBeforeRestore, type Cursor } from './cursor';

const PAGE_ROWS = 2_500;
const PAGE_BYTES = 4 * 1024 * 1024;
/** Even at their longest, so few rows make a page of a tolerable size. */
const ROWS_NOT_WORTH_WEIGHING = 100;

/**
 * The JSON of a `SyncPage`, joined from the stored rows without parsing them.
 * `latest` must have been read first: everything up to it is then in the page's snapshot.
 */
export async function readPage(
  db: Db,
  userId: string,
  since: Cursor | undefined,
  latest: Cursor,
): Promise<string> {
  const reset = since !== undefined && isFromBeforeRestore(since, latest);
  const after = reset ? 0 : (since?.version ?? 0);
  const rowsAfter = db
    .selectFrom('records')
    .where('owner_id', '=', userId)
    .where('version', '>', after)
    .orderBy('version');

  let limit = Math.min(PAGE_ROWS, latest.version - after);
  while (limit > ROWS_NOT_WORTH_WEIGHING) {
    const sizes = rowsAfter.select(sql<number>`octet_length(body)`.as('size')).limit(limit);
    const { bytes } = await db
      .selectFrom(sizes.as('sizes'))
      .select(({ fn }) => fn.sum<number | null>('size').as('bytes'))
      .executeTakeFirstOrThrow();
    if ((bytes ?? 0) <= PAGE_BYTES) break;
    limit = Math.ceil(limit / 2);
  }
  const rows = limit > 0 ? await rowsAfter.select(['kind', 'version', 'body']).limit(limit).execute() : [];

  const reached = rows.at(-1)?.version ?? latest.version;
  const more = rows.length === limit && reached < latest.version;
  const version = more ? reached : Math.max(reached, latest.version);
  const bodies = new Map(kinds.map((kind) => [kind, [] as string[]]));
  for (const { kind, body } of rows) bodies.get(kind)?.push(body);

  const cursor = formatCursor({ epoch: latest.epoch, version });
  const head = JSON.stringify({
    cursor,
    more,
    reset,
    version,
    latestVersion: Math.max(version, latest.version),
  });
  const lists = kinds.map((kind) => `"${kind}":[${bodies.get(kind)?.join()}]`);
  return `${head.slice(0, -1)},${lists.join()}}`;
}
