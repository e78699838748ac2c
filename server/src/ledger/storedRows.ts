import type { Ledger } from '@booth/core/ledger/ledger';
import type { Kind, Rows, SyncedRow } from '@booth/core/records';
import { bulkLookUp } from '../db/bulk';
import type { Db, Tables } from '../db/tables';
import { together } from '../db/together';
import type { StoredRecord } from './tables';

type Lookup = Pick<StoredRecord, 'owner_id' | 'kind' | 'lookup'>;
type Found = Lookup & Pick<StoredRecord, 'id' | 'body'>;

const keyOf = ({ owner_id, kind, lookup }: Lookup) => `${owner_id} ${kind} ${lookup}`;

const selectRecords = 'select id, owner_id, kind, lookup, body from records';

const recordsWithIds = bulkLookUp<{ id: string }, Found>({ id: 'text' }, selectRecords);

const recordsAtLookups = bulkLookUp<Lookup, Found>(
  { owner_id: 'text', kind: 'text', lookup: 'text' },
  selectRecords,
);

const claimsOnPhotos = bulkLookUp<{ id: string }, Tables['photo_claims']>(
  { id: 'text' },
  'select * from photo_claims',
);

/**
 * The stored rows that one transaction has asked for. The rules read synchronously, so a row that
 * is not loaded yet is answered as absent and noted; `loadMissing` then fetches all of those at once.
 */
export class StoredRows {
  private readonly byId = new Map<string, Found | undefined>();
  private readonly byLookup = new Map<string, SyncedRow[]>();
  private readonly photoOwners = new Map<string, string | undefined>();
  private readonly parsed = new Map<Found, SyncedRow>();
  private readonly missingIds: { id: string }[] = [];
  private readonly missingLookups: Lookup[] = [];
  private readonly missingPhotos: { id: string }[] = [];

  /** Asks ahead for the rows that the rules will probably read, which saves running them once more. */
  static async withLikely(tx: Db, ids: Iterable<string>): Promise<StoredRows> {
    const stored = new StoredRows();
    for (const id of ids) stored.find(id);
    await stored.loadMissing(tx);
    return stored;
  }

  rowsOf(ownerId: string): Pick<Ledger, 'row' | 'rowsAt'> {
    return {
      row: <K extends Kind>(kind: K, id: string) => {
        const found = this.find(id);
        return found?.owner_id === ownerId && found.kind === kind
          ? (this.rowOf(found) as Rows[K])
          : undefined;
      },
      rowsAt: <K extends Kind>(kind: K, lookup: string) =>
        this.rowsAt({ owner_id: ownerId, kind, lookup }) as Rows[K][],
    };
  }

  /** The row with this id, whoever owns it. */
  find(id: string): Found | undefined {
    if (!this.byId.has(id)) {
      this.byId.set(id, undefined);
      this.missingIds.push({ id });
    }
    return this.byId.get(id);
  }

  photoOwner(id: string): string | undefined {
    if (!this.photoOwners.has(id)) {
      this.photoOwners.set(id, undefined);
      this.missingPhotos.push({ id });
    }
    return this.photoOwners.get(id);
  }

  /** True if anything that was answered as absent turns out to exist. */
  async loadMissing(tx: Db): Promise<boolean> {
    const [withIds, atLookups, claims] = await together(
      tx,
      () => recordsWithIds(tx, this.missingIds.splice(0)),
      () => recordsAtLookups(tx, this.missingLookups.splice(0)),
      () => claimsOnPhotos(tx, this.missingPhotos.splice(0)),
    );
    for (const found of withIds) this.byId.set(found.id, found);
    for (const found of atLookups) this.byLookup.get(keyOf(found))?.push(this.rowOf(found));
    for (const { id, owner_id } of claims) this.photoOwners.set(id, owner_id);
    return withIds.length + atLookups.length + claims.length > 0;
  }

  private rowOf(found: Found): SyncedRow {
    let row = this.parsed.get(found);
    if (!row) this.parsed.set(found, (row = JSON.parse(found.body) as SyncedRow));
    return row;
  }

  private rowsAt(lookup: Lookup): SyncedRow[] {
    const key = keyOf(lookup);
    let rows = this.byLookup.get(key);
    if (!rows) {
      this.byLookup.set(key, (rows = []));
      this.missingLookups.push(lookup);
    }
    return rows;
  }
}
