/** Keeps a statement of a dozen columns under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 1_000;

export function* chunksOf<Value>(values: readonly Value[], size = ROWS_PER_STATEMENT): Generator<Value[]> {
  for (let start = 0; start < values.length; start += size) yield values.slice(start, start + size);
}
