import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { installFakeTimers, resumeAfter } from '../../../test/support/storeHarness';
import { buildValues } from '../../../test/support/storeItems';
import { delayCalls } from '../../../test/support/storeProcess';
import {
  listArmed,
  listEvents,
  listIds,
  readStoredItems,
} from '../../../test/support/storeQueries';

import {
  launchWithDueItem,
  launchWithSyncedItem,
  launchWithUnrecordedEvent,
} from './calendarScenarios';

installFakeTimers();

test('Save writes a 30-minute event with its alarm to the default calendar', async () => {
  expect(listEvents(await launchWithSyncedItem())).toEqual([
    {
      id: 'event-1',
      itemId: 'a',
      calendarId: 'personal',
      title: 'Call – Call dentist',
      startAt: '2027-01-09T10:00:00.000Z',
      durationMin: 30,
      alarmOffsetMin: 15,
    },
  ]);
});

test('Save stores the link to the event', async () => {
  expect(readStoredItems(await launchWithSyncedItem())).toMatchObject([
    { status: 'recalled', calendarSync: 'synced', calendarEventId: 'event-1' },
  ]);
});

test('Save does not touch the calendar until the item is stored as recalled', async () => {
  const app = await launchWithDueItem();
  app.services.storage.isWriteFailing = true;

  await app.actions.recallItem('a', buildValues());

  expect(listEvents(app)).toEqual([]);
});

test('Save validates again and leaves the item due if its time has passed', async () => {
  const app = await launchWithDueItem();
  await resumeAfter(app, 2 * DAY_MS);

  await app.actions.recallItem('a', buildValues());

  expect(readStoredItems(app)).toMatchObject([{ status: 'due' }]);
});

test('Save twice writes one event', async () => {
  const app = await launchWithDueItem();

  await Promise.all([
    app.actions.recallItem('a', buildValues()),
    app.actions.recallItem('a', buildValues()),
  ]);

  expect(listEvents(app)).toHaveLength(1);
});

test('a draft survives leaving the app and is saved as one event', async () => {
  const app = await launchWithDueItem();
  app.actions.setDraft('a', buildValues({}, 'Call the bank'));

  await resumeAfter(app, 5 * MINUTE_MS);
  await app.actions.recallItem('a', app.getState().drafts.get('a')!);

  expect(listEvents(app)).toMatchObject([{ title: 'Call – Call the bank' }]);
});

test('"Already done" is recalled with no event and no alarm', async () => {
  const app = await launchWithDueItem();

  await app.actions.recallItem('a', { detail: '', schedule: null });

  expect(readStoredItems(app)).toMatchObject([{ status: 'recalled', targetAt: null }]);
  expect([...listEvents(app), ...listArmed(app)]).toEqual([]);
});

test.each([
  [true, 'granted'],
  [false, 'undetermined'],
])(
  'a first Save with addToCalendar %s leaves the permission %s',
  async (addToCalendar, permission) => {
    const app = await launchWithDueItem();
    app.services.calendar.state.setState({ permission: 'undetermined' });

    await app.actions.recallItem('a', buildValues({ addToCalendar }));

    expect(app.getState().calendarAccess?.permission).toBe(permission);
  },
);

test.each([
  ['family', 'family'],
  ['removed', 'personal'],
])('with the calendar "%s" chosen, the event goes to "%s"', async (chosenId, calendarId) => {
  const app = await launchWithDueItem({ calendarId: chosenId });

  await app.actions.recallItem('a', buildValues());

  expect(listEvents(app)).toMatchObject([{ calendarId }]);
});

test('a phone without a calendar gets a local one', async () => {
  const app = await launchWithDueItem();
  app.services.calendar.state.setState({ calendars: [] });

  await app.actions.recallItem('a', buildValues());

  expect(listEvents(app)).toMatchObject([{ calendarId: 'itta' }]);
});

describe.each([
  ['denied', { permission: 'denied' }],
  ['failed', { isFailing: true }],
] as const)('after a %s calendar write', (calendarSync, calendarState) => {
  async function saveWithoutCalendar() {
    const app = await launchWithDueItem();
    app.services.calendar.state.setState(calendarState);
    await app.actions.recallItem('a', buildValues());
    return app;
  }

  test('the item is still recalled', async () => {
    expect(readStoredItems(await saveWithoutCalendar())).toMatchObject([
      { status: 'recalled', calendarSync },
    ]);
  });

  test('a local alarm covers the task', async () => {
    expect(listArmed(await saveWithoutCalendar())).toMatchObject([
      { fireTime: Date.parse('2027-01-09T09:45Z'), body: 'Call dentist', canSnooze: false },
    ]);
  });

  test('Retry, even twice, replaces the local alarm with one event', async () => {
    const app = await saveWithoutCalendar();
    app.services.calendar.state.setState({ permission: 'granted', isFailing: false });

    await Promise.all([app.actions.retryCalendarSync('a'), app.actions.retryCalendarSync('a')]);

    expect(listEvents(app)).toHaveLength(1);
    expect(listArmed(app)).toEqual([]);
  });
});

test('Retry links an event whose id was not stored', async () => {
  const app = await launchWithUnrecordedEvent();

  await app.actions.retryCalendarSync('a');

  expect(readStoredItems(app)).toMatchObject([
    { calendarSync: 'synced', calendarEventId: 'event-1' },
  ]);
});

test('a capture is stored while the permission prompt is open', async () => {
  const app = await launchWithDueItem({}, delayCalls('calendar.requestPermission', HOUR_MS));
  void app.actions.recallItem('a', buildValues());

  await app.actions.captureItem('bank');

  expect(listIds(readStoredItems(app))).toEqual(['a', 'new-1']);
});
