/** @jest-environment ./test/timeZones/environment.js */

import { getStatistics } from '@/domain/statistics';
import { HOUR_MS, MINUTE_MS, setMinuteOfDay } from '@/domain/time';
import { formatCountdown } from '@/i18n/timeFormat';
import { getLoadedHistory, selectLocale } from '@/state/selectors';

import { buildItem } from '../support/buildItem';
import {
  installFakeTimers,
  launchWithData,
  restartApp,
  resumeAfter,
} from '../support/storeHarness';
import { buildHistory, buildValues } from '../support/storeItems';
import { describeArmed, loadAllItems, readStoredItems } from '../support/storeQueries';

import { setTimeZone } from './setTimeZone';

installFakeTimers();

describe('after a capture at 00:00Z and a zone change at 00:20Z', () => {
  async function captureAndChangeZone() {
    setTimeZone('Asia/Seoul');
    jest.setSystemTime(Date.parse('2027-01-08T00:00Z'));
    const app = await launchWithData();
    await app.actions.captureItem('call');
    await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);
    setTimeZone('America/New_York');
    await resumeAfter(app, 0);
    return app;
  }

  test('the countdown is 40:00', async () => {
    const app = await captureAndChangeZone();

    expect(formatCountdown(Date.parse(app.getState().items[0]!.dueAt) - Date.now())).toBe('40:00');
  });

  test('the notification keeps its absolute time', async () => {
    expect(describeArmed(await captureAndChangeZone())).toEqual(['first.new-1 01:00']);
  });

  test('today is the date in the new zone', async () => {
    const app = await captureAndChangeZone();

    expect(app.getState().today).toBe(Date.parse('2027-01-07T00:00-05:00'));
  });
});

test('quiet hours follow a zone change while the app stays open', async () => {
  setTimeZone('Asia/Seoul');
  const app = await launchWithData({ settings: { quietHoursEnabled: true } });
  await app.actions.captureItem('call');

  setTimeZone('America/New_York');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(describeArmed(app)).toEqual(['first.new-1 13:00']);
});

describe('2027-01-09 10:00, picked in New York', () => {
  async function savePickedDate() {
    setTimeZone('America/New_York');
    const app = await launchWithData({ items: [buildItem({ id: 'a', status: 'due' })] });
    const targetTime = setMinuteOfDay(new Date(2027, 0, 9).getTime(), 10 * 60);
    await app.actions.recallItem('a', buildValues({ targetTime }));
    return { targetAt: readStoredItems(app)[0]!.targetAt!, locale: selectLocale(app.getState()) };
  }

  test('is stored in UTC', async () => {
    expect((await savePickedDate()).targetAt).toBe('2027-01-09T15:00:00.000Z');
  });

  test('is shown as Jan 9', async () => {
    const { targetAt, locale } = await savePickedDate();

    expect(locale.formatMonthDay(Date.parse(targetAt))).toBe('Jan 9');
  });
});

test.each([
  ['2027-03-14T01:30-05:00', '07:30'],
  ['2027-11-07T01:30-04:00', '06:30'],
])(
  'a 60-minute delay from %s spans the daylight-saving change and ends at %sZ',
  async (now, time) => {
    setTimeZone('America/New_York');
    jest.setSystemTime(Date.parse(now));
    const app = await launchWithData();

    await app.actions.captureItem('call');

    expect(describeArmed(app)).toEqual([`first.new-1 ${time}`]);
  },
);

test.each([
  ['Asia/Kolkata', '2027-01-09T00:00+05:30'],
  ['America/New_York', '2027-03-15T00:00-04:00'],
  ['America/New_York', '2027-11-08T00:00-05:00'],
  ['America/Santiago', '2027-09-05T01:00-03:00'],
  ['America/Santiago', '2027-09-06T00:00-03:00'],
] as const)('in %s today changes at %s', async (timeZone, dayStart) => {
  setTimeZone(timeZone);
  jest.setSystemTime(Date.parse(dayStart) - 1000);
  const app = await launchWithData();

  await jest.advanceTimersByTimeAsync(1000);

  expect(app.getState().today).toBe(Date.parse(dayStart));
});

describe('history that was archived in Seoul', () => {
  async function archiveAndChangeZone() {
    setTimeZone('Asia/Seoul');
    const app = await launchWithData({ items: buildHistory(800, HOUR_MS) });
    setTimeZone('America/New_York');
    return restartApp(app);
  }

  test('is scored by the days of New York', async () => {
    const app = await archiveAndChangeZone();

    await app.actions.loadRecentHistory();

    const { items, archive } = app.getState();
    // One answer an hour for 29 days, and four on the current day.
    expect(getStatistics(getLoadedHistory(items, archive), Date.now()).month.recalled).toBe(700);
  });

  test('can delete an item whose local month differs in New York', async () => {
    const app = await archiveAndChangeZone();
    // Resolved at 2027-01-01T00:00Z.
    await app.actions.loadItem('past-177');

    await app.actions.deleteItem('past-177', { deletesEvent: false });

    expect(await loadAllItems(await restartApp(app))).toHaveLength(799);
  });
});
