import type { PostponedItem } from '@/domain/item';
import { DAY_MS } from '@/domain/time';

import { createSampleHistory } from '../../../dev/sampleData';
import { buildItem, NOW } from '../../../test/support/buildItem';
import {
  createServices,
  flushPromises,
  installFakeTimers,
  interruptAction,
  launchApp,
  launchWithData,
  restartApp,
  type TestApp,
} from '../../../test/support/storeHarness';
import { buildBackupText, buildHistory, buildPendingItems } from '../../../test/support/storeItems';
import { delayCalls } from '../../../test/support/storeProcess';
import {
  describeArmed,
  exportText,
  ignoreProgress,
  importText,
  listIds,
  loadAllItems,
  previewText,
  readStoredItems,
  sortById,
} from '../../../test/support/storeQueries';
import type { ImportPreview } from '../actions/backupActions';
import { selectOpenCount } from '../selectors';

import { launchWithSyncedItem } from './calendarScenarios';

installFakeTimers();

async function getPreview(app: TestApp, items: PostponedItem[]) {
  return (await previewText(app, buildBackupText(items))) as ImportPreview;
}

test('an export is named after the date', async () => {
  const app = await launchWithData();

  await exportText(app);

  expect(app.services.share.state.getState().sharedFiles).toMatchObject([
    { fileName: 'itta-backup-2027-01-08.json' },
  ]);
});

test('an export of 50,000 items imports equal, apart from the calendar links', async () => {
  // A large import yields through `setTimeout`.
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  const items = createSampleHistory({ itemCount: 50_000, now: NOW, language: 'ko' });
  const services = createServices({ items });
  services.storage.readLimitBytes = Infinity;
  const text = await exportText(await restartApp(await launchApp(services)));
  const app = await launchWithData();

  await importText(app, text);

  expect(await loadAllItems(await restartApp(app))).toEqual(
    items.map((item) => ({ ...item, calendarEventId: null, calendarSync: 'none' })),
  );
});

test('a preview counts the items and writes nothing', async () => {
  const app = await launchWithData({ items: buildHistory(120) });
  app.clearCalls();

  const preview = await getPreview(app, buildHistory(121));

  expect(preview).toMatchObject({
    newItems: [{ id: 'past-121' }],
    existingCount: 120,
    skippedCount: 0,
  });
  expect(app.listWrites()).toEqual([]);
});

test('an imported item that is due in 30 min, with an old notificationId, is scheduled once', async () => {
  const app = await launchWithData();
  const item = buildItem({ id: 'a', dueAt: '2027-01-08T09:30:00.000Z', notificationId: 'old' });

  await importText(app, buildBackupText([item]));

  expect(describeArmed(app)).toEqual(['first.a 09:30']);
});

test('an imported task gets a local alarm in place of its event on the other phone', async () => {
  const app = await launchWithData();

  await importText(app, await exportText(await launchWithSyncedItem()));

  expect(describeArmed(app)).toEqual(['alarm.a 09:45']);
});

test('an import deletes nothing', async () => {
  const app = await launchWithData({ items: [buildItem({ id: 'a' })] });

  await importText(app, buildBackupText([buildItem({ id: 'b' })]));

  expect(listIds(readStoredItems(app))).toEqual(['a', 'b']);
});

test('an import does not reopen an archived item', async () => {
  const app = await restartApp(await launchWithData({ items: buildHistory(101) }));

  await importText(app, buildBackupText([buildItem({ id: 'past-101' })]));

  expect(selectOpenCount(app.getState())).toBe(0);
});

test('importing twice changes nothing', async () => {
  const app = await launchWithData();
  const text = buildBackupText([...buildHistory(300, DAY_MS), ...buildPendingItems(3)]);
  await importText(app, text);
  const storedValues = new Map(app.services.storage.values);

  await importText(app, text);

  expect(app.services.storage.values).toEqual(storedValues);
});

test('confirming the same preview again does not revert an archived edit', async () => {
  const app = await launchWithData();
  const preview = await getPreview(app, buildHistory(1, 30 * DAY_MS, 'old'));
  await app.actions.importBackup(preview, ignoreProgress);
  await app.actions.editItem('old-1', { detail: 'Edited', schedule: null });
  await importText(app, buildBackupText(buildHistory(100)));

  await app.actions.importBackup(preview, ignoreProgress);

  expect((await loadAllItems(app))[0]).toMatchObject({ id: 'old-1', detail: 'Edited' });
});

test.each([1, 3, 6, 9])(
  'importing again completes an import that was killed after %d writes',
  async (writeCount) => {
    const items = buildHistory(300, DAY_MS);
    const killedApp = await launchWithData();
    const app = await interruptAction(killedApp, writeCount, () =>
      importText(killedApp, buildBackupText(items)),
    );

    await importText(app, buildBackupText(items));

    expect(await loadAllItems(app)).toEqual(sortById(items));
  },
);

test('an import while History loads a month leaves no gap in History', async () => {
  const earlierApp = await launchWithData({ items: buildHistory(200, DAY_MS) });
  const preview = await getPreview(earlierApp, [buildItem()]);
  earlierApp.kill();
  const beforeCall = jest.fn();
  const app = await launchApp(earlierApp.services, { beforeCall });
  await app.actions.loadHistory('all', 90);
  beforeCall.mockImplementation(delayCalls('storage.getItem', 100).beforeCall);
  void app.actions.loadHistory('all', 120);
  await flushPromises();
  beforeCall.mockReset();

  void app.actions.importBackup(preview, ignoreProgress);
  await jest.advanceTimersByTimeAsync(100);

  expect(await loadAllItems(app)).toHaveLength(201);
});

test('a capture after the preview counts toward the limit of 500 open items', async () => {
  const app = await launchWithData();
  const preview = await getPreview(app, buildPendingItems(500));

  await app.actions.captureItem('call');

  expect(await app.actions.importBackup(preview, ignoreProgress)).toBe('tooManyOpen');
});
