import type { PostponedItem } from '@/domain/item';
import type { Settings } from '@/domain/settings';
import { toTimestamp } from '@/domain/time';

import { deduplicateItems, parseItems } from './itemSchema';
import { isRecord, parseJson } from './json';
import { parseSettings } from './settingsSchema';

export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

const BACKUP_FORMAT = 'itta-backup';
const BACKUP_FORMAT_VERSION = 1;
const VALIDATION_BATCH_SIZE = 2000;

/** Text that only a backup holds, whatever the order of its keys. */
const BACKUP_SIGNATURE = /"itta-backup"|"iconKey"/;

/** Decoding leaves this where a file is not UTF-8. An export holds it only as an escape. */
const REPLACEMENT_CHARACTER = '\ufffd';

export interface Backup {
  settings: Settings;
  items: PostponedItem[];
  /** Records that were too damaged to read. */
  skippedCount: number;
}

export type BackupError = 'truncated' | 'foreign' | 'newerVersion';

export function serializeBackup(items: PostponedItem[], settings: Settings, now: number): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: toTimestamp(now),
    settings,
    items: items.filter(isNotCancelled),
  }).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

export async function parseBackup(
  text: string,
  defaultSettings: Settings,
  onProgress: (fraction: number) => void,
): Promise<Backup | BackupError> {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json.includes(REPLACEMENT_CHARACTER)) return 'foreign';
  const file = parseJson(json);
  if (file === undefined)
    return json === '' || BACKUP_SIGNATURE.test(json) ? 'truncated' : 'foreign';
  if (!isRecord(file) || file.format !== BACKUP_FORMAT) return 'foreign';
  if (typeof file.formatVersion !== 'number') return 'truncated';
  if (file.formatVersion > BACKUP_FORMAT_VERSION) return 'newerVersion';
  if (!Array.isArray(file.items)) return 'truncated';

  const items = await parseInBatches(file.items, onProgress);
  return {
    settings: parseSettings(file.settings, defaultSettings).settings,
    items: deduplicateItems(items).filter(isNotCancelled),
    skippedCount: file.items.length - items.length,
  };
}

async function parseInBatches(
  records: unknown[],
  onProgress: (fraction: number) => void,
): Promise<PostponedItem[]> {
  const batches: PostponedItem[][] = [];
  for (let start = 0; start < records.length; start += VALIDATION_BATCH_SIZE) {
    if (start > 0) {
      onProgress(start / records.length);
      // Yields to the event loop so that the progress is drawn.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    batches.push(parseItems(records.slice(start, start + VALIDATION_BATCH_SIZE)).items);
  }
  return batches.flat();
}

function isNotCancelled(item: PostponedItem): boolean {
  return item.status !== 'cancelled';
}
