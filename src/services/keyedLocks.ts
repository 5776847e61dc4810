import { Mutex } from 'async-mutex';

/** Returns a function that gives the same lock for the same key. */
export function createKeyedLocks<Key>(): (key: Key) => Mutex {
  const locks = new Map<Key, Mutex>();
  return (key) => {
    const lock = locks.get(key) ?? new Mutex();
    locks.set(key, lock);
    return lock;
  };
}
