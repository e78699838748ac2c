import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignInReply } from '@booth/core/wire';
import { root } from '../../scripts/checkout.js';
import { listen } from '../../server/src/cli/listen';
import { openContext } from '../../server/src/cli/openContext';
import { startSmtpInbox } from '../../server/src/mail/testing/smtpInbox';
import { readSettings } from '../../server/src/settings';
import { accountAt, clientAt, withBooth } from './client';

export type Site = Awaited<ReturnType<typeof startSite>>;

/** The server as `npm start` runs it, in this process: an empty data folder, the web build and real SMTP. */
export async function startSite(now = () => new Date()) {
  const inbox = await startSmtpInbox();
  const dataDir = await mkdtemp(join(tmpdir(), 'booth-site-'));
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, SMTP_URL: inbox.url, MAIL_FROM: inbox.from });
  const context = { ...(await openContext(settings)), now, webFolder: join(root, 'dist', 'web') };
  const { app, origin, stop } = await listen(context, settings);

  async function signIn(email: string) {
    const { post } = clientAt(origin);
    await post('/auth/code', { email });
    return accountAt(origin, await post<SignInReply>('/auth/verify', { email, code: inbox.codeFor(email) }));
  }

  return {
    origin,
    context,
    inbox,
    /** Through the API. The account has no booth unless it was given one. */
    signIn,
    /** A new account with one independent booth, "Booth 12". */
    addVendor: async (email = 'vendor@example.com') => withBooth(await signIn(email), now),
    async stop() {
      app.server.closeAllConnections();
      await Promise.all([stop(), inbox.close()]);
      await rm(dataDir, { recursive: true });
    },
  };
}
