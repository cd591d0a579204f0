import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { buildItem } from '../support/buildItem';
import { type AppSetup, pressControl, renderApp } from '../support/renderApp';
import {
  DETAIL_FIELD,
  navigateBack,
  openTab,
  pickTargetTime,
  reopenApp,
  saveDetail,
  tapNotification,
  typeText,
} from '../support/screenActions';
import { buildSyncedTaskSetup } from '../support/screenFixtures';
import { expectControl, expectPathname, expectText, getControl } from '../support/screenQueries';
import { describeArmed, listEvents, readStoredItems } from '../support/storeQueries';

async function renderEditForm(setup: AppSetup = buildSyncedTaskSetup()) {
  const app = await renderApp({ ...setup, initialUrl: '/history' });
  await pressControl(/^Call dentist/);
  await pressControl('Edit detail');
  return app;
}

describe('editing', () => {
  test('starts from the saved values', async () => {
    await renderEditForm();

    expect(screen.getByLabelText(DETAIL_FIELD)).toHaveDisplayValue('Call dentist');
    expectControl('Change the time, now Tomorrow 10:00 AM');
    expect(getControl('15 min before', 'radio')).toBeChecked();
    expect(getControl(/^Add to calendar/, 'switch')).toBeChecked();
  });

  test('shows a new detail on the item, in History and in the event', async () => {
    const app = await renderEditForm();

    await saveDetail('Call the vet');

    expectControl('Call the vet', 'heading');
    await pressControl('Back');
    expectControl('Call the vet, Call · Tomorrow 10:00 AM, Synced');
    expect(listEvents(app)).toMatchObject([{ id: 'event', title: 'Call – Call the vet' }]);
  });

  test('moves the same event from 10:00 to 11:00 and keeps its alarm', async () => {
    const app = await renderEditForm();

    await pickTargetTime('11:00');
    await pressControl('Save');

    expect(listEvents(app)).toMatchObject([
      { id: 'event', startAt: '2027-01-09T11:00:00.000Z', durationMin: 30, alarmOffsetMin: 15 },
    ]);
  });

  test('replaces the event with a local alarm when the toggle is turned off', async () => {
    const app = await renderEditForm();

    await pressControl(/^Add to calendar/, 'switch');
    await pressControl('Save');

    expect(listEvents(app)).toEqual([]);
    expect(describeArmed(app)).toEqual(['alarm.task 09:45']);
  });

  test('accepts a past time that is unchanged', async () => {
    const app = await renderEditForm({ ...buildSyncedTaskSetup(), now: '2027-01-12T09:00:00Z' });

    await saveDetail('Call the vet');

    expect(readStoredItems(app)).toMatchObject([
      { detail: 'Call the vet', targetAt: '2027-01-09T10:00:00.000Z', alarmOffsetMin: 15 },
    ]);
  });

  test('rejects a change to another past time', async () => {
    await renderEditForm({ ...buildSyncedTaskSetup(), now: '2027-01-12T09:00:00Z' });

    await pickTargetTime('11:00');

    expect(getControl('Save')).toBeDisabled();
  });
});

describe('leaving', () => {
  test('asks nothing when nothing has changed', async () => {
    await renderEditForm();

    await pressControl('Back');

    expectPathname('/task/task');
  });

  test('asks about a change, and "Keep editing" keeps it', async () => {
    await renderEditForm();
    await typeText(DETAIL_FIELD, 'Call the vet');
    await navigateBack();
    expectText('Leave without saving?');

    await pressControl('Keep editing');

    expect(screen.getByLabelText(DETAIL_FIELD)).toHaveDisplayValue('Call the vet');
  });

  test('"Discard changes" returns to the unchanged item', async () => {
    await renderEditForm();
    await typeText(DETAIL_FIELD, 'Call the vet');
    await pressControl('Back');

    await pressControl('Discard changes');

    expectControl('Call dentist', 'heading');
  });
});

describe('a notification tap during an unsaved edit', () => {
  async function interruptEdit() {
    const { items, calendar } = buildSyncedTaskSetup();
    const app = await renderEditForm({
      items: [...items, buildItem({ id: 'bank', iconKey: 'bank' })],
      calendar,
    });
    await typeText(DETAIL_FIELD, 'Call the vet');
    await reopenApp(app, '2027-01-08T10:00:00Z');
    await tapNotification(app);
  }

  test('opens Recall', async () => {
    await interruptEdit();

    expectPathname('/recall/bank');
    expectControl('I remember');
  });

  test('ends on Capture, with no answered screen left to go back to', async () => {
    await interruptEdit();
    await pressControl('I remember');
    await saveDetail('Pay a bill');

    await pressControl('Done');

    expectControl('0 pending');
    expect(router.canGoBack()).toBe(false);
  });

  test('keeps the typed text for the next edit', async () => {
    await interruptEdit();
    await pressControl('I forgot');
    await pressControl('Done');

    await openTab('History');
    await pressControl(/^Call dentist/);
    await pressControl('Edit detail');

    expect(screen.getByLabelText(DETAIL_FIELD)).toHaveDisplayValue('Call the vet');
  });
});
