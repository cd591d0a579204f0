import { buildItem, NOW } from '../../../test/support/buildItem';
import { buildItems } from '../../../test/support/storeItems';
import { countRecalls, getStatistics } from '../statistics';

function buildAnswers(
  recalled: number,
  forgotten: number,
  resolvedAt = '2027-01-08T09:00:00.000Z',
) {
  return buildItems(recalled + forgotten, (ordinal) => ({
    status: ordinal <= recalled ? 'recalled' : 'forgotten',
    resolvedAt,
  }));
}

describe('the recall rate', () => {
  test.each([
    [3, 1, 75],
    [2, 1, 67],
    [1, 2, 33],
    [1, 7, 13],
    [0, 2, 0],
    [0, 0, null],
  ])('of %d recalled and %d forgotten is %s', (recalled, forgotten, rate) => {
    expect(countRecalls(buildAnswers(recalled, forgotten))).toEqual({ recalled, forgotten, rate });
  });

  test.each(['pending', 'due', 'cancelled'] as const)('excludes a %s item', (status) => {
    expect(countRecalls([...buildAnswers(3, 1), buildItem({ status })]).rate).toBe(75);
  });

  test('excludes a demo item', () => {
    const demoItem = buildItem({ status: 'forgotten', isDemo: true });

    expect(countRecalls([...buildAnswers(3, 1), demoItem]).rate).toBe(75);
  });
});

describe('the statistics', () => {
  test.each([
    ['2027-01-08T00:00:00.000Z', [1, 1, 1]],
    ['2027-01-07T23:59:59.999Z', [0, 1, 1]],
    ['2027-01-02T00:00:00.000Z', [0, 1, 1]],
    ['2027-01-01T23:59:59.999Z', [0, 0, 1]],
    ['2026-12-10T00:00:00.000Z', [0, 0, 1]],
    ['2026-12-09T23:59:59.999Z', [0, 0, 0]],
  ])('count an answer at %s in today, the week and the month as %j', (resolvedAt, counts) => {
    const { today, week, month } = getStatistics(buildAnswers(1, 0, resolvedAt), NOW);

    expect([today.recalled, week.recalled, month.recalled]).toEqual(counts);
  });

  test('pool the counts instead of averaging daily rates', () => {
    const items = [...buildAnswers(9, 0), ...buildAnswers(0, 1, '2027-01-07T09:00:00.000Z')];

    expect(getStatistics(items, NOW)).toMatchObject({ week: { rate: 90 }, month: { rate: 90 } });
  });

  test('leave a gap for a day without answers', () => {
    const items = [...buildAnswers(1, 0), ...buildAnswers(0, 1, '2027-01-06T09:00:00.000Z')];

    const rates = getStatistics(items, NOW).week.days.map(({ rate }) => rate);

    expect(rates).toEqual([null, null, null, null, 0, null, 100]);
  });

  test('leave demo items out of every figure', () => {
    const demoItem = buildItem({ status: 'recalled', isDemo: true });

    expect(getStatistics([demoItem], NOW)).toEqual(getStatistics([], NOW));
  });

  test.each([
    ['week', '2026-12-26', 25],
    ['week', '2026-12-25', null],
    ['month', '2026-11-10', 25],
    ['month', '2026-11-09', null],
  ] as const)('compare the %s with answers on %s as a change of %s', (period, date, change) => {
    const items = [...buildAnswers(3, 1), ...buildAnswers(1, 1, `${date}T00:00:00.000Z`)];

    expect(getStatistics(items, NOW)[period].change).toBe(change);
  });

  test('group answers by the time from capture to answer', () => {
    const items = [
      buildItem({ status: 'recalled', createdAt: '2027-01-08T08:30:01.000Z' }),
      buildItem({ status: 'recalled', createdAt: '2027-01-08T08:00:00.000Z' }),
      buildItem({ status: 'forgotten', createdAt: '2027-01-08T07:00:01.000Z' }),
      buildItem({ status: 'forgotten', createdAt: '2027-01-05T09:00:00.000Z' }),
    ];

    expect(getStatistics(items, NOW).waitBuckets).toMatchObject([
      { fromMin: 0, rate: 100 },
      { fromMin: 60, rate: 50 },
      { fromMin: 240, rate: 0 },
    ]);
  });

  test('put a negative wait from a clock change in the shortest bucket', () => {
    const item = buildItem({ status: 'recalled', createdAt: '2027-01-08T12:00:00.000Z' });

    expect(getStatistics([item], NOW).waitBuckets).toMatchObject([{ fromMin: 0 }]);
  });
});
