import { AppRegistry, NativeModules, Platform } from 'react-native';

import { createAppStore } from '@/state/createAppStore';

import { createServices } from '../support/storeHarness';
import { createProcess } from '../support/storeProcess';

/** The library does nothing on iOS, so these tests describe Android under both Jest presets. */
Platform.OS = 'android';
NativeModules.AndroidWidget = {};

const DEFAULT_SIZE = { width: 320, height: 110 };

export function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}

export function listTargets(tree) {
  return listNodes(tree)
    .map(({ props }) => props)
    .filter(({ clickAction }) => clickAction !== undefined);
}

/** Starts a process that has no screen. The library's JavaScript runs over a fake native module. */
export function startWidgetProcess(
  services = createServices(),
  { sizes = [DEFAULT_SIZE], hooks } = {},
) {
  const widgets = sizes.map((size, widgetId) => ({ ...size, widgetId, widgetName: 'Capture' }));
  const drawings = [];
  const nativeModule = Object.assign(NativeModules.AndroidWidget, {
    getWidgetInfo: jest.fn(async (name) => widgets.filter(({ widgetName }) => widgetName === name)),
    drawWidgetById: jest.fn((drawing, _, widgetId) => (drawings[widgetId] = drawing)),
  });
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue(undefined);
  const { wrappedServices } = createProcess(services, hooks);
  const store = createAppStore(wrappedServices);
  // The library looks up its native module on import.
  require('@/widget/registerWidget').registerWidget(store, wrappedServices);
  const runTask = registerTask.mock.lastCall[1]();

  return {
    services,
    store,
    nativeModule,
    drawings,
    sendAction: (widgetAction) => runTask({ ...widgets[0], widgetAction }),
    tapIcon: (clickAction) => runTask({ ...widgets[0], widgetAction: 'WIDGET_CLICK', clickAction }),
    listHeaderTexts: (widgetId = 0) => listTexts(drawings[widgetId].light.children[0]),
    listLabels: () => listTexts(drawings[0].light.children[1]),
    async openApp() {
      await store.actions.loadState();
      store.actions.startLifecycle();
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}
