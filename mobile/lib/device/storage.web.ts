import { createStore, delMany, promisifyRequest } from 'idb-keyval';
import type { storage as nativeStorage } from './storage';

// AsyncStorage is localStorage here, which is full at about 5 MB.
const books = createStore('booth-books', 'values');

export const storage: typeof nativeStorage = {
  keys: (prefix) =>
    books('readonly', async (store) =>
      (await promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))).map(String),
    ),

  read: (keys) =>
    books('readonly', (store) =>
      Promise.all(
        keys.map(
          (key) =>
            new Promise<string | null>((resolve) => {
              const request = store.get(key);
              request.onsuccess = () => resolve(typeof request.result === 'string' ? request.result : null);
              request.onerror = (event) => {
                // Left alone, the error would abort the other reads in this transaction.
                event.preventDefault();
                resolve(null);
              };
            }),
        ),
      ),
    ),

  write: (pairs) =>
    books('readonly', ({ name, transaction: { db } }) => {
      // By default a browser reports success before the write reaches the disk.
      const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
      for (const [key, value] of pairs) transaction.objectStore(name).put(value, key);
      return promisifyRequest(transaction);
    }),

  remove: (keys) => delMany(keys, books),
};
