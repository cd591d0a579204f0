import { buildItem, NOW } from '../../../test/support/buildItem';
import { buildPendingItems } from '../../../test/support/storeItems';
import type { PostponedItem } from '../item';
import { planNotifications } from '../notificationPlan';
import { createDefaultSettings, type Settings } from '../settings';
import { MINUTE_MS, toTimestamp } from '../time';

const QUIET = { quietHoursEnabled: true, followUpsEnabled: false };

function getPlan(items: PostponedItem[], changes: Partial<Settings> = {}, now = NOW) {
  const settings = { ...createDefaultSettings('en'), ...changes };
  return planNotifications({ items, settings, testNotificationTime: null }, now);
}

/** Returns each notification of one item as "<kind> <day>T<hh:mm>". */
function describePlan(overrides: Partial<PostponedItem>, changes?: Partial<Settings>) {
  const { upcoming } = getPlan([buildItem(overrides)], changes);
  return upcoming.map(({ kind, fireTime }) => `${kind} ${toTimestamp(fireTime).slice(8, 16)}`);
}

describe('follow-ups', () => {
  test('come 10 and 30 minutes after the first notification by default', () => {
    expect(describePlan({})).toEqual(['first 08T10:00', 'followUp 08T10:10', 'followUp 08T10:30']);
  });

  test('can be turned off', () => {
    expect(describePlan({}, { followUpsEnabled: false })).toEqual(['first 08T10:00']);
  });

  test('are not planned for a demo item', () => {
    expect(describePlan({ isDemo: true })).toEqual(['first 08T10:00']);
  });

  test.each([
    ['08T21:29', ['followUp 08T21:39', 'followUp 08T21:59']],
    ['08T21:30', ['followUp 08T21:40', 'followUp 09T08:00']],
    ['08T23:45', ['followUp 09T08:00']],
    ['09T07:30', ['followUp 09T08:00']],
    ['09T07:45', ['followUp 09T08:00', 'followUp 09T08:15']],
  ])('avoid the night for an item that is due at %s', (dueTime, followUps) => {
    expect(describePlan({ dueAt: `2027-01-${dueTime}:00.000Z` }).slice(1)).toEqual(followUps);
  });

  test('count from the end of a snooze', () => {
    expect(describePlan({ status: 'due', snoozedUntil: '2027-01-08T09:15:00.000Z' })).toEqual([
      'snooze 08T09:15',
      'followUp 08T09:25',
      'followUp 08T09:45',
    ]);
  });
});

describe('quiet hours', () => {
  const dueAt = '2027-01-09T00:30:00.000Z';

  test('are off by default', () => {
    expect(describePlan({ dueAt })[0]).toBe('first 09T00:30');
  });

  test('hold a notification until they end', () => {
    expect(describePlan({ dueAt }, QUIET)).toEqual(['first 09T08:00']);
  });

  test('hold a snooze', () => {
    expect(describePlan({ status: 'due', snoozedUntil: dueAt }, QUIET)).toEqual([
      'snooze 09T08:00',
    ]);
  });

  test.each([{ iconKey: 'medicine' }, { isDemo: true }] as const)('do not hold %j', (fields) => {
    expect(describePlan({ dueAt, ...fields }, QUIET)).toEqual(['first 09T00:30']);
  });

  test('do not hold an alarm', () => {
    expect(describePlan({ status: 'recalled', targetAt: dueAt }, QUIET)).toEqual([
      'alarm 09T00:15',
    ]);
  });

  test.each([
    [600, 660, '11:00'],
    [540, 600, '10:00'],
    [600, 600, '10:00'],
  ])('from minute %d to minute %d move 10:00 to %s', (quietStartMin, quietEndMin, time) => {
    expect(describePlan({}, { ...QUIET, quietStartMin, quietEndMin })).toEqual([
      `first 08T${time}`,
    ]);
  });

  test('hold the 08:00 follow-up when they end later', () => {
    const settings = { quietHoursEnabled: true, quietStartMin: 23 * 60, quietEndMin: 9 * 60 };

    expect(describePlan({ dueAt: '2027-01-08T22:00:00.000Z' }, settings)).toEqual([
      'first 08T22:00',
      'followUp 09T09:00',
    ]);
  });
});

describe('a final item', () => {
  test.each(['none', 'denied', 'failed'] as const)(
    'has a local alarm when calendarSync is %s',
    (calendarSync) => {
      expect(describePlan({ status: 'recalled', calendarSync })).toEqual(['alarm 09T09:45']);
    },
  );

  test.each<Partial<PostponedItem>>([
    { status: 'recalled', calendarSync: 'synced' },
    { status: 'recalled', targetAt: null },
    { status: 'forgotten' },
    { status: 'cancelled' },
  ])('has no notification when it is %j', (fields) => {
    expect(describePlan(fields)).toEqual([]);
  });
});

describe('the 64 slots', () => {
  const snoozedItem = buildItem({
    id: 'a',
    status: 'due',
    snoozedUntil: '2027-01-08T09:40:00.000Z',
  });
  const listPlannedIds = (items: PostponedItem[]) => getPlan(items).upcoming.map(({ id }) => id);

  test('go to the soonest first notifications, ahead of earlier follow-ups', () => {
    const expectedIds = buildPendingItems(64).map(({ id }) => `first.${id}`);

    expect(listPlannedIds(buildPendingItems(70).reverse())).toEqual(expectedIds);
  });

  test('go to first notifications ahead of an earlier snooze', () => {
    expect(listPlannedIds([snoozedItem, ...buildPendingItems(64)])).not.toContain('snooze.a');
  });

  test('go to a snooze ahead of earlier follow-ups', () => {
    expect(listPlannedIds([snoozedItem, ...buildPendingItems(63)]).at(-1)).toBe('snooze.a');
  });

  test('go to an alarm ahead of an earlier snooze', () => {
    const items = [
      snoozedItem,
      buildItem({ id: 'b', status: 'recalled' }),
      ...buildPendingItems(63),
    ];

    expect(listPlannedIds(items).at(-1)).toBe('alarm.b');
  });

  test.each([
    [2999, 63],
    [3000, 64],
  ])('%d ms after a trigger hold %d other notifications', (elapsedMs, count) => {
    expect(getPlan(buildPendingItems(70), {}, NOW + MINUTE_MS + elapsedMs).upcoming).toHaveLength(
      count,
    );
  });
});
