import { randomUUID } from 'node:crypto';
import type { Instant } from '@booth/core/calendar';
import type { Notification } from '@booth/core/mall/records';
import { formatMoney } from '@booth/core/money';
import { newRow, type NotificationType } from '@booth/core/records';
import type { Feed } from '../ledger/feed';

export interface News {
  type: NotificationType;
  refId: string;
  title: string;
  /** `money` writes an amount in the reader's currency. */
  message(money: (cents: number) => string): string;
}

/** Adds the news to the feed's notifications, if it belongs to an active member of the mall. */
export function notify(feed: Feed, mallId: string, news: News, at: Instant): Notification | undefined {
  const profile = feed.row('profiles', feed.id);
  const [membership] = feed.rowsAt('memberships', mallId);
  if (!profile || membership?.status !== 'active') return undefined;

  const row: Notification = {
    ...newRow(randomUUID(), at),
    ...news,
    userId: feed.id,
    message: news.message((cents) => formatMoney(cents, profile.currency)),
    readAt: null,
  };
  feed.put({ kind: 'notifications', row });
  return row;
}

/** Takes back what was said about a record that turned out to be a mistake. */
export function withdraw(
  feed: Feed,
  notifications: readonly Notification[],
  refId: string,
  at: Instant,
): void {
  for (const { id } of notifications.filter((notification) => notification.refId === refId)) {
    const row = feed.row('notifications', id);
    if (row) feed.put({ kind: 'notifications', row: { ...row, updatedAt: at, deletedAt: at } });
  }
}
