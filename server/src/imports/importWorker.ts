/** The entry point of the threads that read files. */
import { FileRefused } from './file/table';
import { readFile, type ReadRequest } from './readFile';
import type { ReadFile } from './rows/line';

/** A thrown error would lose its code on the way between threads. */
export type ReadOutcome = { file: ReadFile } | { refusal: Pick<FileRefused, 'code' | 'message'> };

export default async function readInWorker(request: ReadRequest): Promise<ReadOutcome> {
  try {
    return { file: await readFile(request) };
  } catch (error) {
    if (error instanceof FileRefused) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
