import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort';
import { findPostgres } from './programs.js';

const PORTS_TRIED = 5;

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
  const folder = mkdtempSync(join(tmpdir(), 'booth-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], { cwd: folder, stdio: 'pipe', ...user });

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');

  /** Another program can take a free port before PostgreSQL binds it. */
  async function listen(attempt = 1): Promise<number> {
    const [port, log] = [await freePort(), join(folder, `server-${attempt}.log`)];
    const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable}`;
    try {
      run('pg_ctl', 'start', '--wait', '--log', log, '--options', options);
      return port;
    } catch (error) {
      if (attempt === PORTS_TRIED || !readFileSync(log, 'utf8').includes('could not bind')) throw error;
      return listen(attempt + 1);
    }
  }
  const port = await listen();

  function remove() {
    process.off('exit', remove);
    run('pg_ctl', 'stop', '--wait', '--mode=immediate');
    rmSync(folder, { recursive: true });
  }
  // The cluster is detached, and would outlive a run that is interrupted.
  process.on('exit', remove);
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, stop: async () => remove() };
}
