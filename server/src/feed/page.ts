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
/** A whole page as one value is copied over and over as it arrives from PostgreSQL. */
const VERSIONS_PER_RUN = 64;

export interface Page {
  json: Buffer;
  /** Where the next page starts, if there is more. */
  next: Cursor | undefined;
}

/** Neighbouring rows of one kind. */
interface Run {
  kind: Kind;
  count: number;
  reached: number;
  /** Separated by commas. */
  bodies: string;
}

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
async function readRuns(db: Db, userId: string, after: number, limit: number): Promise<Run[]> {
  const { rows } = await sql<Run>`
    select kind, count(*) as count, max(version) as reached, string_agg(body, ',' order by version) as bodies
    from ${rowsAfter('kind, version, body', userId, after, limit)}
    group by kind, version / ${sql.lit(VERSIONS_PER_RUN)}`.execute(db);
  // Taken out of the driver's result, which lingers and would keep the text with it.
  return rows.splice(0).sort((a, b) => a.reached - b.reached);
}

function jsonOf(head: object, runs: readonly Run[]): Buffer {
  const listOf = (kind: Kind) =>
    runs.filter((run) => run.kind === kind).flatMap(({ bodies }, index) => (index ? [',', bodies] : bodies));
  const lists = kinds.flatMap((kind) => [`,"${kind}":[`, ...listOf(kind), ']']);
  const parts = [JSON.stringify(head).slice(0, -1), ...lists, '}'];
  const json = Buffer.allocUnsafe(parts.reduce((bytes, part) => bytes + Buffer.byteLength(part), 0));
  parts.reduce((end, part) => end + json.write(part, end), 0);
  return json;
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
  const runs = limit > 0 ? await readRuns(db, userId, after, limit) : [];

  const reached = runs.at(-1)?.reached ?? latest.version;
  const more = runs.reduce((rows, { count }) => rows + count, 0) === limit && reached < latest.version;
  const latestVersion = Math.max(reached, latest.version);
  const version = more ? reached : latestVersion;
  const end = { epoch: latest.epoch, version };

  const head = { cursor: formatCursor(end), more, reset, version, latestVersion };
  return { json: jsonOf(head, runs), next: more ? end : undefined };
}
