import { limits } from '@booth/core/limits';

// Leaves room for the request's other fields.
const byteBudget = limits.batchBytes - 1024;
const mostBytesPerCharacter = 3;

/** As many of the values, from `start` on, as one request can carry. */
export function nextRequestful<Value>(values: readonly Value[], start = 0): Value[] {
  const taken: Value[] = [];
  let bytes = 0;
  for (const value of values.slice(start, start + limits.batchCommands)) {
    bytes += (JSON.stringify(value).length + 1) * mostBytesPerCharacter;
    if (bytes > byteBudget && taken.length > 0) break;
    taken.push(value);
  }
  return taken;
}
