import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort';
import { findPostgres } from './programs.js';

export interface PostgresCluster {
  url: string;
  stop(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** A throw-away cluster on a free loopback port. Only a `durable` one waits for the disk, as a real one does. */
export async function startPostgres({ durable = false } = {}): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs)
    throw new Error("PostgreSQL's initdb was not found. Run `npm test` once, or put it on PATH.");
  const folder = await mkdtemp(join(tmpdir(), 'booth-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', folder, ...args], { cwd: folder, ...user });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable}`;
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await run('pg_ctl', 'start', '--wait', '--log', join(folder, 'server.log'), '--options', options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async stop() {
      await run('pg_ctl', 'stop', '--wait', '--mode=immediate');
      await rm(folder, { recursive: true });
    },
  };
}
