import { fireEvent } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import { renderApp } from '../support/renderApp';
import { swipeLeft } from '../support/screenGestures';
import { getControl, queryControl } from '../support/screenQueries';
import { listArmed, readStoredItems } from '../support/storeQueries';

// Jest has no layout. With this measurement the uncovered action is as wide as its row.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

test('a swipe uncovers Cancel and does not cancel by itself', async () => {
  const app = await renderApp({ items: [buildItem()], initialUrl: '/pending' });
  expect(queryControl('Cancel')).not.toBeOnTheScreen();

  await swipeLeft(/^Opens at/);

  expect(getControl('Cancel')).toBeEnabled();
  expect(readStoredItems(app)).toMatchObject([{ status: 'pending' }]);
});

test.each(['pending', 'due'] as const)('the uncovered Cancel cancels a %s item', async (status) => {
  const app = await renderApp({ items: [buildItem({ status })], initialUrl: '/pending' });
  await swipeLeft(/Set at/);

  // Jest does not apply the animated style that lets touches reach the action. A click, which is
  // what a keyboard or switch control sends, does not depend on it.
  await fireEvent(getControl('Cancel'), 'click', { nativeEvent: {} });

  expect(readStoredItems(app)).toMatchObject([{ status: 'cancelled' }]);
  expect(listArmed(app)).toEqual([]);
});
