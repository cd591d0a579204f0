import { buildItem } from '../../../test/support/buildItem';
import {
  createServices,
  installFakeTimers,
  launchApp,
  launchWithData,
  restartApp,
  type TestApp,
} from '../../../test/support/storeHarness';
import { buildHistory, buildPendingItems } from '../../../test/support/storeItems';
import { describeArmed, ignoreProgress, loadAllItems } from '../../../test/support/storeQueries';

installFakeTimers();

const ARCHIVE_KEY = 'items.archive.2027010000';

/** `items` holds pending item `a` and 50 resolved items, and the archive holds another 51. */
async function launchWithUnreadableKey(key: string, launchCount = 1) {
  let app = await launchWithData({ items: [buildItem({ id: 'a' }), ...buildHistory(101)] });
  const storedValues = new Map(app.services.storage.values);
  app.services.storage.unreadableKeys.add(key);
  for (let count = 0; count < launchCount; count += 1) {
    app = await restartApp(app);
    await app.actions.loadRecentHistory();
  }
  return { app, storedValues };
}

describe.each([
  ['settings', 102],
  ['items', 51],
  [ARCHIVE_KEY, 51],
])('after a rejected read of %s', (key, readableCount) => {
  test('the state reports it', async () => {
    const { app } = await launchWithUnreadableKey(key);

    expect(app.getState()).toMatchObject({ isLoaded: true, storageStatus: 'unreadable' });
  });

  test.each([
    ['a capture', ({ actions }: TestApp) => actions.captureItem('medicine')],
    ['a settings change', ({ actions }: TestApp) => actions.updateSettings({ vibrate: false })],
    ['Clear history', ({ actions }: TestApp) => actions.clearHistory()],
    ['a fresh start on the first launch', ({ actions }: TestApp) => actions.startFresh()],
  ])('%s leaves the stored bytes unchanged', async (_, runAction) => {
    const { app, storedValues } = await launchWithUnreadableKey(key);

    await runAction(app);

    expect(app.services.storage.values).toEqual(storedValues);
  });

  test('a capture is scheduled, and no earlier notification is cancelled', async () => {
    const { app } = await launchWithUnreadableKey(key);

    await app.actions.captureItem('medicine', { delayMin: 120 });

    expect(describeArmed(app).slice(0, 2)).toEqual(['first.a 10:00', 'first.new-1 11:00']);
  });

  test('an incomplete export is refused', async () => {
    const { app } = await launchWithUnreadableKey(key);

    expect(await app.actions.exportBackup(ignoreProgress)).toBe('storageFailed');
  });

  test('every item is back on a launch that can read the key', async () => {
    const { app } = await launchWithUnreadableKey(key);

    app.services.storage.unreadableKeys.clear();

    expect(await loadAllItems(await restartApp(app))).toHaveLength(102);
  });

  test('a second launch offers a fresh start', async () => {
    const { app } = await launchWithUnreadableKey(key, 2);

    expect(app.getState().storageStatus).toBe('unreadableAgain');
  });

  test('a fresh start keeps the readable items and the capture of this launch', async () => {
    const { app } = await launchWithUnreadableKey(key, 2);
    await app.actions.captureItem('medicine');

    await app.actions.startFresh();

    expect(app.getState().storageStatus).toBe('ok');
    expect(await loadAllItems(await restartApp(app))).toHaveLength(readableCount + 1);
  });
});

test('an unreadable launch starts empty and skips the intro', async () => {
  const { app } = await launchWithUnreadableKey('items');

  expect(app.getState()).toMatchObject({ items: [], settings: { onboardingDone: true } });
});

test('a successful read between two failures makes the second one a first failure', async () => {
  const { app } = await launchWithUnreadableKey('items');
  app.services.storage.unreadableKeys.clear();
  const readableApp = await restartApp(app);

  app.services.storage.unreadableKeys.add('items');

  expect((await restartApp(readableApp)).getState().storageStatus).toBe('unreadable');
});

test('a capture does not take the slot of an unreadable item', async () => {
  const earlierApp = await launchWithData({ items: buildPendingItems(64) });
  const armed = describeArmed(earlierApp);
  earlierApp.services.storage.unreadableKeys.add('items');
  const app = await restartApp(earlierApp);

  await app.actions.captureItem('medicine');

  expect(describeArmed(app)).toEqual(armed);
});

test('data from a newer format version is never overwritten', async () => {
  const services = createServices({ items: [buildItem()] });
  services.storage.values.set('settings', '{"formatVersion":2}');
  const storedValues = new Map(services.storage.values);
  const app = await restartApp(await launchApp(services));

  await app.actions.captureItem('medicine');
  await app.actions.startFresh();

  expect(app.getState().storageStatus).toBe('newerVersion');
  expect(services.storage.values).toEqual(storedValues);
});
