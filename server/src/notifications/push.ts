/** Reaches a closed app through the operator's own gorush gateway. */
import type { Notification } from '@booth/core/mall/records';
import { z } from 'zod';
import { SESSION_IDLE_MS } from '../auth/sessions';
import type { Context } from '../context';
import { chunksOf } from '../db/chunks';
import type { Db } from '../db/tables';
import { readRows } from '../ledger/read';

const MOST_IN_A_REQUEST = 100;
const TIMEOUT_MS = 10_000;
const DEFAULT_IOS_BUNDLE_ID = 'com.example.boothvendorsales';
/** How Apple and Google say that the app is gone from a device. */
const DEAD_TOKEN = /unregistered|not.?registered|requested entity was not found/i;

const gatewayReply = z.object({
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string().optional() })).nullish(),
});

async function pushesOf(context: Context, { id, userId, type, refId, title, message }: Notification) {
  const [profile] = await readRows(context.db, userId, 'profiles');
  if (!profile?.pushTypes[type]) return [];
  const devices = await context.db
    .selectFrom('sessions')
    .select(['push_token', 'push_platform'])
    .where('user_id', '=', userId)
    .where('push_token', 'is not', null)
    .where('last_used_at', '>', new Date(context.now().getTime() - SESSION_IDLE_MS).toISOString())
    .execute();

  // One token each, because the gateway masks tokens when it reports a failure.
  return devices.map(({ push_token, push_platform }, index) => ({
    notif_id: `${id}.${index}`,
    tokens: [push_token],
    // On Android a topic would broadcast to every phone.
    ...(push_platform === 'ios'
      ? { platform: 1, topic: context.iosBundleId ?? DEFAULT_IOS_BUNDLE_ID }
      : { platform: 2 }),
    title,
    message,
    data: { notificationId: id, type, refId },
  }));
}

export async function push(context: Context, notifications: readonly Notification[]): Promise<void> {
  if (!context.pushGatewayUrl) return;
  const pushes = (
    await Promise.all(notifications.map((notification) => pushesOf(context, notification)))
  ).flat();

  for (const chunk of chunksOf(pushes, MOST_IN_A_REQUEST)) {
    const reply = await fetch(`${context.pushGatewayUrl.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: chunk }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!reply.ok) throw new Error(`The push gateway answered ${reply.status}.`);

    const failures = gatewayReply.parse(await reply.json()).logs ?? [];
    const dead = chunk
      .filter(({ notif_id }) =>
        failures.some((log) => log.notif_id === notif_id && DEAD_TOKEN.test(log.error ?? '')),
      )
      .flatMap(({ tokens }) => tokens);
    if (dead.length > 0) await context.write((tx) => forgetPushTokens(tx, dead));
  }
}

export async function forgetPushTokens(tx: Db, tokens: readonly (string | null)[]): Promise<void> {
  await tx
    .updateTable('sessions')
    .set({ push_token: null, push_platform: null })
    .where('push_token', 'in', tokens)
    .execute();
}
