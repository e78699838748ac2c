import type { BatchReply, BatchRequest, RecoveryReply, RecoveryRequest, SyncPage } from '@booth/core/wire';
import { unreachable, type Http, type Reply } from './http';

// Long enough for a full page or batch over one bar of signal.
const transferTimeoutMs = 60_000;

/** Some captive portals answer anything with JSON, and the books must never act on that. */
const ours = <Data>(reply: Reply<Data>, isOurs: (data: Data) => boolean): Reply<Data> =>
  reply.ok && !(reply.data && isOurs(reply.data)) ? unreachable : reply;

export async function pullPage(http: Http, since: string): Promise<Reply<SyncPage>> {
  const reply = await http<SyncPage>('GET', '/sync', { query: { since }, timeoutMs: transferTimeoutMs });
  return ours(reply, (page) => typeof page.cursor === 'string');
}

export async function pushBatch(http: Http, body: BatchRequest): Promise<Reply<BatchReply>> {
  const reply = await http<BatchReply>('POST', '/batch', { body, timeoutMs: transferTimeoutMs });
  return ours(reply, ({ outcomes }) => outcomes?.length === body.commands.length);
}

export async function sendRecovery(http: Http, body: RecoveryRequest): Promise<Reply<RecoveryReply>> {
  const reply = await http<RecoveryReply>('POST', '/recoveries', { body, timeoutMs: transferTimeoutMs });
  return ours(reply, ({ recovered }) => typeof recovered === 'number');
}

export async function recoveryStart(http: Http, cursor: string): Promise<Reply<{ afterVersion: number }>> {
  const reply = await http<{ afterVersion: number }>('GET', '/recoveries', { query: { cursor } });
  return ours(reply, ({ afterVersion }) => typeof afterVersion === 'number');
}

export async function uploadPhoto(http: Http, id: string, file: Blob): Promise<Reply<{ photoUrl: string }>> {
  const body = new FormData();
  body.append('id', id);
  body.append('file', file);
  const reply = await http<{ photoUrl: string }>('POST', '/photos', {
    body,
    timeoutMs: 3 * transferTimeoutMs,
  });
  return ours(reply, ({ photoUrl }) => typeof photoUrl === 'string');
}

export async function serverAnswers(http: Http): Promise<boolean> {
  const reply = await http('GET', '/health');
  return reply.ok && reply.data === undefined;
}
