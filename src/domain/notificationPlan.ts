import { type DailyWindow, deferPastWindow } from './dailyWindow';
import { getLocalAlarmTime, isOpen, type PostponedItem } from './item';
import type { Settings } from './settings';
import { MINUTE_MS, SECOND_MS } from './time';

export const MAX_SCHEDULED_COUNT = 64;
export const TEST_NOTIFICATION_ID = 'test';

const FOLLOW_UP_DELAYS_MIN = [10, 30];
const NIGHT_WINDOW: DailyWindow = { startMin: 22 * 60, endMin: 8 * 60 };

/** The adapter rounds a trigger up, so a request holds its slot this long past `fireTime`. */
const TRIGGER_ROUNDING_MS = 3 * SECOND_MS;

type ItemNotificationKind = 'first' | 'snooze' | 'followUp' | 'alarm';

export type PlannedNotification = { id: string; fireTime: number } & (
  { kind: ItemNotificationKind; item: PostponedItem } | { kind: 'test'; item: null }
);

/** Lower wins a slot. An alarm is a saved task's only notification, so it ranks as a first one. */
const PRIORITIES: Record<PlannedNotification['kind'], number> = {
  first: 0,
  alarm: 0,
  test: 0,
  snooze: 1,
  followUp: 2,
};

interface PlanInput {
  items: readonly PostponedItem[];
  settings: Settings;
  testNotificationTime: number | null;
}

export interface NotificationPlan {
  /** What must be scheduled, most important first. */
  upcoming: PlannedNotification[];
  /** Still valid but past `fireTime`. Delivery can be late, so these are left alone. */
  elapsedIds: Set<string>;
}

export function getNotificationId(kind: ItemNotificationKind, itemId: string): string {
  return `${kind}.${itemId}`;
}

export function planNotifications(input: PlanInput, now: number): NotificationPlan {
  const candidates = input.items.flatMap((item) =>
    isOpen(item) ? listRecallPrompts(item, input.settings) : listAlarms(item),
  );
  if (input.testNotificationTime !== null) {
    candidates.push({
      id: TEST_NOTIFICATION_ID,
      kind: 'test',
      item: null,
      fireTime: input.testNotificationTime,
    });
  }
  const upcoming = candidates
    .filter(({ fireTime }) => fireTime > now - TRIGGER_ROUNDING_MS)
    .sort(compareImportance)
    .slice(0, MAX_SCHEDULED_COUNT)
    .filter(({ fireTime }) => fireTime > now);
  const elapsed = candidates.filter(({ fireTime }) => fireTime <= now);
  return { upcoming, elapsedIds: new Set(elapsed.map(({ id }) => id)) };
}

/** Returns when an open item's first or snoozed notification fires, after quiet hours. */
export function getPromptTime(item: PostponedItem, settings: Settings): number {
  return deferPastQuietHours(Date.parse(item.snoozedUntil ?? item.dueAt), item, settings);
}

function listRecallPrompts(item: PostponedItem, settings: Settings): PlannedNotification[] {
  const kind = item.snoozedUntil === undefined ? 'first' : 'snooze';
  const promptTime = getPromptTime(item, settings);
  const prompts: PlannedNotification[] = [
    { id: getNotificationId(kind, item.id), kind, item, fireTime: promptTime },
  ];
  if (!settings.followUpsEnabled || item.isDemo) return prompts;

  for (const delayMin of FOLLOW_UP_DELAYS_MIN) {
    // Quiet hours can end inside the night window, and the night can end inside quiet hours.
    const earliestTime = deferPastQuietHours(promptTime + delayMin * MINUTE_MS, item, settings);
    const daytime = deferPastWindow(earliestTime, NIGHT_WINDOW);
    const fireTime = deferPastQuietHours(daytime, item, settings);
    if (fireTime === prompts.at(-1)?.fireTime) continue;
    const id = `${getNotificationId('followUp', item.id)}.${delayMin}`;
    prompts.push({ id, kind: 'followUp', item, fireTime });
  }
  return prompts;
}

function listAlarms(item: PostponedItem): PlannedNotification[] {
  const fireTime = getLocalAlarmTime(item);
  if (fireTime === null) return [];
  return [{ id: getNotificationId('alarm', item.id), kind: 'alarm', item, fireTime }];
}

function deferPastQuietHours(time: number, item: PostponedItem, settings: Settings): number {
  if (!settings.quietHoursEnabled || item.isDemo || item.iconKey === 'medicine') return time;
  return deferPastWindow(time, { startMin: settings.quietStartMin, endMin: settings.quietEndMin });
}

function compareImportance(first: PlannedNotification, second: PlannedNotification): number {
  return PRIORITIES[first.kind] - PRIORITIES[second.kind] || first.fireTime - second.fireTime;
}
