import { getByteLength } from '@/data/valueSize';
import { createItem } from '@/domain/itemTransitions';
import { countRecalls } from '@/domain/statistics';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { buildItem, NOW } from '../../../test/support/buildItem';
import {
  flushPromises,
  installFakeTimers,
  interruptAction,
  launchWithData,
  restartApp,
  type TestApp,
} from '../../../test/support/storeHarness';
import {
  buildAlarmItems,
  buildBackupText,
  buildHistory,
  buildItems,
  buildValues,
  LONGEST_DETAIL,
} from '../../../test/support/storeItems';
import {
  describeArmed,
  importText,
  listArmed,
  listKeys,
  loadAllItems,
  readStoredItems,
  sortById,
} from '../../../test/support/storeQueries';

installFakeTimers();

function getLargestWriteBytes(app: TestApp) {
  return Math.max(
    ...app.listArguments('storage.setItem', 1).map((value) => getByteLength(String(value))),
  );
}

/** 500 due items with UUIDs and the longest icon key, delay and hint. */
function buildLargestOpenItems() {
  const fields = {
    iconKey: 'groceries',
    delayMin: 1440,
    isDemo: false,
    hint: '😀'.repeat(30),
  } as const;
  return Array.from({ length: 500 }, () =>
    createItem({ ...fields, id: crypto.randomUUID() }, NOW - 2 * DAY_MS),
  );
}

describe('no value exceeds 256 KB', () => {
  test('with 500 open items with the longest hints, and a history', async () => {
    const app = await launchWithData({ items: [...buildLargestOpenItems(), ...buildHistory(100)] });

    expect(getLargestWriteBytes(app)).toBeLessThanOrEqual(262_144);
    expect(await loadAllItems(await restartApp(app))).toHaveLength(600);
  });

  test('when all 500 are snoozed', async () => {
    const items = buildLargestOpenItems();
    const app = await launchWithData({ items });

    await Promise.all(
      items.map(({ id }) =>
        app.actions.handleNotificationResponse({
          notificationId: `first.${id}`,
          itemId: id,
          action: 'snooze',
        }),
      ),
    );

    expect(getLargestWriteBytes(app)).toBeLessThanOrEqual(262_144);
  });

  test('when 40 of the 500 are recalled in turn with the longest details', async () => {
    const items = buildLargestOpenItems();
    const app = await launchWithData({ items });

    for (const { id } of items.slice(0, 40)) {
      await app.actions.recallItem(id, buildValues({ addToCalendar: false }, LONGEST_DETAIL));
    }

    expect(getLargestWriteBytes(app)).toBeLessThanOrEqual(262_144);
    expect(listArmed(await restartApp(app))).toHaveLength(40);
  });

  test('with 1,000 details of 200 emoji in one month', async () => {
    const items = buildHistory(1000, MINUTE_MS).map((item) => ({
      ...item,
      detail: LONGEST_DETAIL,
    }));

    const app = await launchWithData({ items });

    expect(getLargestWriteBytes(app)).toBeLessThanOrEqual(262_144);
    expect(await loadAllItems(await restartApp(app))).toEqual(sortById(items));
  });

  test('with 600 future local alarms', async () => {
    const app = await launchWithData({ items: buildAlarmItems(600) });

    expect(getLargestWriteBytes(app)).toBeLessThanOrEqual(262_144);
  });

  test('with 1,000 cancelled items', async () => {
    const app = await launchWithData({
      items: [buildItem(), ...buildItems(1000, () => ({ status: 'cancelled' }))],
    });

    expect(getLargestWriteBytes(app)).toBeLessThanOrEqual(262_144);
  });
});

test('alarms that did not fit under items are scheduled in their turn after a restart', async () => {
  const app = await launchWithData({ items: buildAlarmItems(600) });
  app.kill();

  app.services.clock.advanceTime(DAY_MS + 598.5 * MINUTE_MS);

  expect(describeArmed(await restartApp(app))).toEqual([
    'alarm.task-599 18:59',
    'alarm.task-600 19:00',
  ]);
});

test.each([1, 2, 3])(
  'an import of 300 alarms that is killed after %d writes and repeated arms the last one',
  async (writeCount) => {
    const text = buildBackupText(buildAlarmItems(300));
    const killedApp = await launchWithData();
    const app = await interruptAction(killedApp, writeCount, () => importText(killedApp, text));

    await importText(app, text);
    app.services.clock.advanceTime(DAY_MS + 299.5 * MINUTE_MS);
    await flushPromises();

    expect(describeArmed(app)).toEqual(['alarm.task-300 14:00']);
  },
);

test.each([1, 2, 3])(
  'a kill after %d writes of an answer never leaves the item both open and archived',
  async (writeCount) => {
    const killedApp = await launchWithData({
      items: [buildItem({ id: 'a', status: 'due' }), ...buildAlarmItems(300)],
    });

    const app = await interruptAction(killedApp, writeCount, () =>
      killedApp.actions.forgetItem('a'),
    );

    const copies = listKeys(app, 'items')
      .flatMap((key) => readStoredItems(app, key))
      .filter(({ id }) => id === 'a');
    expect(copies).toHaveLength(1);
  },
);

test('40 answers that were held back by failing writes end within the limit', async () => {
  const items = buildLargestOpenItems();
  const app = await launchWithData({ items });
  app.services.storage.isWriteFailing = true;
  await Promise.all(
    items.slice(0, 40).map(({ id }) => app.actions.recallItem(id, buildValues({}, LONGEST_DETAIL))),
  );

  app.services.storage.isWriteFailing = false;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getByteLength(app.services.storage.values.get('items')!)).toBeLessThanOrEqual(262_144);
  expect(countRecalls(await loadAllItems(await restartApp(app))).recalled).toBe(40);
});
