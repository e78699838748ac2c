import { changeOf, lookupOf } from '@booth/core/ledger/ledger';
import { accountLimits } from '@booth/core/limits';
import { kinds, type Kind } from '@booth/core/records';
import { bulkWrite } from '../db/bulk';
import { chunksOf } from '../db/chunks';
import type { Db } from '../db/tables';
import { together } from '../db/together';
import { notFound } from '../errors';
import type { Feed } from './feed';
import type { FeedChanges } from './feedChanges';
import { mallColumns } from './mallColumns';
import { claimPhotos } from './photoClaims';
import type { StoredRecord } from './tables';

const limitedKinds = Object.keys(accountLimits) as Kind[];

const putRecords = bulkWrite<StoredRecord>(
  {
    id: 'text',
    kind: 'text',
    owner_id: 'text',
    version: 'bigint',
    deleted: 'bigint',
    lookup: 'text',
    mall_id: 'text',
    mall_booth_id: 'text',
    mall_key: 'text',
    body: 'text',
  },
  (_, values) => `
    insert into records (id, kind, owner_id, version, deleted, lookup, mall_id, mall_booth_id, mall_key, body)
    ${values}
    on conflict (id) do update
    set version = excluded.version, deleted = excluded.deleted, lookup = excluded.lookup,
      mall_key = excluded.mall_key, body = excluded.body
    where records.owner_id = excluded.owner_id and records.kind = excluded.kind`,
);

const putHeads = bulkWrite<{ id: string; version: number; counts: string }>(
  { id: 'text', version: 'bigint', counts: 'text' },
  (_, values) => `
    insert into feeds (id, version, counts) ${values}
    on conflict (id) do update set version = excluded.version, counts = excluded.counts`,
);

/** One curly quote would make a whole page of rows a two-byte string, which takes half as long again to read. */
const asciiJson = (row: object) =>
  JSON.stringify(row).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** One at a time, so that a large change is never all held as text. */
export function* recordsOf(feed: FeedChanges): Generator<StoredRecord> {
  for (const kind of kinds) {
    for (const row of feed.written.all(kind).values()) {
      const change = changeOf(kind, row);
      yield {
        id: row.id,
        kind,
        owner_id: feed.id,
        version: row.version,
        deleted: row.deletedAt ? 1 : 0,
        lookup: lookupOf(change),
        ...mallColumns(feed, change),
        body: asciiJson(row),
      };
    }
  }
}

/** Ids are checked before this, but another account can still take one between that read and this write. */
export async function saveRecords(tx: Db, records: Iterable<StoredRecord>): Promise<void> {
  for (const chunk of chunksOf(records)) {
    if ((await putRecords(tx, chunk)) !== chunk.length) throw notFound('record');
  }
}

export async function saveHeads(tx: Db, feeds: readonly FeedChanges[]): Promise<void> {
  const heads = feeds.map((feed) => ({
    id: feed.id,
    version: feed.version,
    counts: JSON.stringify(Object.fromEntries(limitedKinds.map((kind) => [kind, feed.count(kind)]))),
  }));
  await putHeads(tx, heads);
}

export async function saveFeeds(
  tx: Db,
  feeds: readonly Feed[],
  records: readonly StoredRecord[],
): Promise<void> {
  const claims = feeds.flatMap((feed) => [...feed.newPhotoIds].map((id) => ({ id, owner_id: feed.id })));
  const [, arePhotosOwn] = await together(
    tx,
    () => saveRecords(tx, records),
    () => claimPhotos(tx, claims),
    () => saveHeads(tx, feeds),
  );
  if (!arePhotosOwn) throw notFound('photo');
}
