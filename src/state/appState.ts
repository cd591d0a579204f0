import { startOfDay } from 'date-fns/startOfDay';

import type { ReadOnlyReason } from '@/data/guardedStorage';
import type { DetailValues } from '@/domain/detailForm';
import type { PostponedItem, ResolvedItem } from '@/domain/item';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type {
  CoreServices,
  CalendarInfo,
  NotificationAccess,
  PermissionStatus,
} from '@/services/types';

type StorageStatus = 'ok' | 'writeFailed' | ReadOnlyReason;

export interface ArchiveCache {
  /** Shares no id with the working set. */
  items: ResolvedItem[];
  /** Every archive month (YYYYMM) from this one on is in `items`. 0 means all of them. */
  loadedFromMonth: number;
}

export const UNLOADED_ARCHIVE: ArchiveCache = { items: [], loadedFromMonth: Infinity };
export const EMPTY_ARCHIVE: ArchiveCache = { items: [], loadedFromMonth: 0 };

interface CalendarAccess {
  permission: PermissionStatus;
  calendars: CalendarInfo[];
}

/** The confirmation in the Capture header. Only `captured` offers Undo. */
export interface Banner {
  kind: 'captured' | 'forgotten';
  item: PostponedItem;
}

export interface AppState {
  isLoaded: boolean;
  /** The working set, whose size does not grow with history. Every change is made here. */
  items: PostponedItem[];
  archive: ArchiveCache;
  settings: Settings;
  storageStatus: StorageStatus;

  /** Null until the system has answered. */
  notificationAccess: NotificationAccess | null;
  hasScheduleFailure: boolean;
  testNotificationTime: number | null;
  /** Null until the system has answered, and after it failed to. */
  calendarAccess: CalendarAccess | null;
  syncingItemIds: string[];

  banner: Banner | null;
  toast: { text: string } | null;
  isExactAlarmPromptVisible: boolean;
  /** Unsaved forms by item id (`edit.<id>` for an edit), so that leaving one loses no text. */
  drafts: ReadonlyMap<string, DetailValues>;

  isForeground: boolean;
  /** The start of the local day. */
  today: number;
  is24Hour: boolean;
  fontScale: number;
}

export function readSystemState({
  system,
  getTime,
}: CoreServices): Pick<AppState, 'isForeground' | 'today' | 'is24Hour' | 'fontScale'> {
  return {
    isForeground: system.isForeground(),
    today: startOfDay(getTime()).getTime(),
    is24Hour: system.uses24HourClock(),
    fontScale: system.getFontScale(),
  };
}

export function createInitialState(services: CoreServices): AppState {
  return {
    isLoaded: false,
    items: [],
    archive: UNLOADED_ARCHIVE,
    settings: createDefaultSettings(services.system.getLanguage()),
    storageStatus: 'ok',
    notificationAccess: null,
    hasScheduleFailure: false,
    testNotificationTime: null,
    calendarAccess: null,
    syncingItemIds: [],
    banner: null,
    toast: null,
    isExactAlarmPromptVisible: false,
    drafts: new Map(),
    ...readSystemState(services),
  };
}
