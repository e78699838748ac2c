import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findOrCreateUser } from '../account/users';
import { emptyDatabase, ENGINES, type Engine } from '../testing/databases';
import { openDatabase } from './open';
import { together } from './together';

async function lastingAddress(engine: Engine) {
  if (engine === 'postgres') return emptyDatabase(engine);
  const folder = await mkdtemp(join(tmpdir(), 'booth-database-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return join(folder, 'booth.sqlite');
}

async function open(address: string) {
  const database = await openDatabase(address);
  onTestFinished(() => database.db.destroy());
  return database;
}

describe.each(ENGINES)('the database on %s', (engine) => {
  it('keeps the writes that arrive beside a failing one, and none of its own', async () => {
    const { db, write } = await open(await lastingAddress(engine));
    const now = new Date(0);

    const results = await Promise.allSettled([
      write((tx) => findOrCreateUser(tx, 'first@example.com', now)),
      write(async (tx) => {
        await findOrCreateUser(tx, 'failing@example.com', now);
        throw new Error('refused');
      }),
      write((tx) => findOrCreateUser(tx, 'last@example.com', now)),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(await db.selectFrom('users').select('email').orderBy('email').execute()).toEqual([
      { email: 'first@example.com' },
      { email: 'last@example.com' },
    ]);
  });

  it('stores none of the steps sent together when one fails, and reports that one', async () => {
    const { db, write } = await open(await lastingAddress(engine));
    const now = new Date(0);

    const failing = write((tx) =>
      together(
        tx,
        () => findOrCreateUser(tx, 'before@example.com', now),
        () => sql`delete from absent_table`.execute(tx),
        () => findOrCreateUser(tx, 'after@example.com', now),
      ),
    );

    await expect(failing).rejects.toThrow('absent_table');
    await write((tx) => findOrCreateUser(tx, 'later@example.com', now));
    expect(await db.selectFrom('users').select('email').execute()).toEqual([{ email: 'later@example.com' }]);
  });

  it('refuses a transaction inside a write, and stores none of that write', async () => {
    const { db, write } = await open(await lastingAddress(engine));

    const nesting = write(async (tx) => {
      await findOrCreateUser(tx, 'early@example.com', new Date(0));
      await tx.transaction().execute(async () => {});
    });

    await expect(nesting).rejects.toThrow(/transaction/i);
    expect(await db.selectFrom('users').select('email').execute()).toEqual([]);
  });

  it('refuses a database from a newer program and leaves it as it was', async () => {
    const address = await lastingAddress(engine);
    const { db } = await open(address);
    await db.insertInto('migrations').values({ number: 999 }).execute();
    const before = await db.selectFrom('migrations').selectAll().execute();

    await expect(openDatabase(address)).rejects.toThrow('newer version');
    expect(await db.selectFrom('migrations').selectAll().execute()).toEqual(before);
  });
});

it('migrates once when several servers start together on PostgreSQL', async () => {
  const address = await lastingAddress('postgres');
  const [{ db }] = await Promise.all([open(address), open(address), open(address)]);
  expect(await db.selectFrom('meta').select('name').execute()).toEqual([{ name: 'epoch' }]);
});

it('syncs every SQLite commit to disk', async () => {
  const { db } = await open(await lastingAddress('sqlite'));
  const FULL = 2;
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: FULL }]);
  expect((await sql`pragma journal_mode`.execute(db)).rows).toEqual([{ journal_mode: 'wal' }]);
});
