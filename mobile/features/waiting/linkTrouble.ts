import type { Link } from '@/lib/sync/engine';

/** Why syncing has stopped, for the links that mean it has. */
export const linkTrouble: Partial<Record<Link, { title: string; message: string }>> = {
  offline: { title: 'No connection', message: 'Syncing carries on by itself when the signal is back.' },
  serverTrouble: {
    title: 'The server is having trouble',
    message: 'Nothing is lost, and the app keeps trying.',
  },
  storageFull: { title: 'This device is full', message: 'Free some space, so that syncing can carry on.' },
};
