import type { NotificationsReply } from '@booth/core/mall/wire';
import type { Routes } from '../context';
import { readRows } from '../ledger/read';

const MOST_LISTED = 200;

export const notificationRoutes: Routes = (app, { db }) => {
  app.get(
    '/notifications',
    { schema: { summary: `The newest ${MOST_LISTED} notifications, and how many are unread` } },
    async ({ userId }): Promise<NotificationsReply> => {
      const all = await readRows(db, userId, 'notifications');
      all.sort((a, b) => b.createdAt.localeCompare(a.createdAt) || b.version - a.version);
      return {
        notifications: all.slice(0, MOST_LISTED),
        unreadCount: all.filter(({ readAt }) => !readAt).length,
      };
    },
  );
};
