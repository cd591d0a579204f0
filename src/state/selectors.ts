import { getArchiveMonth } from '@/data/archiveMonth';
import { isDue, isOpen, isResolved, type PostponedItem, type ResolvedItem } from '@/domain/item';
import { getStatisticsStartTime } from '@/domain/statistics';
import { toTimestamp } from '@/domain/time';
import { getLocale, type Locale } from '@/i18n/locale';

import type { AppState, ArchiveCache } from './appState';

export type ReminderProblem = 'notifications' | 'channel' | 'scheduleFailed' | 'exactAlarms';

export function selectLocale({ settings, is24Hour }: AppState): Locale {
  return getLocale(settings.language, is24Hour);
}

export function selectItem(state: AppState, itemId: string): PostponedItem | undefined {
  const hasId = (item: PostponedItem): boolean => item.id === itemId;
  return state.items.find(hasId) ?? state.archive.items.find(hasId);
}

export function selectOpenCount(state: AppState): number {
  return state.items.filter(isOpen).length;
}

export function selectDueCount(state: AppState): number {
  return state.items.filter(isDue).length;
}

/** Returns the most serious reason why a reminder might not arrive on time. */
export function selectReminderProblem(state: AppState): ReminderProblem | null {
  const access = state.notificationAccess;
  if (access !== null && access.permission !== 'granted') return 'notifications';
  if (access?.isChannelBlocked) return 'channel';
  if (state.hasScheduleFailure) return 'scheduleFailed';
  return access?.exactAlarms === 'denied' ? 'exactAlarms' : null;
}

export function selectIsRecentHistoryLoaded({ archive, today }: AppState): boolean {
  return archive.loadedFromMonth <= getArchiveMonth(toTimestamp(getStatisticsStartTime(today)));
}

/** Returns the resolved items of the loaded months, which form a history without gaps. */
export function getLoadedHistory(
  items: readonly PostponedItem[],
  archive: ArchiveCache,
): ResolvedItem[] {
  return [...items.filter(isResolved), ...archive.items].filter(
    (item) => getArchiveMonth(item.resolvedAt) >= archive.loadedFromMonth,
  );
}
