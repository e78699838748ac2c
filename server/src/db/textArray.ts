const TEXT_TYPE = 25;
const NULL_LENGTH = -1;

/**
 * A `text[]` parameter in PostgreSQL's binary form. The driver would write a literal, and escaping every quote
 * of a batch's JSON, for the database to unescape it, takes a tenth of the batch's time.
 */
export function textArray(values: readonly (string | null)[]): Buffer {
  const header = { dimensions: 1, mayHoldNull: 1, type: TEXT_TYPE, length: values.length, firstIndex: 1 };
  const numbers = Object.values(header);
  const textBytes = values.reduce((sum, value) => sum + Buffer.byteLength(value ?? ''), 0);
  const bytes = Buffer.allocUnsafe(4 * (numbers.length + values.length) + textBytes);

  let end = numbers.reduce((at, number) => bytes.writeInt32BE(number, at), 0);
  for (const value of values) {
    const length = bytes.write(value ?? '', end + 4);
    end = bytes.writeInt32BE(value === null ? NULL_LENGTH : length, end) + length;
  }
  return bytes;
}
