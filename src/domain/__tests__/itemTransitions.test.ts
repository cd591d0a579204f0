import { buildItem, NOW } from '../../../test/support/buildItem';
import {
  applyElapsedTime,
  createItem,
  markCancelled,
  markDue,
  markForgotten,
  markRecalled,
  markSnoozed,
} from '../itemTransitions';
import { DAY_MS, HOUR_MS } from '../time';

const FIELDS = { id: 'a', iconKey: 'medicine', delayMin: 60, isDemo: false, hint: '' } as const;
const DETAILS = {
  detail: 'Call dentist',
  targetAt: '2027-01-09T10:00:00.000Z',
  alarmOffsetMin: 15,
  calendarSync: 'none',
} as const;
const FINAL_STATUSES = ['recalled', 'forgotten', 'cancelled'] as const;

describe('createItem', () => {
  test('creates a pending item that is due after the delay', () => {
    expect(createItem(FIELDS, NOW)).toStrictEqual({
      id: 'a',
      iconKey: 'medicine',
      createdAt: '2027-01-08T09:00:00.000Z',
      delaySeconds: 3600,
      dueAt: '2027-01-08T10:00:00.000Z',
      isDemo: false,
      status: 'pending',
      notificationId: 'first.a',
      resolvedAt: null,
      detail: null,
      targetAt: null,
      alarmOffsetMin: null,
      calendarEventId: null,
      calendarSync: 'none',
    });
  });

  test('uses 5 seconds for a demo item, whatever the delay', () => {
    expect(createItem({ ...FIELDS, delayMin: 240, isDemo: true }, NOW)).toMatchObject({
      isDemo: true,
      delaySeconds: 5,
      dueAt: '2027-01-08T09:00:05.000Z',
    });
  });

  test.each([0, 1441, 1.5])('rejects a delay of %d minutes', (delayMin) => {
    expect(() => createItem({ ...FIELDS, delayMin }, NOW)).toThrow(
      `delayMin must be an integer in [1, 1440], received ${delayMin}`,
    );
  });

  test('trims the hint', () => {
    expect(createItem({ ...FIELDS, hint: ' blue box ' }, NOW).hint).toBe('blue box');
  });

  test('rejects a hint of over 30 code points', () => {
    expect(() => createItem({ ...FIELDS, hint: '😀'.repeat(31) }, NOW)).toThrow(
      'hint length must be at most 30, received 31',
    );
  });
});

describe('allowed transitions', () => {
  const dueItem = buildItem({ status: 'due', notificationId: 'first.a' });
  const closedFields = { resolvedAt: '2027-01-08T09:00:00.000Z', notificationId: null };

  test('recalls a due item with its details', () => {
    expect(markRecalled(dueItem, DETAILS, NOW)).toMatchObject({
      status: 'recalled',
      ...closedFields,
      ...DETAILS,
    });
  });

  test('forgets a due item', () => {
    expect(markForgotten(dueItem, NOW)).toMatchObject({ status: 'forgotten', ...closedFields });
  });

  test.each(['pending', 'due'] as const)('cancels a %s item', (status) => {
    expect(markCancelled(buildItem({ status }), NOW)).toMatchObject({
      status: 'cancelled',
      ...closedFields,
    });
  });

  test('snoozes for 10 minutes without changing dueAt or the status', () => {
    expect(markSnoozed(dueItem, NOW)).toMatchObject({
      status: 'due',
      dueAt: '2027-01-08T09:00:00.000Z',
      snoozedUntil: '2027-01-08T09:10:00.000Z',
    });
  });
});

describe.each(['pending', ...FINAL_STATUSES] as const)('a %s item', (status) => {
  const item = buildItem({ status });

  test('cannot be recalled', () => {
    expect(markRecalled(item, DETAILS, NOW)).toBe(item);
  });

  test('cannot be forgotten', () => {
    expect(markForgotten(item, NOW)).toBe(item);
  });

  test('cannot be snoozed', () => {
    expect(markSnoozed(item, NOW)).toBe(item);
  });
});

describe.each(FINAL_STATUSES)('the final status %s', (status) => {
  const item = buildItem({ status });

  test('ignores a cancellation', () => {
    expect(markCancelled(item, NOW)).toBe(item);
  });

  test('does not become due', () => {
    expect(markDue(item)).toBe(item);
  });
});

describe('applyElapsedTime', () => {
  test('returns the same array 1 ms before dueAt', () => {
    const items = [buildItem()];

    expect(applyElapsedTime(items, NOW + HOUR_MS - 1)).toBe(items);
  });

  test('marks an item due at dueAt', () => {
    expect(applyElapsedTime([buildItem()], NOW + HOUR_MS)).toMatchObject([{ status: 'due' }]);
  });

  test.each([
    [7 * DAY_MS - 1, 1],
    [7 * DAY_MS, 0],
  ])('prunes a cancelled item at 7 days: after %d ms, %d remain', (elapsedMs, count) => {
    expect(applyElapsedTime([buildItem({ status: 'cancelled' })], NOW + elapsedMs)).toHaveLength(
      count,
    );
  });

  test.each(['due', 'recalled', 'forgotten'] as const)(
    'leaves a %s item as it is after a year',
    (status) => {
      expect(applyElapsedTime([buildItem({ status })], NOW + 365 * DAY_MS)).toMatchObject([
        { status },
      ]);
    },
  );
});
