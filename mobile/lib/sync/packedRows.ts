/**
 * Rows as the phone stores them: what they all share once, then a list for each field that varies.
 * That is a third the size of the rows themselves, and reading it is most of what a large account adds to start-up.
 */
type Fields = Record<string, unknown>;

export interface PackedRows {
  count: number;
  /** Every field, with null standing in for those that vary. */
  shared: Fields;
  varying: Record<string, unknown[]>;
}

const isEmptyList = (value: unknown) => Array.isArray(value) && value.length === 0;
const isSame = (a: unknown, b: unknown) => a === b || (isEmptyList(a) && isEmptyList(b));

/** A field that only some of the rows have comes back as null in the others. */
export function packRows(rows: readonly object[]): PackedRows {
  const shared: Fields = Object.assign({}, ...rows);
  const varying: PackedRows['varying'] = {};
  for (const name of Object.keys(shared)) {
    const values = rows.map((row) => (row as Fields)[name]);
    if (values.every((value) => isSame(value, shared[name]))) continue;
    varying[name] = values;
    shared[name] = null;
  }
  return { count: rows.length, shared, varying };
}

export function unpackRows<Row>({ count, shared, varying }: PackedRows): Row[] {
  const columns = Object.entries(varying);
  const rows: Row[] = [];
  for (let index = 0; index < count; index++) {
    const row = { ...shared };
    for (const column of columns) row[column[0]] = column[1][index];
    rows.push(row as Row);
  }
  return rows;
}
