import { format } from 'date-fns/format';

import { groupByArchiveMonth } from '@/data/archiveMonth';
import {
  type BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '@/data/backupFormat';
import { deduplicateItems } from '@/data/itemSchema';
import { mergeItems, mergeSettings, selectImportedItems } from '@/domain/backupMerge';
import { isOpen, MAX_OPEN_ITEM_COUNT, type PostponedItem } from '@/domain/item';
import { applyElapsedTime } from '@/domain/itemTransitions';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { PickedFile } from '@/services/types';

import type { ActionContext } from '../actionContext';
import { UNLOADED_ARCHIVE } from '../appState';
import { selectOpenCount } from '../selectors';

type ProgressListener = (fraction: number) => void;

export type BackupFailure =
  BackupError | 'tooLarge' | 'tooManyOpen' | 'readFailed' | 'storageFailed' | 'exportFailed';

export interface ImportPreview {
  newItems: PostponedItem[];
  settings: Settings;
  existingCount: number;
  skippedCount: number;
}

export interface BackupActions {
  exportBackup: (onProgress: ProgressListener) => Promise<BackupFailure | null>;
  /** Asks for a file and changes nothing. Resolves to null when the user closes the picker. */
  previewImport: (onProgress: ProgressListener) => Promise<ImportPreview | BackupFailure | null>;
  importBackup: (
    preview: ImportPreview,
    onProgress: ProgressListener,
  ) => Promise<BackupFailure | null>;
}

export function createBackupActions(context: ActionContext): BackupActions {
  const { getState, setState, services, persistence } = context;
  const getDefaultSettings = (): Settings => createDefaultSettings(services.system.getLanguage());

  function readAllItems(onProgress?: ProgressListener): Promise<PostponedItem[]> {
    return persistence.enqueue(async () => {
      const archivedItems = await persistence.archiveRepository.readAll(onProgress);
      return deduplicateItems([...archivedItems, ...getState().items]);
    });
  }

  function exceedsOpenLimit(newItems: PostponedItem[]): boolean {
    const freeCount = Math.max(0, MAX_OPEN_ITEM_COUNT - selectOpenCount(getState()));
    return newItems.filter(isOpen).length > freeCount;
  }

  async function storeBatch(batch: PostponedItem[]): Promise<void> {
    // Queued, because a month that finished loading after the cache reset would leave a gap in it.
    await persistence.enqueue(async () => {
      setState({
        items: applyElapsedTime(mergeItems(getState().items, batch), services.getTime()),
        archive: UNLOADED_ARCHIVE,
      });
    });
    await persistence.saveState();
  }

  async function previewFile(
    file: PickedFile,
    onProgress: ProgressListener,
  ): Promise<ImportPreview | BackupFailure> {
    if (file.sizeBytes > MAX_BACKUP_BYTES) return 'tooLarge';
    onProgress(0);
    const text = await file.readText();
    // Some Android file providers report a size of 0.
    if (text.length > MAX_BACKUP_BYTES) return 'tooLarge';
    const backup = await parseBackup(text, getDefaultSettings(), (fraction) =>
      onProgress(fraction / 2),
    );
    if (typeof backup === 'string') return backup;

    const localItems = await readAllItems((fraction) => onProgress((1 + fraction) / 2));
    const newItems = selectImportedItems(backup.items, localItems);
    if (exceedsOpenLimit(newItems)) return 'tooManyOpen';
    return {
      newItems,
      settings: backup.settings,
      existingCount: backup.items.length - newItems.length,
      skippedCount: backup.skippedCount,
    };
  }

  return {
    async exportBackup(onProgress) {
      // A backup of what is in memory alone would look complete and not be.
      if (persistence.storage.isReadOnly()) return 'storageFailed';
      const isShared = await context.tryOperation('exportBackup', async () => {
        onProgress(0);
        const now = services.getTime();
        const json = serializeBackup(await readAllItems(onProgress), getState().settings, now);
        await services.share.shareJsonFile(`itta-backup-${format(now, 'yyyy-MM-dd')}.json`, json);
      });
      return isShared ? null : 'exportFailed';
    },

    async previewImport(onProgress) {
      if (getState().storageStatus !== 'ok') return 'storageFailed';
      try {
        const file = await services.share.pickFile();
        return file === null ? null : await previewFile(file, onProgress);
      } catch (error) {
        services.logError('previewImport', error);
        return persistence.storage.isReadOnly() ? 'storageFailed' : 'readFailed';
      }
    },

    async importBackup({ newItems: previewedItems, settings }, onProgress) {
      onProgress(0);
      // Items may have been captured, answered or imported since the preview.
      const localItems = await readAllItems().catch((error: unknown) => {
        services.logError('importBackup', error);
        return null;
      });
      if (localItems === null) return 'storageFailed';
      const newItems = selectImportedItems(previewedItems, localItems);
      if (exceedsOpenLimit(newItems)) return 'tooManyOpen';

      setState({ settings: mergeSettings(getState().settings, settings, getDefaultSettings()) });
      // One month per write keeps the import linear. Importing again completes an interrupted one.
      const batches = [...groupByArchiveMonth(newItems).values()];
      for (const [index, batch] of batches.entries()) {
        if (getState().storageStatus !== 'ok') break;
        onProgress(index / batches.length);
        await storeBatch(batch);
      }
      // Read before the commit, which can store the failed batch but not the skipped ones.
      const isComplete = getState().storageStatus === 'ok';
      await context.commitChanges();
      return isComplete && getState().storageStatus === 'ok' ? null : 'storageFailed';
    },
  };
}
