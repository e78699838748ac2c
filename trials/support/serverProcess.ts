import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignInReply } from '@booth/core/wire';
import { expect, onTestFinished } from 'vitest';
import { accountAt, clientAt } from '../../e2e/support/client';
import { emptyDatabase, type Engine } from '../../server/src/testing/databases';
import { TRIAL_BUILD } from './trialBuild';

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
type Environment = Record<string, string>;

export const isLongTrial = process.env.TRIAL_LENGTH === 'long';
export const builtProgram = [process.execPath, join(TRIAL_BUILD, 'cli.js')];

export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'booth-trial-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of a server that has never run. */
export async function newInstallation(
  engine: Engine = 'sqlite',
): Promise<Environment & { DATA_DIR: string }> {
  const DATA_DIR = await temporaryFolder();
  return engine === 'sqlite' ? { DATA_DIR } : { DATA_DIR, DATABASE_URL: await emptyDatabase(engine) };
}

/** Runs the program with these settings and no others. It is killed when the test ends. */
export function launch(settings: Environment, [program = '', ...args] = builtProgram) {
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    cwd: tmpdir(),
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (printed += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode: exitCode as number | null, printed }));
  const kill = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), ended);
  onTestFinished(async () => void (await kill()));

  /** The pattern's first group, once it has been printed past position `from`. */
  async function waitToPrint(pattern: RegExp, from = 0): Promise<string> {
    for (;;) {
      const found = pattern.exec(printed.slice(from))?.[1];
      if (found) return found;
      expect(child.stdout.closed, `The program ended after printing:\n${printed}`).toBe(false);
      await Promise.race([once(child.stdout, 'data'), ended]);
    }
  }
  return { pid: child.pid, ended, kill, waitToPrint, printed: () => printed };
}

export async function startProcess(settings: Environment, command = builtProgram) {
  const program = launch(settings, command);
  const origin = await program.waitToPrint(/ is at (\S+)\/app\//);
  const client = clientAt(origin);

  /** Reads the code from the terminal, as the operator of a server with no SMTP_URL does. */
  async function askForCode(email: string) {
    const from = program.printed().length;
    await client.post('/auth/code', { email });
    return program.waitToPrint(/code is (\d{6})/, from);
  }
  const verify = async (email: string, code: string) =>
    accountAt(origin, await client.post<SignInReply>('/auth/verify', { email, code }));

  return {
    ...program,
    origin,
    askForCode,
    verify,
    signIn: async (email = 'vendor@example.com') => verify(email, await askForCode(email)),
  };
}
