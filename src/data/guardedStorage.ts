import type { CoreServices, KeyValueStorage } from '@/services/types';

/** At most 60,000 code points, which is under `MAX_VALUE_BYTES` in UTF-8. */
const RECOVERY_CHUNK = /[^]{1,60000}/gu;

export type ReadOnlyReason = 'unreadable' | 'unreadableAgain' | 'newerVersion';

/** Storage that never overwrites what the app could not read or could not understand. */
export interface GuardedStorage extends KeyValueStorage {
  /** Copies `text` to a recovery key before `key` is next written or removed. */
  preserveText: (key: string, text: string) => void;
  /** Makes every write reject until the next launch. */
  setReadOnly: (reason: ReadOnlyReason) => void;
  isReadOnly: () => boolean;
  /** Removes the keys that could not be read and allows writes again. */
  removeUnreadableKeys: () => Promise<void>;
}

export function createGuardedStorage(
  { storage, readFailureLog, getTime, logError }: CoreServices,
  onReadOnly: (reason: ReadOnlyReason) => void,
): GuardedStorage {
  const unreadableKeys = new Set<string>();
  const preservedTexts = new Map<string, string>();
  let readOnlyReason: ReadOnlyReason | null = null;
  let loggedKeysPromise: Promise<Set<string>> | undefined;

  function setReadOnly(reason: ReadOnlyReason): void {
    if (readOnlyReason === 'newerVersion') return;
    readOnlyReason = reason;
    onReadOnly(reason);
  }

  /** Resolves to whether an earlier launch had logged `key` as unreadable. */
  async function logReadResult(key: string, isUnreadable: boolean): Promise<boolean> {
    loggedKeysPromise ??= readFailureLog
      .readKeys()
      .catch((error: unknown) => logError('readFailureLog.readKeys', error))
      .then((keys) => new Set(keys ?? []));
    const loggedKeys = await loggedKeysPromise;
    const wasUnreadable = loggedKeys.has(key);
    if (wasUnreadable === isUnreadable) return wasUnreadable;

    if (isUnreadable) loggedKeys.add(key);
    else loggedKeys.delete(key);
    await readFailureLog
      .writeKeys([...loggedKeys])
      .catch((error: unknown) => logError('readFailureLog.writeKeys', error));
    return wasUnreadable;
  }

  async function getItem(key: string): Promise<string | null> {
    // After a failed read iOS answers null for the key, which would look like an empty value.
    if (unreadableKeys.has(key)) throw new Error(`key "${key}" failed to read in this launch`);
    try {
      const value = await storage.getItem(key);
      await logReadResult(key, false);
      return value;
    } catch (error) {
      unreadableKeys.add(key);
      setReadOnly((await logReadResult(key, true)) ? 'unreadableAgain' : 'unreadable');
      throw error;
    }
  }

  async function getAllKeys(): Promise<readonly string[]> {
    try {
      return await storage.getAllKeys();
    } catch (error) {
      setReadOnly('unreadable');
      throw error;
    }
  }

  async function prepareWrite(key: string): Promise<void> {
    if (readOnlyReason !== null) {
      throw new Error(`cannot write key "${key}": storage is read-only (${readOnlyReason})`);
    }
    const keyPrefix = `recovery.${key}.${getTime()}`;
    const chunks = preservedTexts.get(key)?.match(RECOVERY_CHUNK) ?? [];
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(`${keyPrefix}.${index}`, chunk);
    }
    preservedTexts.delete(key);
  }

  return {
    getItem,
    getAllKeys,
    async setItem(key, value) {
      await prepareWrite(key);
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      await prepareWrite(key);
      await storage.removeItem(key);
    },
    preserveText(key, text) {
      preservedTexts.set(key, text);
    },
    setReadOnly,
    isReadOnly: () => readOnlyReason !== null,
    async removeUnreadableKeys() {
      for (const key of unreadableKeys) {
        await storage.removeItem(key);
        await logReadResult(key, false);
      }
      unreadableKeys.clear();
      readOnlyReason = null;
    },
  };
}
