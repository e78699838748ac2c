import { pullPage } from '@/services/feed';
import type { Failure, Http } from '@/services/http';
import { recoverRows, startAgain } from './recovery';
import type { Replica } from './replica';

interface PullTools {
  now(): Date;
  /** The share of a long pull that is done. */
  onProgress(fraction: number): void;
}

/** Pulls to the end of the feed. Only then do the entries that it has caught up with leave the outbox. */
export async function pullFeed(replica: Replica, http: Http, tools: PullTools): Promise<Failure | undefined> {
  const { cache } = replica;
  for (;;) {
    const reply = await pullPage(http, cache.bookmark.cursor);
    if (!reply.ok) return reply;
    const page = reply.data;

    if (page.reset) {
      const failure = await recoverRows(replica, http);
      if (failure) return failure;
    } else if (cache.isDamaged) {
      await startAgain(replica);
    } else {
      const changedKinds = await cache.store(page, tools.now().toISOString());
      if (changedKinds.length > 0) replica.refresh(changedKinds);
      if (page.more) {
        tools.onProgress(page.version / page.latestVersion);
        continue;
      }
      await replica.inTurn(() =>
        replica.rewrite((entry) =>
          entry.delivery.state === 'sent' && entry.delivery.version <= page.version ? [] : entry,
        ),
      );
      return undefined;
    }
  }
}
