import { buildItem } from '../support/buildItem';
import { type AppSetup, pressControl, restartApp } from '../support/renderApp';
import { renderSettings, saveDetail, selectOption } from '../support/screenActions';
import { expectControl, expectText, getControl, listControlNames } from '../support/screenQueries';
import { listEvents } from '../support/storeQueries';

async function renderCalendarPicker(calendar: AppSetup['calendar']) {
  const app = await renderSettings({ calendar });
  await pressControl(/^Save to/);
  return app;
}

describe('calendar picker', () => {
  test('marks each calendar "on this phone" or with its account', async () => {
    await renderCalendarPicker({ permission: 'granted' });

    expect(listControlNames('radio')).toEqual([
      'Personal, on this phone',
      'Family, family@example.com',
    ]);
  });

  test('requests access that was not asked for, then selects the default calendar', async () => {
    await renderCalendarPicker({ permission: 'undetermined' });
    expectText('Allow calendar access to choose where your tasks go.');

    await pressControl('Allow');

    expect(getControl(/^Personal/, 'radio')).toBeChecked();
  });

  test('links to system settings when access is denied', async () => {
    const app = await renderCalendarPicker({ permission: 'denied' });
    expectText('Calendar access is off. Allow it for Itta in system settings.');

    await pressControl('Open system settings');

    expect(app.system.state.getState().openedSettings).toEqual(['app']);
  });

  test('explains a phone with no calendar', async () => {
    await renderCalendarPicker({ permission: 'granted', calendars: [] });

    expectText('This phone has no calendar yet. Itta makes one when you save a task.');
  });

  test('offers Retry when the calendars cannot be listed', async () => {
    const app = await renderCalendarPicker({ permission: 'granted', isFailing: true });
    expectText('Your calendars could not be listed.');
    app.calendar.state.setState({ isFailing: false });

    await pressControl('Retry');

    expectControl(/^Personal/, 'radio');
  });

  test('its row names the default calendar when the chosen one no longer exists', async () => {
    await renderSettings({
      calendar: { permission: 'granted' },
      settings: { calendarId: 'removed' },
    });

    expectControl('Save to, Personal');
  });
});

test.each([
  [/^Save to/, /^Family/, { calendarId: 'family' }],
  [/^Default alarm/, '30 min before', { alarmOffsetMin: 30 }],
])('setting %s to %s gives the next event %j', async (rowName, optionName, expectedFields) => {
  const app = await renderSettings({
    items: [buildItem({ id: 'due', status: 'due' })],
    calendar: { permission: 'granted' },
  });

  await selectOption(rowName, optionName);
  await restartApp(app, '/detail/due');
  await saveDetail();

  expect(listEvents(app)).toMatchObject([expectedFields]);
});
