import { within } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { openTab, tapNotification } from '../support/screenActions';
import { buildAnswers } from '../support/screenFixtures';
import { expectControl, getControl } from '../support/screenQueries';
import { readStoredItems } from '../support/storeQueries';

function renderScoredApp() {
  return renderApp({ items: [...buildAnswers({ recalled: 3, forgotten: 1 }), buildItem()] });
}

test('check 6, recall rate: 3 recalled, 1 forgotten and 1 pending show 75% today', async () => {
  await renderScoredApp();

  await openTab('Dashboard');

  expect(within(getControl('Today: 75%', 'img')).getByText('75%')).toBeOnTheScreen();
});

test('check 7, demo excluded: forgetting a demo item leaves the rate at 75%', async () => {
  const app = await renderScoredApp();
  await openTab('Settings');
  await pressControl(/^Demo mode/, 'switch');
  await openTab('Capture');
  await pressControl('Call');
  await advanceTime(5000);
  await tapNotification(app);

  await pressControl('I forgot');
  await pressControl('Done');
  await openTab('Dashboard');

  expect(readStoredItems(app).at(-1)).toMatchObject({ status: 'forgotten', isDemo: true });
  expectControl('Today: 75%', 'img');
});
