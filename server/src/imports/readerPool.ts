import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { RequestRefused } from '../errors';
import { howToSave } from './file/table';
import type { ReadOutcome } from './importWorker';
import type { ReadRequest } from './readFile';
import type { ReadFile } from './rows/line';

const readersAtOnce = 2;
const longestReadMs = 60_000;
const largeFileBytes = 1024 * 1024;

function newPool() {
  // The bundle has the worker beside it as .js. From source it is .ts, and needs the loader.
  const extension = extname(import.meta.url);
  return new Piscina<ReadRequest, ReadOutcome>({
    filename: new URL(`./importWorker${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: readersAtOnce,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
}

/** Reads files in other threads, so that a large or broken one never holds up the server. */
export class ReaderPool {
  private pool = newPool();
  private reading = 0;

  async read(request: ReadRequest): Promise<ReadFile> {
    this.reading++;
    const outcome = await this.pool
      .run(request, { signal: AbortSignal.timeout(longestReadMs) })
      .finally(() => this.release(request))
      .catch((error: NodeJS.ErrnoException) => {
        if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        throw new RequestRefused(
          422,
          'over_limit',
          `This file is too large to read. Keep just the table you need. ${howToSave}`,
        );
      });
    if ('refusal' in outcome)
      throw new RequestRefused(422, outcome.refusal.code, outcome.refusal.message, 'file');
    return outcome.file;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }

  /** An idle thread collects no garbage, and would sit on a large file's while its rows are stored. */
  private async release({ bytes }: ReadRequest): Promise<void> {
    if (--this.reading > 0 || bytes.length < largeFileBytes) return;
    const used = this.pool;
    this.pool = newPool();
    await used.destroy();
  }
}
