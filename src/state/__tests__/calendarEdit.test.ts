import { DAY_MS } from '@/domain/time';

import { buildItem } from '../../../test/support/buildItem';
import {
  flushPromises,
  installFakeTimers,
  launchWithData,
  resumeAfter,
} from '../../../test/support/storeHarness';
import { buildValues } from '../../../test/support/storeItems';
import { delayCalls } from '../../../test/support/storeProcess';
import {
  describeArmed,
  exportText,
  importText,
  listArmed,
  listEvents,
  readStoredItems,
} from '../../../test/support/storeQueries';

import { launchWithSyncedItem, launchWithUnrecordedEvent } from './calendarScenarios';

installFakeTimers();

const targetTime = Date.parse('2027-01-09T11:00Z');

test('an edit from 10:00 to 11:00 moves the same event, whose alarm is the only one', async () => {
  const app = await launchWithSyncedItem();

  await app.actions.editItem('a', buildValues({ targetTime }));

  expect(listEvents(app)).toMatchObject([
    { id: 'event-1', startAt: '2027-01-09T11:00:00.000Z', durationMin: 30, alarmOffsetMin: 15 },
  ]);
  expect(listArmed(app)).toEqual([]);
});

test('the detail of a past task can be edited', async () => {
  const app = await launchWithSyncedItem();
  await resumeAfter(app, 3 * DAY_MS);

  await app.actions.editItem('a', buildValues({}, 'Call the clinic'));

  expect(listEvents(app)).toMatchObject([{ title: 'Call – Call the clinic' }]);
});

test('an invalid edit changes nothing', async () => {
  const app = await launchWithSyncedItem();

  await app.actions.editItem('a', buildValues({}, ' '));

  expect(readStoredItems(app)).toMatchObject([{ detail: 'Call dentist' }]);
});

test('a forgotten item cannot be edited', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a', status: 'forgotten' })] });

  await app.actions.editItem('a', buildValues());

  expect(readStoredItems(app)).toMatchObject([{ detail: null }]);
});

test('an edit replaces an event that was deleted in the calendar', async () => {
  const app = await launchWithSyncedItem();
  app.services.calendar.state.setState({ events: [] });

  await app.actions.editItem('a', buildValues({ targetTime }));

  expect(readStoredItems(app)).toMatchObject([{ calendarEventId: 'event-2' }]);
});

test('a local alarm follows an edit', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a', status: 'recalled' })] });

  await app.actions.editItem('a', buildValues({ targetTime, addToCalendar: false }));

  expect(describeArmed(app)).toEqual(['alarm.a 10:45']);
});

test('a local alarm covers an edit that the calendar rejects', async () => {
  const app = await launchWithSyncedItem();
  app.services.calendar.state.setState({ isFailing: true });

  await app.actions.editItem('a', buildValues({ targetTime }));

  expect(describeArmed(app)).toEqual(['alarm.a 10:45']);
});

test.each([
  ['a linked', launchWithSyncedItem],
  ['an unrecorded', launchWithUnrecordedEvent],
])('turning the calendar off replaces %s event with a local alarm', async (_, launchScenario) => {
  const app = await launchScenario();

  await app.actions.editItem('a', buildValues({ addToCalendar: false }));

  expect(listEvents(app)).toEqual([]);
  expect(describeArmed(app)).toEqual(['alarm.a 09:45']);
});

test.each([{ addToCalendar: false }, { targetTime }])(
  'the edit %j leaves the event alone while it cannot be stored',
  async (schedule) => {
    const app = await launchWithSyncedItem();
    app.services.storage.isWriteFailing = true;

    await app.actions.editItem('a', buildValues(schedule));

    expect(listEvents(app)).toMatchObject([{ startAt: '2027-01-09T10:00:00.000Z' }]);
  },
);

test('an edit of an imported task leaves the event of the other phone alone', async () => {
  const otherApp = await launchWithSyncedItem();
  const app = await launchWithData();
  app.services.calendar.state.setState({ events: listEvents(otherApp) });
  await importText(app, await exportText(otherApp));

  await app.actions.editItem('a', buildValues({ addToCalendar: false }, 'Call the clinic'));

  expect(listEvents(app)).toHaveLength(1);
});

describe('a second edit during a slow calendar write', () => {
  async function editTwice() {
    const app = await launchWithSyncedItem(delayCalls('calendar.updateEvent', 1000));
    void app.actions.editItem('a', buildValues({}, 'First'));
    await flushPromises();
    void app.actions.editItem('a', buildValues({}, 'Second'));
    return app;
  }

  test('reaches the event', async () => {
    const app = await editTwice();

    await jest.advanceTimersByTimeAsync(2000);

    expect(listEvents(app)).toMatchObject([{ title: 'Call – Second' }]);
  });

  test('keeps the item syncing after the first write ends', async () => {
    const app = await editTwice();

    await jest.advanceTimersByTimeAsync(1500);

    expect(app.getState().syncingItemIds).toEqual(['a']);
  });
});
