import { buildResolvedItem } from '../../../test/support/storeItems';
import { listIds } from '../../../test/support/storeQueries';
import { filterHistory, getHistorySections } from '../history';

const ITEMS = [
  buildResolvedItem({ id: 'a', resolvedAt: '2027-01-07T23:59:59.999Z' }),
  buildResolvedItem({ id: 'b', resolvedAt: '2027-01-08T00:00:00.000Z', status: 'forgotten' }),
  buildResolvedItem({ id: 'c', resolvedAt: '2027-01-08T09:00:00.000Z', isDemo: true }),
];

test.each([
  ['all', ['a', 'b', 'c']],
  ['recalled', ['a', 'c']],
  ['forgotten', ['b']],
] as const)('the %s filter keeps %j', (filter, ids) => {
  expect(listIds(filterHistory(ITEMS, filter))).toEqual(ids);
});

test('groups items by day, newest first', () => {
  expect(getHistorySections(ITEMS, 30)).toMatchObject([
    { date: Date.parse('2027-01-08'), data: [{ id: 'c' }, { id: 'b' }] },
    { date: Date.parse('2027-01-07'), data: [{ id: 'a' }] },
  ]);
});

test('keeps the newest items when there are more than the limit', () => {
  expect(getHistorySections(ITEMS, 1)).toMatchObject([{ data: [{ id: 'c' }] }]);
});
