import { buildItem } from '../support/buildItem';
import { createServices, flushPromises, installFakeTimers } from '../support/storeHarness';

import { startWidgetProcess } from './nativeWidget';

installFakeTimers();

async function startWithOpenApp() {
  const widget = startWidgetProcess();
  await widget.openApp();
  widget.nativeModule.drawWidgetById.mockClear();
  return widget;
}

async function changeSettings(changes) {
  const widget = await startWithOpenApp();
  await widget.store.actions.updateSettings(changes);
  await jest.advanceTimersByTimeAsync(500);
  return widget;
}

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
  '%s draws the count of pending and due items',
  async (widgetAction) => {
    const items = ['pending', 'due', 'forgotten'].map((status) => buildItem({ status }));
    const widget = startWidgetProcess(createServices({ items }));

    await widget.sendAction(widgetAction);

    expect(widget.listHeaderTexts()).toEqual(['Tap to set aside', '2 pending']);
  },
);

test('an in-app capture finishes before the widget is drawn', async () => {
  const widget = await startWithOpenApp();

  await widget.store.actions.captureItem('call');

  expect(widget.nativeModule.drawWidgetById).not.toHaveBeenCalled();
});

test('a burst of in-app captures is drawn once', async () => {
  const widget = await startWithOpenApp();

  await widget.store.actions.captureItem('call');
  await widget.store.actions.captureItem('bank');
  await jest.advanceTimersByTimeAsync(500);

  expect(widget.nativeModule.drawWidgetById).toHaveBeenCalledTimes(1);
  expect(widget.listHeaderTexts()).toEqual(['Tap to set aside', '2 pending']);
});

test('leaving the app draws without waiting for a timer', async () => {
  const widget = await startWithOpenApp();
  await widget.store.actions.captureItem('call');

  widget.services.system.setForeground(false);
  await flushPromises();

  expect(widget.listHeaderTexts()).toEqual(['Tap to set aside', '1 pending']);
});

test('a change that the widget does not show draws nothing', async () => {
  const widget = await changeSettings({ vibrate: false });

  expect(widget.nativeModule.drawWidgetById).not.toHaveBeenCalled();
});

test('the widget follows the favourites', async () => {
  const widget = await changeSettings({ favoriteIconKeys: ['plants', 'bank'] });

  expect(widget.listLabels()).toEqual(['Plants', 'Bank', 'Medicine', 'Call']);
});

test('the widget follows the language', async () => {
  const widget = await changeSettings({ language: 'ko' });

  expect(widget.listHeaderTexts()).toEqual(['누르면 담아 둘게요', '대기 0개']);
  expect(widget.listLabels()).toEqual(['약', '전화', '장보기', '운전']);
});

test("a chosen theme replaces the system's", async () => {
  const widget = await changeSettings({ theme: 'dark' });

  expect(widget.drawings[0]).toMatchObject({
    light: { props: { backgroundColor: '#1A1B2E' } },
    dark: null,
  });
});

test('the widget says when demo mode is on', async () => {
  const widget = await changeSettings({ demoMode: true });

  expect(widget.listHeaderTexts()).toEqual(['DEMO 5 s', '0 pending']);
});

test('a confirmation goes once the count changes in the app', async () => {
  const widget = await startWithOpenApp();
  await widget.tapIcon('medicine');

  await widget.store.actions.cancelItem('new-1');
  await jest.advanceTimersByTimeAsync(500);

  expect(widget.listHeaderTexts()).toEqual(['Tap to set aside', '0 pending']);
});

test('a tap on one widget updates another', async () => {
  const sizes = [
    { width: 320, height: 110 },
    { width: 320, height: 220 },
  ];
  const widget = startWidgetProcess(createServices(), { sizes });

  await widget.tapIcon('medicine');

  expect(widget.listHeaderTexts(1)).toEqual(['Set aside at 9:00 AM', '1 pending']);
});

test('a failed drawing is logged and does not fail the task', async () => {
  const widget = startWidgetProcess();
  const error = new Error('getWidgetInfo failed');
  widget.nativeModule.getWidgetInfo.mockRejectedValue(error);

  await widget.tapIcon('medicine');

  expect(widget.services.loggedErrors).toEqual([{ operation: 'requestWidgetUpdate', error }]);
});
