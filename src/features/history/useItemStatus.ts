import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/theme/tones';
import type { CalendarSync, ResolvedItem } from '@/domain/item';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

interface BadgeAppearance {
  tone: Tone;
  icon?: IconName;
}

const SYNC_APPEARANCES: Record<CalendarSync, BadgeAppearance> = {
  none: { tone: 'neutral' },
  synced: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'warning', icon: 'alert-circle' },
  denied: { tone: 'warning', icon: 'lock-closed' },
};

interface ItemStatus {
  badge: BadgeAppearance & { label: string };
  /** Null where there is no settled calendar state to explain. */
  calendarSync: CalendarSync | null;
  canRetry: boolean;
}

export function useItemStatus(item: ResolvedItem): ItemStatus {
  const { t } = useLocale();
  const isSyncing = useAppState((state) => state.syncingItemIds.includes(item.id));
  const isAccessDenied = useAppState((state) => state.calendarAccess?.permission === 'denied');
  const { calendarSync } = item;
  const noCalendarState = { calendarSync: null, canRetry: false };

  if (item.status === 'forgotten') {
    return { ...noCalendarState, badge: { tone: 'neutral', label: t('history.forgotten') } };
  }
  if (item.targetAt === null) {
    return {
      ...noCalendarState,
      badge: { tone: 'success', icon: 'checkmark-done', label: t('item.alreadyDone') },
    };
  }
  if (isSyncing && calendarSync !== 'none') {
    return {
      ...noCalendarState,
      badge: { tone: 'neutral', icon: 'sync', label: t('sync.inProgress') },
    };
  }
  return {
    badge: { ...SYNC_APPEARANCES[calendarSync], label: t(`sync.${calendarSync}`) },
    calendarSync,
    canRetry: calendarSync === 'failed' || (calendarSync === 'denied' && !isAccessDenied),
  };
}
