import { buildItem } from '../support/buildItem';
import { type AppSetup, pressControl } from '../support/renderApp';
import { openTab, renderSettings } from '../support/screenActions';
import { buildSyncedTaskSetup } from '../support/screenFixtures';
import { expectControl, expectNoText, expectText } from '../support/screenQueries';
import { listEvents, listIds, readStoredItems } from '../support/storeQueries';

const ALARM_NOTE = 'Alarms for tasks that are not in your calendar are cancelled.';

async function renderClearQuestion(setup: AppSetup = buildSyncedTaskSetup()) {
  const app = await renderSettings(setup);
  await pressControl('Clear history');
  return app;
}

test('the question says that pending tasks and calendar events stay', async () => {
  await renderClearQuestion();

  expectText(/Pending tasks and calendar events stay\./);
  expectNoText(ALARM_NOTE);
});

test('the question warns when a local alarm would be cancelled', async () => {
  await renderClearQuestion({ items: [buildItem({ status: 'recalled' })] });

  expectText(ALARM_NOTE);
});

test('Cancel removes nothing', async () => {
  const app = await renderClearQuestion();

  await pressControl('Cancel');

  expect(listIds(readStoredItems(app))).toEqual(['task']);
});

test('confirming empties History and the Dashboard', async () => {
  await renderClearQuestion();

  await pressControl('Yes, clear it');

  expectText('History cleared');
  await openTab('History');
  expectText('Tasks appear here once you have answered them.');
  await openTab('Dashboard');
  expectText('No recalls yet — tap an icon to start.');
});

test('confirming keeps open items and calendar events', async () => {
  const { items, calendar } = buildSyncedTaskSetup();
  const app = await renderClearQuestion({
    items: [...items, buildItem(), buildItem({ status: 'due' })],
    calendar,
  });

  await pressControl('Yes, clear it');
  await openTab('Capture');

  expectControl('2 pending, 1 ready to recall');
  expect(listEvents(app)).toHaveLength(1);
});
