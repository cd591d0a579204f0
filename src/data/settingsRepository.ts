import type { Settings } from '@/domain/settings';

import type { GuardedStorage } from './guardedStorage';
import { isRecord, parseJson } from './json';
import { parseSettings } from './settingsSchema';

const SETTINGS_KEY = 'settings';

/** Covers every key. It is stored in `settings` because `items` is a plain array. */
const STORAGE_FORMAT_VERSION = 1;

export interface SettingsRepository {
  /** Rejects, leaving storage read-only, if the read fails or a newer release wrote the data. */
  load: (defaults: Settings) => Promise<{ settings: Settings; isDamaged: boolean }>;
  /** Does nothing when `settings` is the object that was last loaded or saved. */
  save: (settings: Settings) => Promise<void>;
}

export function createSettingsRepository(storage: GuardedStorage): SettingsRepository {
  let storedSettings: Settings | null = null;

  return {
    async load(defaults) {
      const text = await storage.getItem(SETTINGS_KEY);
      if (text === null) return { settings: defaults, isDamaged: false };

      const record = parseJson(text);
      const formatVersion = isRecord(record) ? record.formatVersion : undefined;
      if (typeof formatVersion === 'number' && formatVersion > STORAGE_FORMAT_VERSION) {
        storage.setReadOnly('newerVersion');
        throw new RangeError(
          `formatVersion must be at most ${STORAGE_FORMAT_VERSION}, received ${formatVersion}`,
        );
      }
      const { settings, isDamaged } = parseSettings(record, defaults);
      if (isDamaged) storage.preserveText(SETTINGS_KEY, text);
      storedSettings = isDamaged || formatVersion !== STORAGE_FORMAT_VERSION ? null : settings;
      return { settings, isDamaged };
    },

    async save(settings) {
      if (settings === storedSettings) return;
      const record = { formatVersion: STORAGE_FORMAT_VERSION, ...settings };
      await storage.setItem(SETTINGS_KEY, JSON.stringify(record));
      storedSettings = settings;
    },
  };
}
