import { getLineSegments } from '../lineSegments';

test('joins consecutive days, including one at 0%', () => {
  expect(getLineSegments([50, 0])).toEqual([
    [
      { dayIndex: 0, rate: 50 },
      { dayIndex: 1, rate: 0 },
    ],
  ]);
});

test('splits the line at days without a rate', () => {
  expect(getLineSegments([50, null, null, 100])).toEqual([
    [{ dayIndex: 0, rate: 50 }],
    [{ dayIndex: 3, rate: 100 }],
  ]);
});

test('adds no segment for a gap at either end', () => {
  expect(getLineSegments([null, 75, null])).toEqual([[{ dayIndex: 1, rate: 75 }]]);
});

test('returns no segment when no day has a rate', () => {
  expect(getLineSegments([null, null])).toEqual([]);
});
