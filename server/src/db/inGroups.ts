import { setImmediate as endOfTick } from 'node:timers/promises';

const LARGEST_GROUP = 256;

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(reason: unknown): void;
}

/**
 * Gathers the jobs that arrive together, or while the previous group is running, and hands them to
 * `runGroup` in arrival order. Sharing one commit is what makes durable writes cheap.
 */
export function inGroups<Job, Result>(
  runGroup: (jobs: Job[]) => Promise<Result[]>,
): (job: Job) => Promise<Result> {
  const queue: Waiting<Job, Result>[] = [];
  let isDraining = false;

  async function drain() {
    isDraining = true;
    while (queue.length > 0) {
      await endOfTick();
      const group = queue.splice(0, LARGEST_GROUP);
      try {
        const results = await runGroup(group.map(({ job }) => job));
        results.forEach((result, index) => group[index]?.resolve(result));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    isDraining = false;
  }

  return (job) =>
    new Promise((resolve, reject) => {
      queue.push({ job, resolve, reject });
      if (!isDraining) void drain();
    });
}
