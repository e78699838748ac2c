/**
 * Photos upload on their own, so a slow one never holds up a sale. The queue is the waiting files
 * themselves: each goes once a pull shows an item naming it, and stays on the phone until then.
 */
import { photoIdOf, photoUrlsOf } from '@booth/core/photos';
import type { Item } from '@booth/core/records';
import { uploadPhoto } from '@/services/feed';
import { endsSession, isPassing, type Http } from '@/services/http';
import type { Replica } from './replica';

export interface PhotoFiles {
  waitingIds(): Promise<string[]>;
  uploadPart(id: string): Promise<Blob | null>;
  /** The server has it now. */
  release(id: string): Promise<void>;
}

export interface WaitingPhoto {
  id: string;
  itemId: string;
  /** Why the server refused it. */
  problem?: string;
}

function photosAmong(items: Iterable<Item>, photoIds: readonly string[]): WaitingPhoto[] {
  const wanted = new Set(photoIds);
  const found = new Map<string, WaitingPhoto>();
  for (const item of wanted.size > 0 ? items : []) {
    for (const id of photoUrlsOf(item).map(photoIdOf))
      if (wanted.has(id)) found.set(id, { id, itemId: item.id });
  }
  return [...found.values()];
}

export class PhotoQueue {
  waiting: readonly WaitingPhoto[] = [];
  private readonly problems = new Map<string, string>();

  constructor(
    private readonly replica: Replica,
    private readonly files: PhotoFiles,
    private readonly onChange: () => void,
  ) {}

  async look(): Promise<void> {
    const ids = await this.files.waitingIds();
    const found = ids.length > 0 ? photosAmong(this.replica.view.books.list('items'), ids) : [];
    const waiting = found.map((photo) => ({ ...photo, problem: this.problems.get(photo.id) }));
    if (JSON.stringify(waiting) === JSON.stringify(this.waiting)) return;
    this.waiting = waiting;
    this.onChange();
  }

  forgetProblems(): void {
    this.problems.clear();
  }

  async upload(http: Http): Promise<void> {
    await this.look();
    for (const { id, itemId, problem } of this.waiting) {
      const confirmed = this.replica.cache.ledger.row('items', itemId);
      if (problem || !confirmed || photosAmong([confirmed], [id]).length === 0) continue;
      const file = await this.files.uploadPart(id);
      if (!file) continue;

      const reply = await uploadPhoto(http, id, file);
      if (reply.ok) await this.files.release(id);
      else if (reply.kind !== 'refused' || endsSession(reply)) return;
      else if (!isPassing(reply)) this.problems.set(id, reply.message);
      await this.look();
    }
  }
}
