import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import { doMallChores } from '../reminders/mallChores';
import { repeat } from './repeat';
import { sweepPhotos } from './sweepPhotos';
import { sweepSignIns } from './sweepSignIns';

/** Every process runs every job, so each must be safe to run twice at once. */
const JOBS: {
  name: string;
  everyMs: number;
  run(context: Context, stopping: AbortSignal): Promise<unknown>;
}[] = [
  { name: 'mall chores', everyMs: 30_000, run: doMallChores },
  { name: 'sweep sign-ins', everyMs: millisecondsInHour, run: sweepSignIns },
  { name: 'sweep photos', everyMs: millisecondsInDay, run: sweepPhotos },
];

export function startJobs(context: Context, log: FastifyBaseLogger): () => Promise<unknown> {
  const stops = JOBS.map(({ name, everyMs, run }) =>
    repeat({
      everyMs,
      job: (stopping) => run(context, stopping),
      onError: (err) => log.error({ err, job: name }, 'A background job failed, and will run again'),
    }),
  );
  return () => Promise.all(stops.map((stop) => stop()));
}
