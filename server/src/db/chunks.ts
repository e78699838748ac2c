import { eachGroupOf } from '@booth/core/groups';

/** Keeps a statement of a dozen columns under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 1_000;

export const chunksOf = <Value>(values: Iterable<Value>, size = ROWS_PER_STATEMENT) =>
  eachGroupOf(values, size);
