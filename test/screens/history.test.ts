import { fireEvent, screen } from 'expo-router/testing-library';

import type { PostponedItem } from '@/domain/item';
import { DAY_MS } from '@/domain/time';

import { buildItem } from '../support/buildItem';
import { type AppSetup, pressControl, renderApp, restartApp } from '../support/renderApp';
import { buildAnswers } from '../support/screenFixtures';
import {
  expectControl,
  expectNoText,
  expectText,
  getControl,
  listControlNames,
} from '../support/screenQueries';
import { buildHistory } from '../support/storeItems';
import { listEvents, listIds, readStoredItems } from '../support/storeQueries';

const RETRY_BUTTON = 'Retry adding Call dentist to the calendar';

function renderHistory(items: PostponedItem[], setup: AppSetup = {}) {
  return renderApp({ ...setup, items, initialUrl: '/history' });
}

function listRowTitles() {
  return listControlNames('button', /, /).map((name) => name.split(', ')[0]);
}

describe('list', () => {
  const items = [
    ...buildAnswers({ recalled: 1, daysAgo: 3, detail: 'Call the vet' }),
    ...buildAnswers({ recalled: 1, detail: 'Call dentist' }),
    ...buildAnswers({ forgotten: 1, daysAgo: 1, iconKey: 'bank' }),
    ...(['pending', 'due', 'cancelled'] as const).map((status) => buildItem({ status })),
  ];

  test.each([
    ['All', ['Call dentist', 'Bank', 'Call the vet']],
    ['Recalled', ['Call dentist', 'Call the vet']],
    ['Forgotten', ['Bank']],
  ])('the filter %s lists %j, newest first', async (filter, expectedTitles) => {
    await renderHistory(items);

    await pressControl(filter, 'radio');

    expect(listRowTitles()).toEqual(expectedTitles);
    expect(getControl(filter, 'radio')).toBeChecked();
  });

  test('is grouped by day', async () => {
    await renderHistory(items);

    for (const day of ['Today', 'Yesterday', 'Tue, Jan 5']) expectControl(day, 'heading');
  });

  test('marks a demo item with a badge', async () => {
    await renderHistory(buildAnswers({ forgotten: 1, isDemo: true }));

    expectText('Demo');
    expectControl('Call, Set at 8:00 AM, Forgotten, Demo');
  });
});

describe('empty states', () => {
  test.each([
    ['All', 'Tasks appear here once you have answered them.'],
    ['Recalled', 'Tasks that you remember appear here.'],
    ['Forgotten', 'Nothing has been forgotten.'],
  ])('%s reads "%s"', async (filter, expectedText) => {
    await renderHistory([]);

    await pressControl(filter, 'radio');

    expectText(expectedText);
  });

  test('"Show all" clears the Forgotten filter', async () => {
    await renderHistory(buildAnswers({ recalled: 1 }));
    await pressControl('Forgotten', 'radio');

    await pressControl('Show all');

    expect(listRowTitles()).toEqual(['Call dentist']);
  });
});

describe('calendar status', () => {
  test.each([
    ['synced', 'Synced'],
    ['none', 'Not in calendar'],
    ['failed', 'Not added'],
    ['denied', 'Calendar not allowed'],
  ] as const)(
    '%s follows the detail, label and target as "%s"',
    async (calendarSync, expectedText) => {
      await renderHistory([buildItem({ status: 'recalled', calendarSync })]);

      expectText(expectedText);
      expectControl(`Call dentist, Call · Tomorrow 10:00 AM, ${expectedText}`);
    },
  );

  test('is replaced by "Already done" for an item with no time', async () => {
    await renderHistory([buildItem({ status: 'recalled', targetAt: null, alarmOffsetMin: null })]);

    expectText('Already done');
  });

  test.each(['failed', 'denied'] as const)(
    'Retry writes the event of a %s item',
    async (calendarSync) => {
      const app = await renderHistory([buildItem({ status: 'recalled', calendarSync })], {
        calendar: { permission: 'granted' },
      });

      await pressControl(RETRY_BUTTON);

      expectText('Synced');
      expectNoText(RETRY_BUTTON);
      expect(listEvents(app)).toMatchObject([{ title: 'Call – Call dentist' }]);
    },
  );

  test('Retry is not offered while access is denied', async () => {
    await renderHistory([buildItem({ status: 'recalled', calendarSync: 'denied' })], {
      calendar: { permission: 'denied' },
    });

    expectNoText(RETRY_BUTTON);
  });
});

describe('archives', () => {
  /** Returns a restarted app with 150 recalled items and one older, archived, forgotten item. */
  async function renderArchivedHistory(initialUrl = '/history') {
    const oldestItems = buildAnswers({ forgotten: 1, daysAgo: 200, iconKey: 'bank', id: 'oldest' });
    const app = await renderApp({ items: [...buildHistory(150, DAY_MS), ...oldestItems] });
    expect(listIds(readStoredItems(app))).not.toContain('oldest');
    return restartApp(app, initialUrl);
  }

  function getList() {
    return screen.container.queryAll(({ props }) => props.onEndReached !== undefined)[0]!;
  }

  /** Jest has no layout, so the virtualized list mounts only its first rows. This reads its data. */
  function listLoadedIds() {
    return listIds(getList().props.data.flatMap(({ data }: { data: PostponedItem[] }) => data));
  }

  test('each scroll to the end adds a page, down to the oldest archived item', async () => {
    await renderArchivedHistory();
    const rowCounts = [listLoadedIds().length];

    for (let pageIndex = 1; pageIndex <= 6; pageIndex += 1) {
      await fireEvent(getList(), 'endReached');
      rowCounts.push(listLoadedIds().length);
    }

    expect(rowCounts).toEqual([30, 60, 90, 120, 150, 151, 151]);
    expect(listLoadedIds().at(-1)).toBe('oldest');
  });

  test('a filter finds an item that only an archive holds', async () => {
    await renderArchivedHistory();

    await pressControl('Forgotten', 'radio');

    expect(listRowTitles()).toEqual(['Bank']);
  });

  test('a skeleton, and no empty state, is shown while an archive loads', async () => {
    const app = await renderArchivedHistory();
    app.storage.getItem = () => new Promise(() => {});

    await pressControl('Forgotten', 'radio');

    expectControl('Loading', 'progressbar');
    expectNoText('Nothing has been forgotten.');
  });

  test('a link opens an archived item', async () => {
    await renderArchivedHistory('/task/oldest');

    expectControl('Bank', 'heading');
  });
});
