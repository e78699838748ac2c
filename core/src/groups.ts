/** Consecutive groups of at most `size`, each made when it is asked for. */
export function* eachGroupOf<Value>(values: Iterable<Value>, size: number): Generator<Value[]> {
  let group: Value[] = [];
  for (const value of values) {
    if (group.push(value) < size) continue;
    yield group;
    group = [];
  }
  if (group.length > 0) yield group;
}

export const groupsOf = <Value>(values: Iterable<Value>, size: number): Value[][] => [
  ...eachGroupOf(values, size),
];
