import { randomUUID } from 'node:crypto';
import { applyAndWrite } from '@booth/core/commands/apply';
import type { ImportKind } from '@booth/core/imports/fields';
import type { ImportAnswers, ImportMapping } from '@booth/core/imports/wire';
import { changeOf } from '@booth/core/ledger/ledger';
import { MemoryLedger } from '@booth/core/ledger/memoryLedger';
import { LedgerOverlay } from '@booth/core/ledger/overlay';
import type { Kind } from '@booth/core/records';
import { commandSchema } from '@booth/core/schemas/commands';
import { planImport } from '../plan/planImport';
import { readFile } from '../readFile';

export const today = '2026-06-15';
const context = { userId: randomUUID(), at: `${today}T12:00:00Z`, latestDay: today, mode: 'typed' } as const;

export interface ImportOptions {
  answers?: ImportAnswers;
  mapping?: ImportMapping;
  boothId?: string;
}

/** A vendor with one booth, and the importer without its thread or database, for the many cases of reading. */
export class MemoryBooks {
  private readonly ledger = new MemoryLedger();
  readonly boothId: string;

  constructor(booth = {}) {
    this.boothId = this.run('booth.create', { name: 'Booth 9', ...booth });
  }

  run(type: string, fields: object): string {
    const command = commandSchema.parse({ type, id: randomUUID(), boothId: this.boothId, ...fields });
    const result = applyAndWrite(this.ledger, command, context);
    if (!result.ok) throw new Error(result.refusal.message);
    return command.id;
  }

  get rows() {
    const live = <K extends Kind>(kind: K) =>
      [...this.ledger.all(kind).values()].filter((row) => !row.deletedAt);
    return { booths: live('booths'), items: live('items'), sales: live('sales'), expenses: live('expenses') };
  }

  /** Stores the file unless a question is open. */
  async import(kind: ImportKind, file: string | Uint8Array, options: ImportOptions = {}) {
    const { answers = {}, mapping = {}, boothId = this.boothId } = options;
    const read = await readFile({ bytes: Buffer.from(file), kind, mapping, answers, today });
    const booth = this.ledger.row('booths', boothId);
    if (!booth) throw new Error('No such booth.');
    const draft = new LedgerOverlay(this.ledger);
    const { preview, items, sales } = await planImport(read, {
      booth,
      books: this.rows,
      ledger: draft,
      answers,
      context,
    });
    const open = preview.questions.filter(({ answer }) => answer === null).map(({ id }) => id);
    if (open.length === 0) {
      for (const kind of ['items', 'sales'] as const) {
        for (const row of draft.written.all(kind).values()) this.ledger.put(changeOf(kind, row));
      }
    }
    return { ...preview, items, sales, open, leftOutRows: preview.leftOut.map(({ row }) => row) };
  }
}

export const importItems = (file: string | Uint8Array, options?: ImportOptions) =>
  new MemoryBooks().import('items', file, options);

export const importSales = (file: string | Uint8Array, options?: ImportOptions) =>
  new MemoryBooks().import('sales', file, options);

export const lines = (...rows: string[]) => rows.join('\n');
