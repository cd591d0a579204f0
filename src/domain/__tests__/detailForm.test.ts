import { buildItem, NOW } from '../../../test/support/buildItem';
import { buildValues } from '../../../test/support/storeItems';
import {
  getDefaultTargetTime,
  getValidAlarmOffsets,
  toDetailValues,
  toRecallDetails,
  validateDetails,
} from '../detailForm';
import { DAY_MS, MINUTE_MS } from '../time';

describe('the detail', () => {
  test.each([
    ['one character', 'a'],
    ['200 Hangul syllables', `${'가'.repeat(199)}한`],
    ['200 decomposed syllables', '한'.normalize('NFD').repeat(200)],
    ['200 emoji', '😀'.repeat(200)],
    ['200 characters between spaces', ` ${'a'.repeat(200)}\n`],
  ])('may be %s', (_, detail) => {
    expect(validateDetails(buildValues({}, detail), NOW)).toEqual([]);
  });

  test.each([
    ['Hangul syllables', `${'가'.repeat(199)}한글`],
    ['emoji', '😀'.repeat(201)],
  ])('may not be 201 %s', (_, detail) => {
    expect(validateDetails(buildValues({}, detail), NOW)).toEqual(['detailTooLong']);
  });

  test.each(['', ' \n', '\u200b', '\u3164'])('is blank when it is %j', (detail) => {
    expect(validateDetails(buildValues({}, detail), NOW)).toEqual(['detailBlank']);
  });

  test('may be blank for a task that is already done', () => {
    expect(validateDetails({ detail: '', schedule: null }, NOW)).toEqual([]);
  });

  test('is stored trimmed and in NFC', () => {
    expect(toRecallDetails(buildValues({}, ' \u1112\u1161\u11ab '), NOW).detail).toBe('한');
  });
});

describe('the target time', () => {
  const { schedule: savedSchedule } = buildValues();

  test.each([
    [60_000, []],
    [59_999, ['targetPassed']],
    [-1, ['targetPassed']],
  ])('%d ms ahead has the errors %j', (leadMs, errors) => {
    expect(validateDetails(buildValues({ targetTime: NOW + leadMs }), NOW)).toEqual(errors);
  });

  test('may be in the past while an edit leaves it unchanged', () => {
    expect(validateDetails(buildValues(), NOW + 2 * DAY_MS, savedSchedule)).toEqual([]);
  });

  test('may not be edited to another time in the past', () => {
    const values = buildValues({ targetTime: NOW });

    expect(validateDetails(values, NOW + 2 * DAY_MS, savedSchedule)).toEqual(['targetPassed']);
  });

  test.each([
    ['2027-01-08T09:00:00.000Z', '2027-01-08T10:00Z'],
    ['2027-01-08T09:59:00.000Z', '2027-01-08T10:00Z'],
    ['2027-01-08T09:59:00.001Z', '2027-01-08T11:00Z'],
    ['2027-12-31T23:30:00.000Z', '2028-01-01T00:00Z'],
  ])('at %s defaults to %s', (now, expected) => {
    expect(getDefaultTargetTime(Date.parse(now))).toBe(Date.parse(expected));
  });
});

describe('the alarm offset', () => {
  test.each([
    [61, [0, 5, 15, 30, 60]],
    [30, [0, 5, 15]],
    [1, [0]],
  ])('%d minutes before the target is one of %j', (leadMin, offsets) => {
    expect(getValidAlarmOffsets(NOW + leadMin * MINUTE_MS, NOW)).toEqual(offsets);
  });

  test('becomes the longest valid one when its alarm has passed', () => {
    const values = buildValues({ targetTime: NOW + 20 * MINUTE_MS, alarmOffsetMin: 60 });

    expect(toRecallDetails(values, NOW).alarmOffsetMin).toBe(15);
  });

  test('is kept by an edit that leaves a past time unchanged', () => {
    const { schedule } = buildValues();

    expect(getValidAlarmOffsets(schedule.targetTime, NOW + 2 * DAY_MS, schedule)).toEqual([15]);
  });
});

describe('the stored details', () => {
  test('have no time, alarm or event for a task that is already done', () => {
    expect(toRecallDetails({ detail: '', schedule: null }, NOW)).toEqual({
      detail: null,
      targetAt: null,
      alarmOffsetMin: null,
      calendarSync: 'none',
    });
  });

  test('count the calendar write as failed until it succeeds', () => {
    expect(toRecallDetails(buildValues(), NOW).calendarSync).toBe('failed');
  });

  test.each([
    ['none', false],
    ['synced', true],
    ['failed', true],
    ['denied', true],
  ] as const)(
    'with calendarSync %s fill the form with addToCalendar %s',
    (calendarSync, addToCalendar) => {
      const item = buildItem({ status: 'recalled', calendarSync });

      expect(toDetailValues(item)).toEqual(buildValues({ addToCalendar }));
    },
  );
});
