import type { PostponedItem } from '@/domain/item';
import type { Settings } from '@/domain/settings';

import type { FakeNotification } from '../../dev/fakes/fakeNotifier';

// Restates the scheduling rules for UTC. It imports no function or constant from the app.

const MINUTE_MS = 60_000;
const DAY_MIN = 1440;
const SLOT_COUNT = 64;
const SLOT_RELEASE_MS = 3000;

interface Reminder {
  id: string;
  rank: number;
  time: number;
}

function skipWindow(time: number, startMin: number, endMin: number) {
  const minute = Math.floor(time / MINUTE_MS);
  const lengthMin = (endMin - startMin + DAY_MIN) % DAY_MIN;
  const elapsedMin = (minute - startMin) % DAY_MIN;
  return elapsedMin < lengthMin ? (minute - elapsedMin + lengthMin) * MINUTE_MS : time;
}

export function listReminders(item: PostponedItem, settings: Settings): Reminder[] {
  if (item.status === 'recalled' && item.targetAt !== null && item.calendarSync !== 'synced') {
    const time = Date.parse(item.targetAt) - item.alarmOffsetMin! * MINUTE_MS;
    return [{ id: `alarm.${item.id}`, rank: 0, time }];
  }
  if (item.status !== 'pending' && item.status !== 'due') return [];

  const isQuiet = settings.quietHoursEnabled && !item.isDemo && item.iconKey !== 'medicine';
  const skipQuietHours = (time: number) =>
    isQuiet ? skipWindow(time, settings.quietStartMin, settings.quietEndMin) : time;
  const prompt = item.snoozedUntil
    ? { id: `snooze.${item.id}`, rank: 1, time: skipQuietHours(Date.parse(item.snoozedUntil)) }
    : { id: `first.${item.id}`, rank: 0, time: skipQuietHours(Date.parse(item.dueAt)) };
  if (item.isDemo || !settings.followUpsEnabled) return [prompt];

  function createFollowUp(delayMin: number) {
    const earliestTime = skipQuietHours(prompt.time + delayMin * MINUTE_MS);
    const time = skipQuietHours(skipWindow(earliestTime, 22 * 60, 8 * 60));
    return { id: `followUp.${item.id}.${delayMin}`, rank: 2, time };
  }
  const first = createFollowUp(10);
  const second = createFollowUp(30);
  return first.time === second.time ? [prompt, first] : [prompt, first, second];
}

interface Schedule {
  reminders: Reminder[];
  armed: FakeNotification[];
  /** Requests from earlier launches. The system lists their ids without their times. */
  inherited: Set<FakeNotification>;
  now: number;
}

export function findScheduleViolations({ reminders, armed, inherited, now }: Schedule) {
  const violations: string[] = [];
  const remindersById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const actual: Reminder[] = [];
  for (const request of armed.filter(({ fireTime }) => fireTime > now)) {
    const reminder = remindersById.get(request.notificationId);
    remindersById.delete(request.notificationId);
    const mayBeLateDelivery = reminder && reminder.time <= now && inherited.has(request);
    if (reminder?.time === request.fireTime) actual.push(reminder);
    else if (!mayBeLateDelivery) {
      violations.push(
        `${request.notificationId} fires at ${request.fireTime}, expected ${reminder?.time}`,
      );
    }
  }

  const compareReminders = (first: Reminder, second: Reminder) =>
    first.rank - second.rank || first.time - second.time;
  const expected = reminders
    .filter(({ time }) => time > now - SLOT_RELEASE_MS)
    .sort(compareReminders)
    .slice(0, SLOT_COUNT)
    .filter(({ time }) => time > now);
  actual.sort(compareReminders);
  // Either of two reminders with the same rank and time may take the last slot.
  const missing = expected.find(
    (reminder, index) => !actual[index] || compareReminders(reminder, actual[index]) !== 0,
  );
  if (missing) violations.push(`${missing.id} is not armed`);
  if (actual.length > expected.length) {
    violations.push(`${actual.length} reminders are armed, expected ${expected.length}`);
  }
  return violations;
}
