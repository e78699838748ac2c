/**
 * Saved changes, in order. Each save is stored under keys of its own, in parts small enough for any
 * device. Its first part is written last and removed last, so a save is there whole or not at all.
 * Memory changes only after storage has. Callers make one change at a time.
 */
import { groupsOf } from '@booth/core/groups';
import type { OutboxEntry } from './entry';
import { readJson, writeJson, type Storage } from './storage';

const entriesPerPart = 50;
const prefix = 'outbox/';

const partKey = (save: number, part: number) =>
  `${prefix}${String(save).padStart(12, '0')}/${String(part).padStart(5, '0')}`;
const saveOf = (key: string) => Number(key.split('/')[1]);
const firstPartOf = (key: string) => partKey(saveOf(key), 0);

/** Gives what takes the entry's place: itself, another, several or none. */
export type Rewrite = (entry: OutboxEntry) => OutboxEntry | OutboxEntry[];

export class Outbox {
  entries: readonly OutboxEntry[] = [];

  private constructor(
    private readonly storage: Storage,
    private readonly parts: Map<string, readonly OutboxEntry[]>,
    private lastSave: number,
    /** Parts that could not be read. They stay in storage, in case the next start can read them. */
    readonly unreadableParts: readonly string[],
  ) {
    this.entries = [...parts.values()].flat();
  }

  static async open(storage: Storage): Promise<Outbox> {
    const storedKeys = new Set((await storage.keys(prefix)).sort());
    const keys = [...storedKeys].filter((key) => storedKeys.has(firstPartOf(key)));
    const interrupted = [...storedKeys].filter((key) => !storedKeys.has(firstPartOf(key)));
    if (interrupted.length > 0) await storage.remove(interrupted);

    const values = await readJson<OutboxEntry[]>(storage, keys);
    const parts = new Map(
      keys.flatMap((key, index) => (values[index] ? [[key, values[index]] as const] : [])),
    );
    const lastSave = saveOf(keys.at(-1) ?? partKey(0, 0));
    const unreadable = keys.filter((key) => !parts.has(key));
    return new Outbox(storage, parts, lastSave, unreadable);
  }

  async append(entries: readonly OutboxEntry[]): Promise<void> {
    const save = ++this.lastSave;
    const parts = groupsOf(entries, entriesPerPart).map((part, index): [string, OutboxEntry[]] => [
      partKey(save, index),
      part,
    ]);
    if (parts.length > 1) await writeJson(this.storage, parts.slice(1));
    await writeJson(this.storage, parts.slice(0, 1));

    for (const [key, part] of parts) this.parts.set(key, part);
    this.entries = this.entries.concat(entries);
  }

  async rewrite(change: Rewrite): Promise<void> {
    const rewritten = new Map<string, readonly OutboxEntry[]>();
    for (const [key, part] of this.parts) {
      const changed = part.flatMap(change);
      const isSame = changed.length === part.length && changed.every((entry, index) => entry === part[index]);
      if (!isSame) rewritten.set(key, changed);
    }
    if (rewritten.size === 0) return;

    await writeJson(this.storage, [...rewritten]);
    for (const [key, part] of rewritten) this.parts.set(key, part);
    this.entries = [...this.parts.values()].flat();
    await this.removeEmptySaves();
  }

  private async removeEmptySaves(): Promise<void> {
    const keysInUse = [...this.parts].filter(([, part]) => part.length > 0).map(([key]) => key);
    const savesInUse = new Set([...keysInUse, ...this.unreadableParts].map(saveOf));
    const emptyKeys = [...this.parts.keys()].filter((key) => !savesInUse.has(saveOf(key)));
    if (emptyKeys.length === 0) return;
    await this.storage.remove(emptyKeys);
    for (const key of emptyKeys) this.parts.delete(key);
  }
}
