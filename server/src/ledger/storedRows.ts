import type { Ledger } from '@booth/core/ledger/ledger';
import type { Kind, Rows, SyncedRow } from '@booth/core/records';
import { sql } from 'kysely';
import { chunksOf } from '../db/chunks';
import type { Db } from '../db/tables';
import type { StoredRecord } from './tables';

type Lookup = [ownerId: string, kind: Kind, lookup: string];
type Found = Pick<StoredRecord, 'owner_id' | 'kind' | 'lookup' | 'body'>;

/**
 * The stored rows that one transaction has asked for. The rules read synchronously, so a row that
 * is not loaded yet is answered as absent and noted; `loadMissing` then fetches all of those at once.
 */
export class StoredRows {
  private readonly byId = new Map<string, Found | undefined>();
  private readonly byLookup = new Map<string, SyncedRow[]>();
  private readonly photoOwners = new Map<string, string | undefined>();
  private readonly parsed = new Map<Found, SyncedRow>();
  private missingIds: string[] = [];
  private missingLookups: Lookup[] = [];
  private missingPhotos: string[] = [];

  ledgerOf(ownerId: string, counts: Partial<Record<Kind, number>>): Ledger {
    return {
      row: <K extends Kind>(kind: K, id: string) => {
        const found = this.find(id);
        return found?.owner_id === ownerId && found.kind === kind
          ? (this.rowOf(found) as Rows[K])
          : undefined;
      },
      rowsAt: <K extends Kind>(kind: K, lookup: string) => this.rowsAt([ownerId, kind, lookup]) as Rows[K][],
      count: (kind) => counts[kind] ?? 0,
    };
  }

  /** Asks ahead for the row with this id, which saves running the rules once more. */
  want(id: string): void {
    if (this.byId.has(id)) return;
    this.byId.set(id, undefined);
    this.missingIds.push(id);
  }

  /** The row with this id, whoever owns it. */
  find(id: string): Found | undefined {
    this.want(id);
    return this.byId.get(id);
  }

  photoOwner(id: string): string | undefined {
    if (!this.photoOwners.has(id)) {
      this.photoOwners.set(id, undefined);
      this.missingPhotos.push(id);
    }
    return this.photoOwners.get(id);
  }

  /** True if anything that was answered as absent turns out to exist. */
  async loadMissing(tx: Db): Promise<boolean> {
    const found = (await this.loadIds(tx)) + (await this.loadLookups(tx)) + (await this.loadPhotos(tx));
    return found > 0;
  }

  private rowOf(found: Found): SyncedRow {
    let row = this.parsed.get(found);
    if (!row) this.parsed.set(found, (row = JSON.parse(found.body) as SyncedRow));
    return row;
  }

  private rowsAt(lookup: Lookup): SyncedRow[] {
    const key = lookup.join();
    let rows = this.byLookup.get(key);
    if (!rows) {
      this.byLookup.set(key, (rows = []));
      this.missingLookups.push(lookup);
    }
    return rows;
  }

  private async loadIds(tx: Db): Promise<number> {
    let count = 0;
    for (const ids of chunksOf(this.missingIds.splice(0))) {
      const rows = await tx
        .selectFrom('records')
        .select(['id', 'owner_id', 'kind', 'lookup', 'body'])
        .where('id', 'in', ids)
        .execute();
      for (const found of rows) this.byId.set(found.id, found);
      count += rows.length;
    }
    return count;
  }

  private async loadLookups(tx: Db): Promise<number> {
    let count = 0;
    for (const lookups of chunksOf(this.missingLookups.splice(0))) {
      const wanted = sql.join(lookups.map((lookup) => sql`(${sql.join(lookup)})`));
      const { rows } = await sql<Found>`
        select owner_id, kind, lookup, body from (values ${wanted}) as wanted cross join records
        where owner_id = column1 and kind = column2 and lookup = column3`.execute(tx);
      for (const found of rows) {
        this.byLookup.get([found.owner_id, found.kind, found.lookup].join())?.push(this.rowOf(found));
      }
      count += rows.length;
    }
    return count;
  }

  private async loadPhotos(tx: Db): Promise<number> {
    let count = 0;
    for (const ids of chunksOf(this.missingPhotos.splice(0))) {
      const claims = await tx.selectFrom('photo_claims').selectAll().where('id', 'in', ids).execute();
      for (const { id, owner_id } of claims) this.photoOwners.set(id, owner_id);
      count += claims.length;
    }
    return count;
  }
}
