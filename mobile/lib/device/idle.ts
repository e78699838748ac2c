/** Runs a task once the app has nothing better to do. Returns the function that cancels it. */
export function whenIdle(task: () => void): () => void {
  const handle = requestIdleCallback(task, { timeout: 1000 });
  return () => cancelIdleCallback(handle);
}
