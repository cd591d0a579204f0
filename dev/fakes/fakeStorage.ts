import { getByteLength } from '@/data/valueSize';
import type { KeyValueStorage, ReadFailureLog } from '@/services/types';

/** As on Android, a larger value can be written and then cannot be read. */
const READ_LIMIT_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Reading one of these keys rejects until the key is removed. */
  unreadableKeys: Set<string>;
  isWriteFailing: boolean;
  readLimitBytes: number;
}

export function createFakeStorage(): FakeStorage {
  function throwIfWriteFails(key: string): void {
    if (storage.isWriteFailing)
      throw new Error(`cannot write key "${key}": isWriteFailing is true`);
  }

  const storage: FakeStorage = {
    values: new Map(),
    unreadableKeys: new Set(),
    isWriteFailing: false,
    readLimitBytes: READ_LIMIT_BYTES,
    async getItem(key) {
      const value = storage.values.get(key) ?? null;
      if (storage.unreadableKeys.has(key) || getByteLength(value ?? '') > storage.readLimitBytes) {
        throw new Error(`cannot read key "${key}"`);
      }
      return value;
    },
    async setItem(key, value) {
      throwIfWriteFails(key);
      storage.values.set(key, value);
    },
    async removeItem(key) {
      throwIfWriteFails(key);
      storage.values.delete(key);
      storage.unreadableKeys.delete(key);
    },
    getAllKeys: async () => [...storage.values.keys()],
  };
  return storage;
}

export function createFakeReadFailureLog(): ReadFailureLog {
  let loggedKeys: string[] = [];
  return {
    readKeys: async () => loggedKeys,
    async writeKeys(keys) {
      loggedKeys = [...keys];
    },
  };
}
