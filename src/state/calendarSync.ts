import { mayHaveEvent, type PostponedItem } from '@/domain/item';
import { DAY_MS } from '@/domain/time';
import type { CalendarInfo } from '@/services/types';

import type { ActionContext } from './actionContext';
import { selectItem } from './selectors';
import { createSerialQueue } from './serialQueue';

const EVENT_DURATION_MIN = 30;

/** An unrecorded event can be at an earlier edit's time, so the search surrounds the target. */
const SEARCH_MARGIN_MS = 365 * DAY_MS;

type CalendarLink = Pick<PostponedItem, 'calendarEventId' | 'calendarSync'>;

/** Serializes calendar writes, apart from storage, so a permission prompt delays no capture. */
export interface CalendarSynchronizer {
  /** Stores the item, then makes its event match it. `calendarSync: 'none'` means no event. */
  syncEvent: (itemId: string, options: { isFirstAttempt: boolean }) => Promise<void>;
  /** Resolves to whether the item has no event now. */
  removeEvent: (itemId: string) => Promise<boolean>;
  refreshAccess: () => Promise<void>;
}

/** Returns the chosen calendar, or the default one if the chosen one is gone. */
export function selectCalendar(
  calendars: CalendarInfo[],
  calendarId: string | null,
): CalendarInfo | undefined {
  return calendars.find(({ id }) => id === calendarId) ?? calendars[0];
}

export function createCalendarSynchronizer(context: ActionContext): CalendarSynchronizer {
  const { getState, setState, persistence, tryOperation } = context;
  const { calendar, getTime, logError } = context.services;
  const enqueue = createSerialQueue();

  async function refreshAccess(): Promise<void> {
    const isRefreshed = await tryOperation('refreshCalendarAccess', async () => {
      const permission = await calendar.getPermission();
      const calendars = permission === 'granted' ? await calendar.listCalendars() : [];
      setState({ calendarAccess: { permission, calendars } });
    });
    if (!isRefreshed) setState({ calendarAccess: null });
  }

  /** An interrupted attempt may have written the event without its id being stored. */
  function findUnrecordedEvent({ id, createdAt, targetAt }: PostponedItem): Promise<string | null> {
    const targetTime = targetAt === null ? getTime() : Date.parse(targetAt);
    const searchStart = Math.min(Date.parse(createdAt), targetTime - SEARCH_MARGIN_MS);
    return calendar.findEvent(id, new Date(searchStart), new Date(targetTime + SEARCH_MARGIN_MS));
  }

  function deleteEvent(item: PostponedItem): Promise<boolean> {
    return tryOperation('calendar.deleteEvent', async () => {
      if (item.calendarEventId !== null) await calendar.deleteEvent(item.calendarEventId, item.id);
      if (item.calendarSync === 'synced' || (await calendar.getPermission()) !== 'granted') return;
      const foundId = await findUnrecordedEvent(item);
      if (foundId !== null) await calendar.deleteEvent(foundId, item.id);
    });
  }

  async function upsertEvent(item: PostponedItem, startAt: Date, isNew: boolean): Promise<string> {
    const event = {
      itemId: item.id,
      title: context.getLocale().formatTitle(item),
      startAt,
      durationMin: EVENT_DURATION_MIN,
      alarmOffsetMin: item.alarmOffsetMin ?? 0,
    };
    const storedId = item.calendarEventId;
    if (storedId !== null && (await calendar.updateEvent(storedId, event))) return storedId;
    const foundId = isNew ? null : await findUnrecordedEvent(item);
    if (foundId !== null && (await calendar.updateEvent(foundId, event))) return foundId;
    const target = selectCalendar(await calendar.listCalendars(), getState().settings.calendarId);
    return calendar.createEvent({ ...event, calendarId: target?.id ?? null });
  }

  async function writeEvent(item: PostponedItem, isNew: boolean): Promise<CalendarLink> {
    const { calendarEventId } = item;
    // The calendar waits for storage. A restart would otherwise reopen the item, which then gets a
    // second event, or revert its edit to `synced`, with no local alarm and no matching event.
    const isUnstored = isNew
      ? persistence.itemRepository.isStoredOpen(item.id)
      : getState().storageStatus !== 'ok';
    if (item.calendarSync === 'none' || item.targetAt === null) {
      const isDeleted = isNew || (!isUnstored && (await deleteEvent(item)));
      if (!isDeleted) context.showToast(context.getLocale().t('sync.removeFailed'));
      return { calendarSync: 'none', calendarEventId: isDeleted ? null : calendarEventId };
    }
    if (isUnstored) return { calendarSync: 'failed', calendarEventId };
    try {
      if (!(await calendar.requestPermission())) return { calendarSync: 'denied', calendarEventId };
      const eventId = await upsertEvent(item, new Date(item.targetAt), isNew);
      return { calendarSync: 'synced', calendarEventId: eventId };
    } catch (error) {
      logError('writeCalendarEvent', error);
      return { calendarSync: 'failed', calendarEventId };
    }
  }

  async function runSync(itemId: string, isNew: boolean): Promise<void> {
    // Read before the save, because an edit that is made during the save is not part of it.
    const item = selectItem(getState(), itemId);
    await persistence.saveState();
    if (item === undefined || selectItem(getState(), itemId) === undefined) return;
    const link = await writeEvent(item, isNew);
    // An edit during the write has its own sync queued, which decides `calendarSync`.
    context.updateItem(itemId, (latest) =>
      latest === item ? { ...item, ...link } : { ...latest, calendarEventId: link.calendarEventId },
    );
  }

  return {
    async syncEvent(itemId, { isFirstAttempt }) {
      setState({ syncingItemIds: [...getState().syncingItemIds, itemId] });
      // The first commit schedules the local alarm, which covers the task until its event exists.
      await Promise.all([context.commitChanges(), enqueue(() => runSync(itemId, isFirstAttempt))]);
      // The id is listed once for each queued sync.
      const syncingItemIds = [...getState().syncingItemIds];
      syncingItemIds.splice(syncingItemIds.indexOf(itemId), 1);
      setState({ syncingItemIds });
      await Promise.all([context.commitChanges(), refreshAccess()]);
    },

    removeEvent: (itemId) =>
      enqueue(async () => {
        const item = selectItem(getState(), itemId);
        return item === undefined || !mayHaveEvent(item) || deleteEvent(item);
      }),

    refreshAccess,
  };
}
