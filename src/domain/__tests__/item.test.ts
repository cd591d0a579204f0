import { buildItem } from '../../../test/support/buildItem';
import { getOpenItemsByDueTime } from '../item';

test('lists only open items, soonest first', () => {
  const items = [
    buildItem({ id: 'a' }),
    buildItem({ status: 'cancelled' }),
    buildItem({ id: 'b', status: 'due' }),
  ];

  expect(getOpenItemsByDueTime(items)).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});
