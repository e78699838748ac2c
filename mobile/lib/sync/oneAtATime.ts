/**
 * Runs `work` without overlap. Calls made during a run share one further run, so each caller waits
 * for a run that began after it asked.
 */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let current: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;
  return () => {
    if (!next) {
      next = current.then(() => {
        next = undefined;
        return work();
      });
      current = next.catch(() => undefined);
    }
    return next;
  };
}
