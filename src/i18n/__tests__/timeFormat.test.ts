import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { NOW } from '../../../test/support/buildItem';
import { getLocale } from '../locale';
import { formatCountdown } from '../timeFormat';

const LOCALES = [getLocale('en', false), getLocale('ko', false)];

test.each([
  [HOUR_MS, '60:00'],
  [HOUR_MS - 999, '60:00'],
  [HOUR_MS - 1000, '59:59'],
  [HOUR_MS + 1, '1:00:01'],
  [90 * MINUTE_MS, '1:30:00'],
  [DAY_MS, '24:00:00'],
  [1, '00:01'],
  [-5000, '00:00'],
])('formats a countdown of %d ms as %s', (remainingMs, text) => {
  expect(formatCountdown(remainingMs)).toBe(text);
});

test.each([
  [-1000, ['0 s', '0초']],
  [5000, ['5 s', '5초']],
  [HOUR_MS - 1, ['59 min', '59분']],
  [HOUR_MS, ['1 h', '1시간']],
  [62 * MINUTE_MS, ['1 h 2 min', '1시간 2분']],
  [76 * HOUR_MS + 5 * MINUTE_MS, ['3 d 4 h', '3일 4시간']],
])('formats a duration of %d ms as %j', (durationMs, texts) => {
  expect(LOCALES.map((locale) => locale.formatDuration(durationMs))).toEqual(texts);
});

test.each([
  [60, ['60 min', '60분']],
  [90, ['90 min', '90분']],
  [120, ['2 hours', '2시간']],
])('formats a delay of %d minutes as %j', (delayMin, texts) => {
  expect(LOCALES.map((locale) => locale.formatDelay(delayMin))).toEqual(texts);
});

test.each([
  [0, ['At time', '정시']],
  [15, ['15 min before', '15분 전']],
])('formats an alarm offset of %d minutes as %j', (offsetMin, texts) => {
  expect(LOCALES.map((locale) => locale.formatAlarmOffset(offsetMin))).toEqual(texts);
});

test.each([
  ['2027-01-08T12:00Z', ['Today 12:00 PM', '오늘 오후 12:00']],
  ['2027-01-09T00:00Z', ['Tomorrow 12:00 AM', '내일 오전 12:00']],
  ['2027-01-07T23:59Z', ['Yesterday 11:59 PM', '어제 오후 11:59']],
  ['2027-01-10T09:05Z', ['Sun, Jan 10 9:05 AM', '1월 10일 (일) 오전 9:05']],
  ['2026-12-31T09:05Z', ['Dec 31, 2026 9:05 AM', '2026년 12월 31일 오전 9:05']],
])('formats %s as %j', (timestamp, texts) => {
  expect(LOCALES.map((locale) => locale.formatDayAndTime(timestamp, NOW))).toEqual(texts);
});

test('follows the 24-hour setting', () => {
  expect(getLocale('ko', true).formatTime('2027-01-08T15:05Z')).toBe('15:05');
});
