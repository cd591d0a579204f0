import { buildItem } from '../support/buildItem';
import { createDevice, launchApp, pressControl, renderApp, restartApp } from '../support/renderApp';
import {
  openTab,
  pressQuickly,
  renderDetailForm,
  reopenApp,
  saveDetail,
  tapNotification,
} from '../support/screenActions';
import {
  expectControl,
  expectNoText,
  expectText,
  listControlNames,
  queryOpenSheet,
} from '../support/screenQueries';
import { listIds, readStoredItems } from '../support/storeQueries';

describe('a failed write', () => {
  async function captureWithFailingStorage() {
    const app = await renderApp();
    app.storage.isWriteFailing = true;
    await pressControl('Call');
    return app;
  }

  test('keeps the item pending', async () => {
    await captureWithFailingStorage();

    expectControl('1 pending');
  });

  test('is shown on every tab', async () => {
    await captureWithFailingStorage();

    for (const tab of ['Dashboard', 'History', 'Settings', 'Capture']) {
      await openTab(tab);
      expectControl('Not saved yet');
    }
  });

  test('can be retried from the notice', async () => {
    const app = await captureWithFailingStorage();
    await pressControl('Not saved yet');
    app.storage.isWriteFailing = false;

    await pressControl('Retry');

    expectNoText('Not saved yet');
    expect(readStoredItems(app)).toMatchObject([{ iconKey: 'call' }]);
  });

  test('is shown on the result of a Save', async () => {
    const app = await renderDetailForm();
    app.storage.isWriteFailing = true;

    await saveDetail();

    expectControl('Not saved yet');
  });

  test('does not reopen a sheet that an earlier automatic retry closed', async () => {
    const app = await captureWithFailingStorage();
    await openTab('Settings');
    await pressControl('Not saved yet');
    app.storage.isWriteFailing = false;
    await reopenApp(app);

    app.storage.isWriteFailing = true;
    await pressControl(/^Demo mode/, 'switch');

    expect(queryOpenSheet()).not.toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  async function launchWithUnreadableItems() {
    const app = await renderApp({ items: [buildItem({ id: 'stored' })] });
    app.storage.unreadableKeys.add('items');
    return restartApp(app);
  }

  test('starts empty with a notice that offers no fresh start yet', async () => {
    await launchWithUnreadableItems();
    expectControl('0 pending');

    await pressControl('Your tasks could not be read');

    expect(listControlNames()).toEqual(['Close']);
  });

  test('leaves the stored bytes unchanged when an icon is tapped', async () => {
    const app = await launchWithUnreadableItems();
    const storedValues = new Map(app.storage.values);

    await pressControl('Bank');

    expectControl('1 pending');
    expect(app.storage.values).toEqual(storedValues);
  });

  test('does not call the item of a notification cancelled', async () => {
    const app = await launchWithUnreadableItems();
    await reopenApp(app, '2027-01-08T10:00:00Z');

    await tapNotification(app);

    expectText('That task cannot be opened right now');
  });

  describe('that repeats on the next launch', () => {
    async function renderFreshStartOffer() {
      const app = await restartApp(await launchWithUnreadableItems());
      await pressControl('Bank');
      await pressControl('Your tasks still cannot be read');
      return app;
    }

    test('asks before a fresh start, even after a double tap', async () => {
      const app = await renderFreshStartOffer();

      await pressQuickly('Start fresh');
      await pressControl('Erase and start fresh');

      expectText('Erase what cannot be read?');
      expect(listIds(readStoredItems(app))).toEqual(['stored']);
    });

    test('stores this launch’s items after a confirmed fresh start', async () => {
      const app = await renderFreshStartOffer();

      await pressControl('Start fresh');
      await pressControl('Erase and start fresh');

      expectNoText('Your tasks still cannot be read');
      expect(readStoredItems(app)).toMatchObject([{ iconKey: 'bank' }]);
    });
  });
});

test('data from a newer version skips the intro and asks for an update', async () => {
  const device = createDevice();
  device.storage.values.set('settings', '{"formatVersion":2}');

  await launchApp(device);

  expectControl('Please update Itta');
});

test('a damaged record is reported and the other items are shown', async () => {
  const device = createDevice();
  device.storage.values.set('items', JSON.stringify([42, buildItem()]));

  await launchApp(device);

  expectText('Some saved data was damaged. Everything else is here.');
  expectControl('1 pending');
});
