import { buildItem } from '../support/buildItem';
import { createServices, installFakeTimers, launchWithData } from '../support/storeHarness';
import { buildPendingItems } from '../support/storeItems';
import { delayCalls } from '../support/storeProcess';
import { describeArmed, readStoredItems } from '../support/storeQueries';

import { startWidgetProcess } from './nativeWidget';

installFakeTimers();

function listStoredIconKeys(widget) {
  return readStoredItems(widget).map(({ iconKey }) => iconKey);
}

describe('with the app killed', () => {
  async function startOverExistingData() {
    const app = await launchWithData({
      items: [buildItem({ id: 'open' }), buildItem({ id: 'past', status: 'forgotten' })],
      settings: { defaultDelayMin: 30 },
    });
    app.kill();
    return startWidgetProcess(app.services);
  }

  test('a tap adds to the stored items', async () => {
    const widget = await startOverExistingData();
    const existingItems = readStoredItems(widget);

    await widget.tapIcon('medicine');

    expect(readStoredItems(widget)).toEqual([
      ...existingItems,
      expect.objectContaining({ iconKey: 'medicine', status: 'pending' }),
    ]);
  });

  test('a tap schedules after the stored delay and keeps other notifications', async () => {
    const widget = await startOverExistingData();

    await widget.tapIcon('medicine');

    expect(describeArmed(widget)).toEqual(['first.new-1 09:30', 'first.open 10:00']);
  });

  test('a tap is confirmed with its time and the new count', async () => {
    const widget = await startOverExistingData();

    await widget.tapIcon('medicine');

    expect(widget.listHeaderTexts()).toEqual(['Set aside at 9:00 AM', '2 pending']);
  });
});

test('a tap during an in-app capture keeps both items', async () => {
  const widget = startWidgetProcess(createServices(), {
    hooks: delayCalls('storage.setItem', 100),
  });
  await widget.openApp();

  const capture = widget.store.actions.captureItem('call');
  await jest.advanceTimersByTimeAsync(50);
  await Promise.all([capture, widget.tapIcon('medicine'), jest.advanceTimersByTimeAsync(1000)]);

  expect(listStoredIconKeys(widget)).toEqual(['call', 'medicine']);
});

test("a tap leaves the app's Undo with the app's own capture", async () => {
  const widget = startWidgetProcess();
  await widget.store.actions.captureItem('call');
  await widget.tapIcon('medicine');

  await widget.store.actions.undoCapture();

  expect(readStoredItems(widget)).toMatchObject([
    { iconKey: 'call', status: 'cancelled' },
    { iconKey: 'medicine', status: 'pending' },
  ]);
});

test('overlapping taps on different icons all count', async () => {
  const widget = startWidgetProcess();

  await Promise.all(['medicine', 'call', 'drive'].map(widget.tapIcon));

  expect(listStoredIconKeys(widget)).toEqual(['medicine', 'call', 'drive']);
  expect(widget.listHeaderTexts()).toEqual(['Set aside at 9:00 AM', '3 pending']);
});

test('a double tap on one icon counts once', async () => {
  const widget = startWidgetProcess();

  await Promise.all(['medicine', 'medicine'].map(widget.tapIcon));

  expect(widget.listHeaderTexts()).toEqual(['Set aside at 9:00 AM', '1 pending']);
});

test('a tap is not confirmed while its write is in progress', async () => {
  const widget = startWidgetProcess(createServices(), {
    hooks: delayCalls('storage.setItem', 5000),
  });

  void widget.tapIcon('medicine');
  await jest.advanceTimersByTimeAsync(4000);

  expect(widget.listHeaderTexts()[0]).toBe('Tap to set aside');
});

test('an unknown click action stores nothing', async () => {
  const widget = startWidgetProcess();

  await widget.tapIcon('banana');

  expect(listStoredIconKeys(widget)).toEqual([]);
});

test('a failed write is reported', async () => {
  const widget = startWidgetProcess();
  widget.services.storage.isWriteFailing = true;

  await widget.tapIcon('medicine');

  expect(widget.listHeaderTexts()).toEqual(['Not saved. Open Itta']);
});

test('opening the app retries a failed write and confirms the tap', async () => {
  const widget = startWidgetProcess();
  widget.services.storage.isWriteFailing = true;
  await widget.tapIcon('medicine');
  widget.services.storage.isWriteFailing = false;

  await widget.openApp();

  expect(widget.listHeaderTexts()).toEqual(['Set aside at 9:00 AM', '1 pending']);
});

test('unreadable storage is reported and not overwritten', async () => {
  const widget = startWidgetProcess(createServices({ items: [buildItem({ iconKey: 'bank' })] }));
  widget.services.storage.unreadableKeys.add('items');

  await widget.tapIcon('medicine');

  expect(widget.listHeaderTexts()).toEqual(['Not saved. Open Itta']);
  expect(listStoredIconKeys(widget)).toEqual(['bank']);
});

test('a tap at 500 open items is refused', async () => {
  const widget = startWidgetProcess(createServices({ items: buildPendingItems(500) }));

  await widget.tapIcon('medicine');

  expect(widget.listHeaderTexts()).toEqual(['Not saved. Too many pending']);
  expect(readStoredItems(widget)).toHaveLength(500);
});

test('a tap without notification permission warns that no reminder will come', async () => {
  const widget = startWidgetProcess();
  widget.services.notifier.state.setState({ permission: 'denied' });

  await widget.tapIcon('medicine');

  expect(widget.listHeaderTexts()).toEqual(['Saved, but no reminder. Open Itta']);
});
