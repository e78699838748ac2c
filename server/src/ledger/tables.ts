import type { Kind } from '@booth/core/records';
import { sql, type Generated } from 'kysely';
import type { Database, Db } from '../db/tables';

export interface StoredRecord {
  id: string;
  kind: Kind;
  /** The feed that holds the row. */
  owner_id: string;
  version: number;
  deleted: 0 | 1;
  /** The row's `lookupOf`. */
  lookup: string | null;
  /** These three are set on a mall's rows only: see `mallColumns`. */
  mall_id: string | null;
  mall_booth_id: string | null;
  mall_key: string | null;
  /** The row as JSON, exactly as a phone receives it. */
  body: string;
}

declare module '../db/tables' {
  interface Tables {
    /** One for each user, and one for each mall booth until a vendor pairs with it. */
    feeds: {
      id: string;
      /** The version of the feed's newest row. */
      version: Generated<number>;
      /** JSON: how many live rows of each kind it holds, for the account's limits. */
      counts: Generated<string>;
      /** 1 once the account is deleted. */
      closed: Generated<0 | 1>;
    };
    records: StoredRecord;
    outcomes: { user_id: string; key: string; fingerprint: string; status: number; body: string };
    photo_claims: { id: string; owner_id: string };
  }
}

export async function createLedgerTables(tx: Db, engine: Database['engine']) {
  // Byte order on both engines: quicker than a language's order, and prefixes are ranges in it.
  const key = sql.raw(engine === 'postgres' ? 'text collate "C"' : 'text');
  const clustered = sql.raw(engine === 'postgres' ? '' : 'without rowid');
  const statements = [
    sql`create table feeds (
      id ${key} primary key,
      version bigint not null default 0,
      counts text not null default '{}',
      closed integer not null default 0
    ) ${clustered}`,
    sql`create table records (
      id ${key} primary key,
      kind ${key} not null,
      owner_id ${key} not null,
      version bigint not null,
      deleted integer not null,
      lookup ${key},
      mall_id ${key},
      mall_booth_id ${key},
      mall_key ${key},
      body text not null
    )`,
    sql`create index records_by_version on records (owner_id, version)`,
    sql`create index records_by_lookup on records (owner_id, kind, lookup)`,
    sql`create index records_by_mall on records (mall_id, kind, mall_key) where mall_id is not null`,
    sql`create table outcomes (
      user_id ${key} not null,
      key ${key} not null,
      fingerprint text not null,
      status integer not null,
      body text not null,
      primary key (user_id, key)
    ) ${clustered}`,
    sql`create table photo_claims (id ${key} primary key, owner_id ${key} not null) ${clustered}`,
    sql`create index photo_claims_by_owner on photo_claims (owner_id)`,
  ];
  for (const statement of statements) await statement.execute(tx);
}
