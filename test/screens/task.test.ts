import { buildItem } from '../support/buildItem';
import { type AppSetup, pressControl, renderApp, restartApp } from '../support/renderApp';
import { renderDetailForm, saveDetail } from '../support/screenActions';
import { buildSyncedTaskSetup } from '../support/screenFixtures';
import {
  expectControl,
  expectLabel,
  expectPathname,
  expectText,
  listControlNames,
} from '../support/screenQueries';
import { describeArmed, listEvents, readStoredItems } from '../support/storeQueries';

async function renderTask(setup: AppSetup = buildSyncedTaskSetup()) {
  const app = await renderApp({ ...setup, initialUrl: '/history' });
  await pressControl(/^Call/);
  return app;
}

describe('the item in full', () => {
  test('shows every field of a recalled item', async () => {
    await renderTask({ items: [buildItem({ status: 'recalled', hint: 'molar' })] });

    expectControl('Call dentist', 'heading');
    expectText('Recalled after 1 h');
    expectLabel('Picture, Call');
    expectLabel('Set aside, Today 8:00 AM');
    expectLabel('Hint, molar');
    expectLabel('When, Tomorrow 10:00 AM');
    expectLabel('Alarm, 15 min before');
    expectLabel('Calendar, Not in calendar');
  });

  test.each([
    ['recalled', ['Back', 'Edit detail', 'Delete']],
    ['forgotten', ['Back', 'Delete']],
  ] as const)('a %s item offers %j', async (status, expectedNames) => {
    await renderTask({ items: [buildItem({ status })] });

    expect(listControlNames()).toEqual(expectedNames);
  });
});

describe('Delete', () => {
  test('asks about the event, and Cancel removes nothing', async () => {
    const app = await renderTask();
    await pressControl('Delete');
    expectText(/Remove its calendar event too\?/);

    await pressControl('Cancel');

    expect(readStoredItems(app)).toHaveLength(1);
    expect(listEvents(app)).toHaveLength(1);
  });

  test('can keep the event', async () => {
    const app = await renderTask();
    await pressControl('Delete');

    await pressControl('Delete task, keep event');

    expect(readStoredItems(app)).toEqual([]);
    expect(listEvents(app)).toHaveLength(1);
  });

  test('removes an item with no event, together with its local alarm', async () => {
    const app = await renderTask({ items: [buildItem({ id: 'task', status: 'recalled' })] });
    expect(describeArmed(app)).toEqual(['alarm.task 09:45']);
    await pressControl('Delete');

    await pressControl('Delete task');

    expectText('Tasks appear here once you have answered them.');
    expect(describeArmed(app)).toEqual([]);
  });

  test('shows no error after a restart when the event was already deleted by hand', async () => {
    const app = await renderDetailForm();
    await saveDetail();
    app.calendar.state.setState({ events: [] });
    await restartApp(app, '/history');
    await pressControl(/^Call dentist/);
    await pressControl('Delete');

    await pressControl('Delete task and event');

    expectText('Tasks appear here once you have answered them.');
    expect(app.loggedErrors).toEqual([]);
  });

  test('keeps the item and says so when the event cannot be removed', async () => {
    const app = await renderTask();
    app.calendar.state.setState({ isFailing: true });
    await pressControl('Delete');

    await pressControl('Delete task and event');

    expectPathname('/task/task');
    expectText('The event is still in your calendar. Check calendar access and try again.');
    expect(readStoredItems(app)).toHaveLength(1);
  });
});
