import { bulkLookUp } from './bulk';
import { inGroups } from './inGroups';
import type { Db } from './tables';

/** Finds the row of `select` that has an id. Requests that arrive together share one read. */
export function sharedLookUp<Row extends { id: string }>(db: Db, select: string) {
  const rowsWithIds = bulkLookUp<{ id: string }, Row>({ id: 'text' }, select);
  return inGroups(async (ids: string[]) => {
    const keys = ids.map((id) => ({ id }));
    const byId = new Map((await rowsWithIds(db, keys)).map((row) => [row.id, row]));
    return ids.map((id) => byId.get(id));
  });
}
