import { describe, onTestFinished } from 'vitest';
import { findOrCreateUser } from '../account/users';
import { buildApp } from '../app';
import { newSecretKey } from '../auth/secretKey';
import { openSession } from '../auth/sessions';
import type { Context } from '../context';
import { openDatabase } from '../db/open';
import type { Mail } from '../mail/mailer';
import { memoryPhotoStore } from '../photos/testing/memoryPhotoStore';
import { callerOf } from './caller';
import { emptyDatabase, ENGINES, type Engine } from './databases';

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/** The real app on an empty database, with a clock that stands still. It stops with the test. */
export async function startServer(engine: Engine = 'sqlite', overrides: Partial<Context> = {}) {
  const clock = { now: new Date('2026-03-15T18:00:00Z') };
  const mail: Mail[] = [];
  const context: Context = {
    ...(await openDatabase(await emptyDatabase(engine))),
    now: () => clock.now,
    mailer: { send: async (message) => void mail.push(message) },
    photos: memoryPhotoStore(),
    secretKey: newSecretKey(),
    webFolder: null,
    pushGatewayUrl: null,
    ...overrides,
  };
  const app = await buildApp(context, { logger: { level: 'error' } });
  onTestFinished(async () => {
    await app.close();
    await context.db.destroy();
  });

  async function signIn(email: string) {
    const user = await context.write((tx) => findOrCreateUser(tx, email, clock.now));
    const token = await context.write((tx) => openSession(tx, user.id, clock.now));
    return { ...user, token, ...callerOf(app, token) };
  }

  return { app, context, clock, mail, signIn, signedOut: callerOf(app) };
}

export function describeOnEachEngine(
  name: string,
  suite: (start: (overrides?: Partial<Context>) => Promise<TestServer>) => void,
) {
  describe.each(ENGINES)(`${name} on %s`, (engine) => {
    suite((overrides) => startServer(engine, overrides));
  });
}
