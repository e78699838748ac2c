import { createStore, delMany, promisifyRequest } from 'idb-keyval';
import type { storage as nativeStorage } from './storage';

// AsyncStorage is localStorage here, which is full at about 5 MB.
const books = createStore('booth-books', 'values');

export const storage: typeof nativeStorage = {
  keys: (prefix) =>
    books('readonly', async (store) =>
      (await promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))).map(String),
    ),

  /** One request for the whole range, which is several times quicker than one for each key. */
  async read(keys) {
    const [first, ...rest] = [...keys].sort();
    if (first === undefined) return [];
    const range = IDBKeyRange.bound(first, rest.at(-1) ?? first);
    const [found, values] = await books('readonly', (store) =>
      Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<unknown[]>(store.getAll(range)),
      ]),
    ).catch(() => [[], []] as const);
    const stored = new Map(found.map((key, index) => [key, values[index]]));
    return keys.map((key) => stored.get(key)).map((value) => (typeof value === 'string' ? value : null));
  },

  write: (pairs) =>
    books('readonly', ({ name, transaction: { db } }) => {
      // By default a browser reports success before the write reaches the disk.
      const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
      for (const [key, value] of pairs) transaction.objectStore(name).put(value, key);
      return promisifyRequest(transaction);
    }),

  remove: (keys) => delMany(keys, books),
};
