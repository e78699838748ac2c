/** Keeps a statement of a dozen columns under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 1_000;

export function* chunksOf<Value>(values: Iterable<Value>, size = ROWS_PER_STATEMENT): Generator<Value[]> {
  let chunk: Value[] = [];
  for (const value of values) {
    if (chunk.push(value) < size) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}
