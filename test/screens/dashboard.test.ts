import { within } from 'expo-router/testing-library';

import type { PostponedItem } from '@/domain/item';

import { buildItem } from '../support/buildItem';
import {
  advanceTime,
  type AppSetup,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { openTab, reopenApp, tapNotification } from '../support/screenActions';
import { buildAnswers } from '../support/screenFixtures';
import {
  expectControl,
  expectLabel,
  expectNoText,
  expectPathname,
  expectText,
  getControl,
} from '../support/screenQueries';
import { buildHistory } from '../support/storeItems';
import { listKeys } from '../support/storeQueries';

const EMPTY_MESSAGE = 'No recalls yet — tap an icon to start.';

function renderDashboard(items: PostponedItem[], setup: AppSetup = {}) {
  return renderApp({ ...setup, items, initialUrl: '/dashboard' });
}

describe('with no resolved items', () => {
  test('shows the empty state, which leads to Capture', async () => {
    await renderDashboard([buildItem(), buildItem({ status: 'cancelled' })]);
    expectText(EMPTY_MESSAGE);

    await pressControl('Go to Capture');

    expectPathname('/');
  });

  test('explains that demo items do not count', async () => {
    await renderDashboard(buildAnswers({ recalled: 1, isDemo: true }));

    expectText(EMPTY_MESSAGE);
    expectText('Demo tasks are not scored.');
  });
});

describe('today', () => {
  test('counts recalled, forgotten and pending items, without demo items', async () => {
    await renderDashboard([
      ...buildAnswers({ recalled: 3, forgotten: 1 }),
      ...buildAnswers({ recalled: 1, forgotten: 1, isDemo: true }),
      buildItem(),
      buildItem({ status: 'due' }),
      buildItem({ isDemo: true }),
    ]);

    expectLabel('Recalled: 3');
    expectLabel('Forgotten: 1');
    expectLabel('Pending: 2');
  });

  test('shows a dash with no answer today', async () => {
    await renderDashboard(buildAnswers({ recalled: 1, daysAgo: 1 }));

    expect(within(getControl('Today: no answers', 'img')).getByText('—')).toBeOnTheScreen();
  });

  test('follows an item that is resolved while the tab is mounted', async () => {
    const app = await renderDashboard([...buildAnswers({ recalled: 1 }), buildItem()]);
    await reopenApp(app, '2027-01-08T10:00:00Z');
    await tapNotification(app);

    await pressControl('I forgot');
    await pressControl('Done');
    await openTab('Dashboard');

    expectControl('Today: 50%', 'img');
  });

  test('starts a new day at local midnight', async () => {
    await renderDashboard(buildAnswers({ recalled: 1 }), { now: '2027-01-08T23:59:59Z' });
    expectControl('Today: 100%', 'img');

    await advanceTime(250);

    expectControl('Today: no answers', 'img');
  });

  test('starts a new day on return from the background', async () => {
    const app = await renderDashboard(buildAnswers({ recalled: 1 }));

    await reopenApp(app, '2027-01-09T07:00:00Z');

    expectControl(/Fri 100%, Today no answers$/, 'img');
  });
});

describe('weekly and monthly scores', () => {
  test.each([
    'Weekly score 1 of 4 in the last 7 days 25%',
    'Monthly score 3 of 6 in the last 30 days 50%',
  ])('pool the counts of their period: "%s"', async (expectedName) => {
    await renderDashboard([
      ...buildAnswers({ recalled: 1 }),
      ...buildAnswers({ forgotten: 3, daysAgo: 6 }),
      ...[7, 29, 30].flatMap((daysAgo) => buildAnswers({ recalled: 1, daysAgo })),
    ]);

    expectControl(expectedName, 'none');
  });

  test('the bar chart speaks 7 days and tells 0% from no answers', async () => {
    await renderDashboard([
      ...buildAnswers({ recalled: 1 }),
      ...buildAnswers({ forgotten: 1, daysAgo: 2 }),
    ]);

    expectControl(
      'Sat no answers, Sun no answers, Mon no answers, Tue no answers, Wed 0%, Thu no answers, Today 100%',
      'img',
    );
  });

  test('the line has a spoken summary', async () => {
    await renderDashboard([
      ...buildAnswers({ recalled: 1 }),
      ...buildAnswers({ recalled: 1, forgotten: 1, daysAgo: 20 }),
    ]);

    expectControl(
      'Daily scores for 30 days. Days with answers: 2. Lowest 50%, highest 100%.',
      'img',
    );
  });

  test('the line draws a dot for an isolated day and none for adjacent days', async () => {
    await renderDashboard([5, 10, 11].flatMap((daysAgo) => buildAnswers({ recalled: 1, daysAgo })));

    const dots = getControl(/^Daily scores/, 'img').queryAll(({ type }) => type === 'RNSVGCircle');

    expect(dots).toHaveLength(1);
  });

  test('a period with no answers says so and shows no change', async () => {
    await renderDashboard(buildAnswers({ recalled: 1, daysAgo: 10 }));

    expectText('No answers in the last 7 days');
    expectNoText(/the previous/);
  });

  test.each([
    [{ recalled: 1, forgotten: 3, daysAgo: 7 }, '25 higher than the previous 7 days'],
    [{ recalled: 1, daysAgo: 13 }, '50 lower than the previous 7 days'],
    [{ recalled: 2, forgotten: 2, daysAgo: 45 }, 'Same as the previous 30 days'],
  ])('50%% today against %j shows "%s"', async (earlierAnswers, expectedText) => {
    await renderDashboard([
      ...buildAnswers({ recalled: 1, forgotten: 1 }),
      ...buildAnswers(earlierAnswers),
    ]);

    expectText(expectedText);
  });

  test('include archived items', async () => {
    const app = await renderApp({ items: buildHistory(150) });

    await restartApp(app, '/dashboard');

    expect(listKeys(app, 'items.archive.')).not.toEqual([]);
    expectText('150 of 150 in the last 30 days');
  });
});

test('recall by waiting time lists the rate of each range that has answers', async () => {
  await renderDashboard([
    ...buildAnswers({ recalled: 1, createdAt: '2027-01-08T08:45:00.000Z' }),
    ...buildAnswers({ recalled: 1, forgotten: 1 }),
  ]);

  expectControl('Under 30 min 1 of 1 100%', 'none');
  expectControl('1 to 2 hours 1 of 2 50%', 'none');
  expectNoText('30 to 60 min');
});
