import { applyCommand } from '@booth/core/commands/apply';
import type { Refusal } from '@booth/core/commands/refusal';
import type { CommandContext } from '@booth/core/commands/run';
import { photoIdOf, photoUrlsOf } from '@booth/core/photos';
import type { Change, Kind } from '@booth/core/records';
import type { Command } from '@booth/core/schemas/commands';
import { FeedChanges, type FeedHead } from './feedChanges';
import type { StoredRows } from './storedRows';

/** One owner's rows while its lock is held, loaded as they are asked for. */
export class Feed extends FeedChanges {
  /** Photo ids that these changes are the first to name. */
  readonly newPhotoIds = new Set<string>();
  private readonly writtenKinds = new Map<string, Kind>();

  constructor(
    head: FeedHead,
    private readonly stored: StoredRows,
  ) {
    super(head, stored.rowsOf(head.id));
  }

  override put(change: Change): void {
    this.writtenKinds.set(change.row.id, change.kind);
    super.put(change);
  }

  /** Runs the command and puts its rows, or puts nothing and returns why. */
  run(command: Command, context: CommandContext): Refusal | undefined {
    const result = applyCommand(this, command, context);
    return result.ok ? this.putIfOwn(result.changes) : result.refusal;
  }

  /** Puts rows whose ids a client chose, unless one of them, or a photo it names, is another account's. */
  putIfOwn(changes: readonly Change[]): Refusal | undefined {
    if (changes.some((change) => this.isIdTaken(change))) {
      return { code: 'not_found', message: 'That record was not found.', field: 'id' };
    }
    const photoIds = changes
      .flatMap(({ kind, row }) => (kind === 'items' ? photoUrlsOf(row) : []))
      .map(photoIdOf);
    if (photoIds.some((id) => (this.stored.photoOwner(id) ?? this.id) !== this.id)) {
      return { code: 'not_found', message: 'That photo was not found. Add it again.', field: 'photoUrl' };
    }

    for (const id of photoIds) if (!this.stored.photoOwner(id)) this.newPhotoIds.add(id);
    for (const change of changes) this.put(change);
  }

  private isIdTaken({ kind, row: { id } }: Change): boolean {
    const found = this.stored.find(id);
    if (found) return found.owner_id !== this.id || found.kind !== kind;
    return (this.writtenKinds.get(id) ?? kind) !== kind;
  }
}
