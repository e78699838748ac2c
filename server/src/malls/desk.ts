import type { Day, Instant } from '@booth/core/calendar';
import { changeOf } from '@booth/core/ledger/ledger';
import type { Mall, Notification, Role } from '@booth/core/mall/records';
import { hasRole } from '@booth/core/mall/roles';
import type { Kind, Rows } from '@booth/core/records';
import type { Db } from '../db/tables';
import { RequestRefused, notFound, refusalError } from '../errors';
import { editFeed } from '../ledger/editFeeds';
import type { Feed } from '../ledger/feed';
import { notify, type News } from '../notifications/notify';
import { lockMall, readMembership } from './mallRows';
import { mallDay } from './mallTime';

/** One locked mall at one moment: what every change to a mall is made through. */
export class Desk {
  readonly at: Instant;
  readonly today: Day;
  /** To be pushed once the transaction has committed. */
  readonly notifications: Notification[] = [];

  private constructor(
    readonly tx: Db,
    readonly mall: Mall,
    readonly now: Date,
  ) {
    this.at = now.toISOString();
    this.today = mallDay(mall, now);
  }

  static async open(tx: Db, mallId: string, now: Date): Promise<Desk> {
    return new Desk(tx, await lockMall(tx, mallId), now);
  }

  /** Edits a feed, and tells its owner the news that the edit returns. */
  async edit(ownerId: string, edit: (feed: Feed) => News | void): Promise<Feed> {
    const { feed, notification } = await editFeed(this.tx, ownerId, (feed) => {
      const news = edit(feed);
      return { feed, notification: news && notify(feed, this.mall.id, news, this.at) };
    });
    if (notification) this.notifications.push(notification);
    return feed;
  }

  /** Stores one row, new (version 0) or changed, and returns it as stored. */
  async save<K extends Kind>(ownerId: string, kind: K, row: Rows[K], news?: News): Promise<Rows[K]> {
    const feed = await this.edit(ownerId, (feed) => {
      if (row.version === 0 && feed.row(kind, row.id)) {
        throw refusalError({ code: 'already_exists', message: 'That is already saved.', field: 'id' });
      }
      const refusal = feed.putIfOwn([changeOf(kind, { ...row, updatedAt: this.at })]);
      if (refusal) throw refusalError(refusal);
      return news;
    });
    return feed.row(kind, row.id) as Rows[K];
  }
}

/** The caller's membership. To anyone who is not an active member, the mall does not exist. */
export async function requireRole(db: Db, mallId: string, userId: string, needed: Role) {
  const membership = await readMembership(db, mallId, userId);
  if (membership?.status !== 'active') throw notFound('mall');
  if (!hasRole(membership, needed)) {
    const who = needed === 'manager' ? 'a manager of the mall' : 'the mall’s staff';
    throw new RequestRefused(403, 'forbidden', `Only ${who} can do this.`);
  }
  return membership;
}

export const notAllowed = (message: string, field?: string) =>
  refusalError({ code: 'not_allowed', message, field });
