import { TurboModuleRegistry } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { type IconKey, isIconKey } from '@/domain/icons';
import type { CoreServices } from '@/services/types';
import type { AppStore } from '@/state/createAppStore';
import { selectOpenCount } from '@/state/selectors';

import { renderCaptureWidget } from './CaptureWidget';
import { getWidgetModel, type WidgetTap } from './widgetModel';

/** As declared in app.json. */
const WIDGET_NAME = 'Capture';
/** Drawing encodes bitmaps in native code, so it waits until a tap's own work is done. */
const REDRAW_DELAY_MS = 500;

/**
 * Connects the Android widget to the app's one store, whose queue orders the writes of both.
 * Does nothing where the native module is absent: on iOS and in Expo Go.
 */
export function registerWidget(store: AppStore, services: CoreServices): void {
  if (TurboModuleRegistry.get('AndroidWidget') === null) return;

  const { actions, getState } = store;
  let lastTap: WidgetTap | null = null;
  let drawnModelJson: string | null = null;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;

  async function drawWidgets(): Promise<void> {
    const model = getWidgetModel(getState(), lastTap);
    drawnModelJson = JSON.stringify(model);
    try {
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (size) => renderCaptureWidget(model, size),
      });
    } catch (error) {
      drawnModelJson = null;
      services.logError('requestWidgetUpdate', error);
    }
  }

  function redrawIfChanged(): void {
    if (JSON.stringify(getWidgetModel(getState(), lastTap)) !== drawnModelJson) void drawWidgets();
  }

  async function handleTap(iconKey: IconKey): Promise<void> {
    const time = services.getTime();
    const result = await actions.captureItem(iconKey, { showsBanner: false });
    if (result === 'repeatIgnored') return;
    await actions.refreshNotificationAccess();
    lastTap = { result, time };
  }

  // Android may stop the process once the handler resolves, so the handler awaits all of its work.
  registerWidgetTaskHandler(async ({ widgetAction, clickAction }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    await (isIconKey(clickAction) ? handleTap(clickAction) : actions.loadState());
    await drawWidgets();
  });

  store.subscribe((state, previous) => {
    if (!state.isLoaded) return;
    if (lastTap !== null && selectOpenCount(state) !== selectOpenCount(previous)) lastTap = null;
    clearTimeout(redrawTimer);
    // Android suspends timers in the background, which is when the widget comes into view.
    if (state.isForeground) redrawTimer = setTimeout(redrawIfChanged, REDRAW_DELAY_MS);
    else if (previous.isForeground) redrawIfChanged();
  });
}
