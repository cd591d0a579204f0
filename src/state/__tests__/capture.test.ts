import { HOUR_MS } from '@/domain/time';

import { buildItem } from '../../../test/support/buildItem';
import {
  createApp,
  createServices,
  flushPromises,
  installFakeTimers,
  launchWithData,
} from '../../../test/support/storeHarness';
import { buildPendingItems } from '../../../test/support/storeItems';
import { delayCalls } from '../../../test/support/storeProcess';
import {
  describeArmed,
  listArmed,
  listIds,
  readStoredItems,
} from '../../../test/support/storeQueries';
import { selectOpenCount } from '../selectors';

installFakeTimers();

describe('a capture', () => {
  test('updates the store before any service answers', async () => {
    const app = await launchWithData();

    void app.actions.captureItem('medicine');

    expect(app.getState()).toMatchObject({
      items: [{ iconKey: 'medicine' }],
      banner: { kind: 'captured' },
    });
  });

  test('is stored once, before it is scheduled', async () => {
    const app = await launchWithData();

    await app.actions.captureItem('medicine');

    expect(app.listWrites()).toEqual(['storage.setItem', 'notifier.schedule']);
  });

  test.each([
    [{ defaultDelayMin: 45 }, {}, 2700],
    [{ defaultDelayMin: 45 }, { delayMin: 15 }, 900],
    [{ demoMode: true }, { delayMin: 15 }, 5],
  ])(
    'with the settings %j and the options %j waits %d s',
    async (settings, options, delaySeconds) => {
      const app = await launchWithData({ settings });

      await app.actions.captureItem('call', options);

      expect(readStoredItems(app)).toMatchObject([{ delaySeconds }]);
    },
  );

  test.each([
    [true, 1],
    [false, 0],
  ])('with vibrate %s plays %d haptic pulses', async (vibrate, hapticCount) => {
    const app = await launchWithData({ settings: { vibrate } });

    await app.actions.captureItem('call');

    expect(app.services.system.state.getState().hapticCount).toBe(hapticCount);
  });

  test('succeeds when the haptic pulse rejects', async () => {
    const app = await launchWithData();
    jest.spyOn(app.services.system, 'playHapticPulse').mockRejectedValue(new Error('no vibrator'));

    expect(await app.actions.captureItem('call')).toBe('captured');
  });

  test('before the load is added to the stored items', async () => {
    const app = createApp(createServices({ items: [buildItem({ id: 'a' })] }));

    await Promise.all([app.actions.captureItem('call'), app.actions.captureItem('bank')]);

    expect(listIds(readStoredItems(app))).toEqual(['a', 'new-1', 'new-2']);
  });

  test('is stored while the notifier hangs on an earlier one', async () => {
    const app = await launchWithData({}, delayCalls('notifier.schedule', HOUR_MS));
    void app.actions.captureItem('call');
    await flushPromises();

    void app.actions.captureItem('bank');
    await flushPromises();

    expect(readStoredItems(app)).toHaveLength(2);
  });

  test.each([
    ['call', 699, 'repeatIgnored'],
    ['call', 700, 'captured'],
    ['bank', 0, 'captured'],
  ] as const)('of %s %d ms after Call resolves to %s', async (iconKey, elapsedMs, result) => {
    const app = await launchWithData();
    await app.actions.captureItem('call');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(await app.actions.captureItem(iconKey)).toBe(result);
  });

  test('is refused with a message at 500 open items', async () => {
    const app = await launchWithData({ items: buildPendingItems(499) });

    const results = [await app.actions.captureItem('call'), await app.actions.captureItem('bank')];

    expect(results).toEqual(['captured', 'limitReached']);
    expect(app.getState().toast?.text).toContain('500 tasks');
  });
});

describe('Undo', () => {
  test('cancels the item and its notification, even before they are written', async () => {
    const app = await launchWithData();

    await Promise.all([app.actions.captureItem('call'), app.actions.undoCapture()]);

    expect(readStoredItems(app)).toMatchObject([{ status: 'cancelled' }]);
    expect(listArmed(app)).toEqual([]);
  });

  test('after Medicine and Call 100 ms later leaves Medicine with one notification', async () => {
    const app = await launchWithData();
    void app.actions.captureItem('medicine');
    jest.advanceTimersByTime(100);
    void app.actions.captureItem('call');

    await app.actions.undoCapture();

    expect(readStoredItems(app)).toMatchObject([
      { iconKey: 'medicine', status: 'pending' },
      { status: 'cancelled' },
    ]);
    expect(describeArmed(app)).toEqual(['first.new-1 10:00']);
  });

  test('twice cancels only the latest capture', async () => {
    const app = await launchWithData();
    await app.actions.captureItem('medicine');
    await app.actions.captureItem('call');

    await Promise.all([app.actions.undoCapture(), app.actions.undoCapture()]);

    expect(selectOpenCount(app.getState())).toBe(1);
  });
});
