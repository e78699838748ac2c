import { groupAt } from '@booth/core/reports/rows';

/** Values gathered under keys, in the order they came. */
export function groupedBy<Value>(
  values: Iterable<Value>,
  keyOf: (value: Value) => string,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) groupAt(groups, keyOf(value), () => []).push(value);
  return groups;
}
