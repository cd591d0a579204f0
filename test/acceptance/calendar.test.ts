import { pressControl, renderApp } from '../support/renderApp';
import {
  DETAIL_FIELD,
  openTab,
  pickTargetTime,
  renderDetailForm,
  renderRecall,
  saveDetail,
  typeText,
} from '../support/screenActions';
import { buildSyncedTaskSetup } from '../support/screenFixtures';
import {
  expectControl,
  expectNoText,
  expectPathname,
  expectText,
  getControl,
} from '../support/screenQueries';
import { listEvents, readStoredItems } from '../support/storeQueries';

test('check 4, save to calendar: the event alerts at 9:45 and History shows it synced', async () => {
  const app = await renderRecall({ calendar: { permission: 'granted' } });

  await pressControl('I remember');
  await typeText(DETAIL_FIELD, 'Call dentist');
  await pressControl('Tomorrow', 'radio');
  await pickTargetTime('10:00');
  await pressControl('15 min before', 'radio');
  await pressControl('Save');

  expect(listEvents(app)).toMatchObject([
    {
      title: 'Call – Call dentist',
      startAt: '2027-01-09T10:00:00.000Z',
      durationMin: 30,
      alarmOffsetMin: 15,
    },
  ]);
  expectText('Tomorrow 10:00 AM · alarm 9:45 AM');
  await pressControl('Done');
  await openTab('History');
  expectControl('Call dentist, Call · Tomorrow 10:00 AM, Synced');
});

test('check 5, calendar denied: the item is recalled as "Calendar not allowed"', async () => {
  const app = await renderDetailForm({ calendar: { permission: 'denied' } });

  await saveDetail('Call dentist');
  await pressControl('Done');
  await openTab('History');

  expectText('Calendar not allowed');
  expect(readStoredItems(app)).toMatchObject([{ status: 'recalled', calendarSync: 'denied' }]);
  expect(app.loggedErrors).toEqual([]);
});

describe('check 11, validation', () => {
  beforeEach(async () => {
    await renderDetailForm();
    await typeText(DETAIL_FIELD, 'Call dentist');
  });

  test('a blank detail disables Save and shows an inline error', async () => {
    await typeText(DETAIL_FIELD, '   ');

    expect(getControl('Save')).toBeDisabled();
    expectControl('Write a few words, or tap one below.', 'alert');
  });

  test('a time in the past disables Save and shows an inline error', async () => {
    await pickTargetTime('08:30');

    expect(getControl('Save')).toBeDisabled();
    expectControl('That time has passed. Pick a later one.', 'alert');
  });
});

test('check 12, delete with calendar event: the item and the event are both gone', async () => {
  const app = await renderApp(buildSyncedTaskSetup());
  await openTab('History');
  await pressControl(/^Call dentist/);

  await pressControl('Delete');
  await pressControl('Delete task and event');

  expectPathname('/history');
  expectNoText(/Call dentist/);
  expect(readStoredItems(app)).toEqual([]);
  expect(listEvents(app)).toEqual([]);
});
