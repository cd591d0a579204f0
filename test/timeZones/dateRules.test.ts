/** @jest-environment ./test/timeZones/environment.js */

import { deferPastWindow } from '@/domain/dailyWindow';
import { getDefaultTargetTime } from '@/domain/detailForm';
import { getHistorySections } from '@/domain/history';
import { getStatistics } from '@/domain/statistics';
import { toTimestamp } from '@/domain/time';
import { getLocale } from '@/i18n/locale';

import { buildResolvedItem } from '../support/storeItems';

import { setTimeZone } from './setTimeZone';

// New York skips 02:00–03:00 on 2027-03-14 and repeats 01:00–02:00 on 2027-11-07.

function buildAnswersAround(time: number) {
  return [time - 1, time].map((resolvedTime) =>
    buildResolvedItem({ resolvedAt: toTimestamp(resolvedTime) }),
  );
}

test.each([
  ['Asia/Seoul', '2027-01-08T23:10+09:00', '2027-01-09T00:00+09:00'],
  ['Asia/Kolkata', '2027-01-08T14:10+05:30', '2027-01-08T15:00+05:30'],
  ['America/St_Johns', '2027-01-08T23:40-03:30', '2027-01-09T00:00-03:30'],
  ['America/New_York', '2027-03-14T01:30-05:00', '2027-03-14T03:00-04:00'],
  ['America/New_York', '2027-11-07T01:30-04:00', '2027-11-07T01:00-05:00'],
  ['America/New_York', '2027-11-07T01:30-05:00', '2027-11-07T02:00-05:00'],
] as const)('in %s at %s the default target is %s', (timeZone, now, expected) => {
  setTimeZone(timeZone);

  expect(getDefaultTargetTime(Date.parse(now))).toBe(Date.parse(expected));
});

test.each([
  ['Asia/Seoul', '2027-01-08T23:30+09:00', '2027-01-09T08:00+09:00'],
  ['Asia/Seoul', '2027-01-08T12:00+09:00', '2027-01-08T12:00+09:00'],
  ['Asia/Kolkata', '2027-01-09T00:30+05:30', '2027-01-09T08:00+05:30'],
  ['America/St_Johns', '2027-01-08T22:00-03:30', '2027-01-09T08:00-03:30'],
  ['America/New_York', '2027-03-13T23:00-05:00', '2027-03-14T08:00-04:00'],
  ['America/New_York', '2027-11-06T23:00-04:00', '2027-11-07T08:00-05:00'],
  ['America/Santiago', '2027-09-04T23:30-04:00', '2027-09-05T08:00-03:00'],
] as const)('in %s a 22:00–08:00 window moves %s to %s', (timeZone, time, expected) => {
  setTimeZone(timeZone);

  expect(deferPastWindow(Date.parse(time), { startMin: 1320, endMin: 480 })).toBe(
    Date.parse(expected),
  );
});

test.each([
  ['skipped', 150, '2027-03-14T01:30-05:00', '2027-03-14T03:30-04:00'],
  ['repeated', 90, '2027-11-07T01:10-04:00', '2027-11-07T01:30-04:00'],
  ['repeated', 90, '2027-11-07T01:10-05:00', '2027-11-07T01:30-05:00'],
])(
  'a window that ends in the %s hour, at minute %d, moves %s to %s',
  (_, endMin, time, expected) => {
    setTimeZone('America/New_York');

    expect(deferPastWindow(Date.parse(time), { startMin: 1320, endMin })).toBe(
      Date.parse(expected),
    );
  },
);

describe.each([
  ['Asia/Seoul', '2027-01-08T00:00+09:00', '2027-01-14T23:59+09:00'],
  ['Asia/Kolkata', '2027-01-08T00:00+05:30', '2027-01-14T00:00+05:30'],
  ['America/St_Johns', '2027-01-08T00:00-03:30', '2027-01-14T23:59-03:30'],
  ['America/New_York', '2027-03-14T00:00-05:00', '2027-03-20T00:30-04:00'],
  ['America/New_York', '2027-11-07T00:00-04:00', '2027-11-13T23:30-05:00'],
  ['America/Santiago', '2027-09-05T01:00-03:00', '2027-09-11T00:30-03:00'],
] as const)('in %s, the day that starts at %s', (timeZone, dayStart, sixDaysLater) => {
  const startTime = Date.parse(dayStart);
  const answers = buildAnswersAround(startTime);

  beforeEach(() => setTimeZone(timeZone));

  test('starts the score for today', () => {
    expect(getStatistics(answers, startTime).today.recalled).toBe(1);
  });

  test('is the first day of the weekly score six days later', () => {
    const { days } = getStatistics(answers, Date.parse(sixDaysLater)).week;

    expect(days.map(({ recalled }) => recalled)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });

  test('starts a History section', () => {
    expect(getHistorySections(answers, 30)[0]).toEqual({ date: startTime, data: [answers[1]] });
  });

  test('is "Tomorrow" 1 ms earlier', () => {
    expect(getLocale('en', false).formatDay(startTime, startTime - 1)).toBe('Tomorrow');
  });
});
