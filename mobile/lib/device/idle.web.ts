/** A timer, because Safari has no `requestIdleCallback`. */
export function whenIdle(task: () => void): () => void {
  const handle = setTimeout(task, 400);
  return () => clearTimeout(handle);
}
