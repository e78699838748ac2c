import { localInstant, localNoon } from '@booth/core/localTime';
import { startOfDay } from 'date-fns/startOfDay';
import type { Context } from '../../server/src/context';
import { refusalError } from '../../server/src/errors';
import { editFeed } from '../../server/src/ledger/editFeeds';
import { commandContext } from '../../server/src/ledger/run';
import type { Diary } from './vendorYear';

/** Runs each command as if early on its own day, so that whatever the visitor adds is the newest. */
export function liveThrough(context: Context, userId: string, diary: Diary): Promise<void> {
  const now = context.now();
  return context.write((tx) =>
    editFeed(tx, userId, (feed) => {
      const refusal = diary
        .map(([day, command]) =>
          feed.run(command, commandContext({ userId, now, at: localInstant(startOfDay(localNoon(day))) })),
        )
        .find(Boolean);
      if (refusal) throw refusalError(refusal);
    }),
  );
}
