import type { Storage } from '../storage';

/** A phone's storage, which writes one key at a time and can fill up or lose power between any two. */
export class Disk {
  writesUntilFull = Infinity;
  writesUntilKilled = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  /** For one run of the app. Once that run is killed, nothing more that it writes arrives. */
  mount(run = { isAlive: true }): Storage {
    const beforeWrite = () => {
      if (run.isAlive && this.writesUntilKilled-- <= 0) {
        run.isAlive = false;
        this.writesUntilKilled = Infinity;
      }
      if (!run.isAlive) throw new Error('Killed');
    };
    return {
      keys: async (prefix) => [...this.values.keys()].filter((key) => key.startsWith(prefix)).reverse(),
      read: async (keys) => keys.map((key) => this.values.get(key) ?? null),
      write: async (pairs) => {
        for (const [key, value] of pairs) {
          beforeWrite();
          if (this.writesUntilFull-- <= 0) throw new Error('Disk full');
          this.values.set(key, value);
        }
      },
      remove: async (keys) => {
        for (const key of keys) {
          beforeWrite();
          this.values.delete(key);
        }
      },
    };
  }
}
