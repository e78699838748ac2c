/**
 * After the server is restored from a backup, this phone may hold the only copy of newer records.
 * The cache is kept, untouched, until the server has taken every one of them, so an interrupted
 * recovery just runs again.
 */
import { changeOf } from '@booth/core/ledger/ledger';
import type { MemoryLedger } from '@booth/core/ledger/memoryLedger';
import { recoverableKinds, type RecoverableChange } from '@booth/core/wire';
import { recoveryStart, sendRecovery } from '@/services/feed';
import type { Failure, Http } from '@/services/http';
import { pending } from './entry';
import type { Replica } from './replica';
import { nextRequestful } from './requestSize';

function isIndependent(ledger: MemoryLedger, change: RecoverableChange): boolean {
  if (change.kind === 'profiles') return true;
  const boothId = change.kind === 'booths' ? change.row.id : change.row.boothId;
  return !ledger.row('booths', boothId)?.mallId;
}

function independentRowsAfter(ledger: MemoryLedger, version: number): RecoverableChange[] {
  return recoverableKinds
    .flatMap((kind) => [...ledger.all(kind).values()].map((row) => changeOf(kind, row) as RecoverableChange))
    .filter((change) => change.row.version > version && isIndependent(ledger, change));
}

export async function recoverRows(replica: Replica, http: Http): Promise<Failure | undefined> {
  const { cursor } = replica.cache.bookmark;
  const start = await recoveryStart(http, cursor);
  if (!start.ok) return start;

  const newerRows = independentRowsAfter(replica.cache.ledger, start.data.afterVersion);
  for (let sent = 0; sent < newerRows.length;) {
    const rows = nextRequestful(newerRows, sent);
    const reply = await sendRecovery(http, { cursor, rows });
    if (!reply.ok) return reply;
    sent += rows.length;
  }

  // What was accepted but not yet pulled is in no row above, and the restore may have lost it.
  await replica.inTurn(() =>
    replica.rewrite((entry) => (entry.delivery.state === 'sent' ? { ...entry, delivery: pending } : entry)),
  );
  await startAgain(replica);
  return undefined;
}

/** Drops the cache, so that the next pull brings everything. The outbox stays. */
export async function startAgain(replica: Replica): Promise<void> {
  try {
    await replica.cache.clear();
  } finally {
    replica.refresh();
  }
}
