/**
 * Takes rows back from a phone after a restore. The highest version from before the restore wins,
 * whichever phone brings it and in whatever order, unless the row has been edited since.
 */
import { withUniqueSku } from '@booth/core/commands/itemSku';
import { Run, type CommandContext } from '@booth/core/commands/run';
import { accountLimits } from '@booth/core/limits';
import type { Item, SyncedRow } from '@booth/core/records';
import { withSalesCounted } from '@booth/core/stock';
import type { RecoverableChange } from '@booth/core/wire';
import type { Feed } from '../ledger/feed';
import type { RecoveredRow } from './tables';

type Origin = Pick<RecoveredRow, 'old_epoch' | 'old_version'>;

export class Recovery {
  readonly noted = new Map<string, RecoveredRow>();

  constructor(
    private readonly feed: Feed,
    private readonly context: CommandContext,
    private readonly from: { epoch: string; restoredUpTo: number },
    private readonly earlier: ReadonlyMap<string, RecoveredRow>,
  ) {}

  /** Whether the row was taken. */
  offer(offered: RecoverableChange): boolean {
    const change = this.asOwn(offered);
    const stored = this.feed.row(change.kind, change.row.id);
    if (
      !this.isIndependent(change) ||
      (stored && !this.isIndependent({ ...change, row: stored } as typeof change))
    ) {
      return false;
    }
    if (stored ? !this.isNewer(change.row, stored) : this.isFull(change)) return false;

    const settled = change.kind === 'items' ? { ...change, row: this.settled(change.row) } : change;
    if (this.feed.putIfOwn([settled])) return false;
    this.note(change.row.id, { old_epoch: this.from.epoch, old_version: change.row.version });
    for (const sale of change.kind === 'sales' ? [stored, change.row] : []) {
      if (sale && 'itemId' in sale && sale.itemId) this.recount(sale.itemId);
    }
    return true;
  }

  /** The account may be a new one for the same address. */
  private asOwn(change: RecoverableChange): RecoverableChange {
    const { id } = this.feed;
    switch (change.kind) {
      case 'profiles': {
        const email = this.feed.row('profiles', id)?.email ?? '';
        return { ...change, row: { ...change.row, id, email, deletedAt: null } };
      }
      case 'booths':
        return { ...change, row: { ...change.row, vendorUserId: id } };
      case 'sales':
        return { ...change, row: { ...change.row, recordedBy: id } };
      default:
        return change;
    }
  }

  /** A mall's records are the mall's: no phone may write or alter them this way. */
  private isIndependent({ kind, row }: RecoverableChange): boolean {
    if (kind === 'profiles') return true;
    if (kind === 'booths') return row.mallId === null;
    const item = kind === 'sales' && row.itemId ? this.feed.row('items', row.itemId) : undefined;
    return [row, item ?? row].every(({ boothId }) => this.feed.row('booths', boothId)?.mallId === null);
  }

  private isFull({ kind }: RecoverableChange): boolean {
    return kind === 'profiles' || this.feed.count(kind) >= accountLimits[kind];
  }

  private isNewer(offered: SyncedRow, stored: SyncedRow): boolean {
    const origin = this.originOf(stored);
    if (!origin) return false;
    // Versions from two different lost histories say nothing about each other.
    return origin.old_epoch === this.from.epoch
      ? offered.version > origin.old_version
      : offered.updatedAt > stored.updatedAt;
  }

  /** Undefined for a row that has been edited since the restore. */
  private originOf({ id, version }: SyncedRow): Origin | undefined {
    if (version <= this.from.restoredUpTo) return { old_epoch: this.from.epoch, old_version: version };
    const recovered = this.noted.get(id) ?? this.earlier.get(id);
    return recovered?.version === version ? recovered : undefined;
  }

  private settled(item: Item): Item {
    if (item.deletedAt) return item;
    const unique = withUniqueSku(new Run(this.feed, this.context), item);
    return withSalesCounted(unique, this.feed.rowsAt('sales', item.id));
  }

  /** A recount is not an edit, so the item still yields to a newer copy afterwards. */
  private recount(itemId: string): void {
    const item = this.feed.row('items', itemId);
    const recounted = item && withSalesCounted(item, this.feed.rowsAt('sales', itemId));
    if (!item || !recounted || recounted === item) return;
    const origin = this.originOf(item);
    this.feed.put({ kind: 'items', row: recounted });
    if (origin) this.note(itemId, origin);
  }

  private note(id: string, { old_epoch, old_version }: Origin): void {
    this.noted.set(id, { owner_id: this.feed.id, id, version: this.feed.version, old_epoch, old_version });
  }
}
