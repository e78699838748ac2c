/** A lower-case UUID, as a part of a larger pattern. */
export const idPattern = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const wholeId = new RegExp(`^${idPattern}$`);

/**
 * Turns a random UUID into one of version 7, which starts with the time. Ids made together then lie together in
 * the server's indexes, and storing them rewrites a few pages instead of one for each.
 */
export function timeOrdered(randomUuid: string): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
