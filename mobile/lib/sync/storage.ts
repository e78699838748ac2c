/** The device's key-value store. A write of several pairs may stop partway, so no caller relies on it being whole. */
export interface Storage {
  keys(prefix: string): Promise<string[]>;
  /** Null for a key that is absent or cannot be read. */
  read(keys: string[]): Promise<(string | null)[]>;
  write(pairs: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export function withinFolder(storage: Storage, folder: string): Storage {
  const inFolder = (key: string) => folder + key;
  return {
    keys: async (prefix) => (await storage.keys(inFolder(prefix))).map((key) => key.slice(folder.length)),
    read: (keys) => storage.read(keys.map(inFolder)),
    write: (pairs) => storage.write(pairs.map(([key, value]) => [inFolder(key), value])),
    remove: (keys) => storage.remove(keys.map(inFolder)),
  };
}

/** Undefined for a value that is absent or damaged. */
export async function readJson<Value>(storage: Storage, keys: string[]): Promise<(Value | undefined)[]> {
  return (await storage.read(keys)).map((text) => {
    try {
      return text === null ? undefined : (JSON.parse(text) as Value);
    } catch {
      return undefined;
    }
  });
}

export const writeJson = (storage: Storage, pairs: [string, unknown][]): Promise<void> =>
  storage.write(pairs.map(([key, value]) => [key, JSON.stringify(value)]));

export const removeAll = async (storage: Storage, prefix = ''): Promise<void> =>
  storage.remove(await storage.keys(prefix));
