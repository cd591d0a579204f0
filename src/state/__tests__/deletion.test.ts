import { buildItem } from '../../../test/support/buildItem';
import { installFakeTimers, launchWithData, restartApp } from '../../../test/support/storeHarness';
import { buildHistory, buildValues } from '../../../test/support/storeItems';
import {
  describeArmed,
  listEvents,
  listIds,
  listKeys,
  loadAllItems,
  readStoredItems,
  sortById,
} from '../../../test/support/storeQueries';

import {
  launchWithDueItem,
  launchWithSyncedItem,
  launchWithUnrecordedEvent,
} from './calendarScenarios';

installFakeTimers();

describe('Delete', () => {
  test.each([
    [true, 0],
    [false, 1],
  ])(
    'with deletesEvent %s removes the item and leaves %d events',
    async (deletesEvent, eventCount) => {
      const app = await launchWithSyncedItem();

      await app.actions.deleteItem('a', { deletesEvent });

      expect(readStoredItems(app)).toEqual([]);
      expect(listEvents(app)).toHaveLength(eventCount);
    },
  );

  test('succeeds after a restart when the event was already deleted in the calendar', async () => {
    const app = await restartApp(await launchWithSyncedItem());
    app.services.calendar.state.setState({ events: [] });

    await app.actions.deleteItem('a', { deletesEvent: true });

    expect(app.getState()).toMatchObject({ items: [], toast: null });
    expect(app.services.loggedErrors).toEqual([]);
  });

  test('removes an event whose id was not stored', async () => {
    const app = await launchWithUnrecordedEvent();

    await app.actions.deleteItem('a', { deletesEvent: true });

    expect(listEvents(app)).toEqual([]);
  });

  test('keeps the item when its event cannot be removed', async () => {
    const app = await launchWithSyncedItem();
    app.services.calendar.state.setState({ permission: 'denied' });

    expect(await app.actions.deleteItem('a', { deletesEvent: true })).toBe(false);
    expect(readStoredItems(app)).toHaveLength(1);
  });

  test('keeps the event while storage is read-only', async () => {
    const app = await launchWithSyncedItem();
    app.services.storage.values.set('items.archive.2026010000', '[]');
    app.services.storage.unreadableKeys.add('items.archive.2026010000');
    await loadAllItems(app);

    expect(await app.actions.deleteItem('a', { deletesEvent: true })).toBe(false);
    expect(listEvents(app)).toHaveLength(1);
  });

  test('cancels the local alarm', async () => {
    const app = await launchWithData({ items: [buildItem({ id: 'a', status: 'recalled' })] });

    await app.actions.deleteItem('a', { deletesEvent: false });

    expect(app.listArguments('notifier.cancel')).toEqual(['alarm.a']);
  });

  test('refuses an open item', async () => {
    const app = await launchWithDueItem();

    expect(await app.actions.deleteItem('a', { deletesEvent: false })).toBe(false);
  });

  test('removes both copies of an archived item that was edited', async () => {
    const app = await launchWithData({ items: buildHistory(101) });
    await app.actions.editItem('past-101', buildValues());

    await app.actions.deleteItem('past-101', { deletesEvent: true });

    expect(await loadAllItems(await restartApp(app))).toEqual(sortById(buildHistory(100)));
  });
});

describe('Clear history', () => {
  test('keeps only the open items and their notifications', async () => {
    const finalItems = [
      ...buildHistory(150),
      buildItem({ status: 'recalled' }),
      buildItem({ status: 'cancelled' }),
    ];
    const app = await launchWithData({
      items: [...finalItems, buildItem({ id: 'a' }), buildItem({ id: 'b', status: 'due' })],
    });

    await app.actions.clearHistory();

    expect(describeArmed(app)).toEqual(['first.a 10:00']);
    expect(listIds(await loadAllItems(await restartApp(app)))).toEqual(['a', 'b']);
  });

  test('removes every items key when nothing is left', async () => {
    const app = await launchWithData({ items: buildHistory(150) });

    await app.actions.clearHistory();

    expect(listKeys(app, '')).toEqual(['settings']);
  });

  test('keeps calendar events', async () => {
    const app = await launchWithSyncedItem();

    await app.actions.clearHistory();

    expect(listEvents(app)).toHaveLength(1);
  });

  test.each([1, 150])(
    'of %d items does not report success when the write fails',
    async (itemCount) => {
      const app = await launchWithData({ items: buildHistory(itemCount) });
      app.services.storage.isWriteFailing = true;

      await app.actions.clearHistory();

      expect(app.getState().toast?.text).toBe('That did not work. Please try again.');
    },
  );
});
