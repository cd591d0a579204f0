import { getByteLength } from '@/data/valueSize';
import { MINUTE_MS } from '@/domain/time';

import { buildItem } from '../../../test/support/buildItem';
import {
  createServices,
  flushPromises,
  installFakeTimers,
  launchApp,
  launchWithData,
  restartApp,
  resumeAfter,
  type TestApp,
} from '../../../test/support/storeHarness';
import { buildHistory } from '../../../test/support/storeItems';
import type { CallHooks } from '../../../test/support/storeProcess';
import {
  describeArmed,
  listIds,
  listKeys,
  readStoredItems,
} from '../../../test/support/storeQueries';

installFakeTimers();

function launchWithValue(key: string, text: string, hooks?: CallHooks) {
  const services = createServices();
  services.storage.values.set(key, text);
  return launchApp(services, hooks);
}

function readRecoveryValues(app: TestApp) {
  return listKeys(app, 'recovery.').map((key) => app.services.storage.values.get(key)!);
}

describe('damaged data', () => {
  test.each([
    ['items', '[{"id":"a'],
    ['items', '{"id":"a"}'],
    ['settings', '{"vibrate":fal'],
  ])('under %s, %s, is copied to a recovery key once', async (key, text) => {
    const app = await launchWithValue(key, text);

    await resumeAfter(app, MINUTE_MS);

    expect(readRecoveryValues(await restartApp(app))).toEqual([text]);
  });

  test('is reported', async () => {
    const app = await launchWithValue('items', '[');

    expect(app.getState().toast?.text).toContain('damaged');
  });

  test('in one record moves only that record to a recovery key', async () => {
    const app = await launchWithValue(
      'items',
      JSON.stringify([{ id: 'a' }, buildItem({ id: 'b' })]),
    );

    expect(listIds(readStoredItems(app))).toEqual(['b']);
    expect(readRecoveryValues(app)).toEqual(['[{"id":"a"}]']);
  });

  test('is not replaced while its copy cannot be written', async () => {
    const app = await launchWithValue('items', '[', {
      beforeCall({ args: [key] }) {
        if (String(key).startsWith('recovery.')) throw new Error('disk full');
      },
    });

    await app.actions.captureItem('call');

    expect(app.services.storage.values.get('items')).toBe('[');
  });

  test('is copied in values of at most 256 KB', async () => {
    const app = await launchWithValue('items', '😀'.repeat(100_000));

    expect(readRecoveryValues(app).map(getByteLength)).toEqual([240_000, 160_000]);
  });

  test('in an archive is copied before that archive is written', async () => {
    const services = createServices({ items: buildHistory(101) });
    services.storage.values.set('items.archive.2027010000', '[{"id"');

    expect(readRecoveryValues(await launchApp(services))).toEqual(['[{"id"']);
  });
});

describe('after a failed write', () => {
  async function captureWithoutStorage() {
    const app = await launchWithData();
    app.services.storage.isWriteFailing = true;
    await app.actions.captureItem('call');
    app.services.storage.isWriteFailing = false;
    return app;
  }

  test('the state reports it and keeps the item', async () => {
    const app = await captureWithoutStorage();

    expect(app.getState()).toMatchObject({
      storageStatus: 'writeFailed',
      items: [{ id: 'new-1' }],
    });
  });

  test('the notification is still scheduled', async () => {
    expect(describeArmed(await captureWithoutStorage())).toEqual(['first.new-1 10:00']);
  });

  test.each([
    ['Retry', (app: TestApp) => app.actions.retrySave()],
    ['the 30-second timer', () => jest.advanceTimersByTimeAsync(30_000)],
    ['leaving the app', async (app: TestApp) => app.services.system.setForeground(false)],
  ])('%s stores the item', async (_, triggerRetry) => {
    const app = await captureWithoutStorage();

    await triggerRetry(app);
    await flushPromises();

    expect(listIds(readStoredItems(app))).toEqual(['new-1']);
    expect(app.getState().storageStatus).toBe('ok');
  });
});
