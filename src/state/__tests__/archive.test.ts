import { DAY_MS } from '@/domain/time';

import { createSampleHistory } from '../../../dev/sampleData';
import { buildItem, NOW } from '../../../test/support/buildItem';
import {
  createApp,
  createServices,
  installFakeTimers,
  interruptAction,
  launchApp,
  launchWithData,
  restartApp,
} from '../../../test/support/storeHarness';
import { buildBackupText, buildHistory, buildValues } from '../../../test/support/storeItems';
import {
  describeArmed,
  importText,
  loadAllItems,
  readStoredItems,
  sortById,
} from '../../../test/support/storeQueries';
import { getLoadedHistory } from '../selectors';

installFakeTimers();

/** One item a day from 2026-01-08, with the newest 50 under `items`. */
async function launchWithArchivedYear() {
  return restartApp(await launchWithData({ items: buildHistory(365, DAY_MS) }));
}

test.each([
  [100, 100],
  [101, 50],
])('with %d resolved items, the newest %d stay under items', async (itemCount, retainedCount) => {
  const app = await launchWithData({ items: buildHistory(itemCount) });

  expect(readStoredItems(app)).toEqual(buildHistory(retainedCount));
});

test('an old item with a future local alarm is not archived', async () => {
  const item = buildItem({ id: 'a', status: 'recalled', resolvedAt: '2026-01-01T00:00:00.000Z' });

  const app = await restartApp(await launchWithData({ items: [item, ...buildHistory(150)] }));

  expect(describeArmed(app)).toEqual(['alarm.a 09:45']);
});

test('start-up reads only settings and items', async () => {
  const app = await launchWithArchivedYear();

  expect(app.listArguments('storage.getItem')).toEqual(['settings', 'items']);
});

test('a capture writes only items', async () => {
  const app = await launchWithArchivedYear();

  await app.actions.captureItem('call');

  expect(app.listArguments('storage.setItem')).toEqual(['items']);
});

test('statistics read only the archives of the last 60 days', async () => {
  const app = await launchWithArchivedYear();
  app.clearCalls();

  await app.actions.loadRecentHistory();

  expect(app.listArguments('storage.getItem')).toEqual(['items.archive.2026110000']);
});

test('History loads whole months until it has enough items', async () => {
  const app = await launchWithArchivedYear();

  await app.actions.loadHistory('all', 90);

  // 2026-10-01 to 2027-01-07.
  expect(getLoadedHistory(app.getState().items, app.getState().archive)).toHaveLength(99);
});

test('an edit of an archived item replaces its archived copy', async () => {
  const app = await launchWithArchivedYear();
  await app.actions.loadItem('past-300');

  await app.actions.editItem('past-300', buildValues({}, 'Edited'));

  const items = await loadAllItems(await restartApp(app));
  expect(items.filter(({ id }) => id === 'past-300')).toMatchObject([{ detail: 'Edited' }]);
});

test.each([0, 1, 2, 3, 4])(
  'a kill after %d archiving writes loses and duplicates nothing',
  async (writeCount) => {
    const items = buildHistory(150, DAY_MS);
    const app = createApp(createServices({ items }));

    const restartedApp = await interruptAction(app, writeCount, app.start);

    expect(await loadAllItems(restartedApp)).toEqual(sortById(items));
  },
);

test('5,000 items reload with a read limit of 2 MB per value', async () => {
  // A large import yields through `setTimeout`.
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  const items = buildHistory(5000).map((item) => ({ ...item, detail: '가'.repeat(200) }));
  const app = await launchWithData();

  await importText(app, buildBackupText(items));

  expect(await loadAllItems(await restartApp(app))).toEqual(sortById(items));
});

test('10,000 items in the plain two-key form open whole', async () => {
  const items = createSampleHistory({ itemCount: 10_000, now: NOW });
  const services = createServices({ items });
  services.storage.values.set('settings', '{"defaultDelayMin":30,"onboardingDone":true}');
  services.storage.readLimitBytes = Infinity;

  const app = await restartApp(await launchApp(services));

  expect(await loadAllItems(app)).toEqual(items);
});
