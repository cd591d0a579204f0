import 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createEventEmitter } from '@/services/device/__tests__/nativeModules';
import type { LauncherGateway } from '@/services/types';

interface LaunchOptions {
  url?: string;
  shortcutId?: string;
  hasQuickActions?: boolean;
}

const events = createEventEmitter();
let linkingUrl: string | null = null;

// The router's testing library mocks expo-linking. Extending that mock sends each URL to both the
// router and the gateway, as a phone does.
Object.assign(jest.requireMock('expo-linking'), {
  getLinkingURL: () => linkingUrl,
  clearInitialURL: () => (linkingUrl = null),
  addEventListener: events.addListener,
});

/** Starts the device's launcher gateway in a new JavaScript runtime, over fake native modules. */
export function startNativeLauncher({
  url,
  shortcutId,
  hasQuickActions = true,
}: LaunchOptions = {}) {
  const setItems = jest.fn(async () => {});
  let launcher: LauncherGateway;

  events.removeAllListeners();
  linkingUrl = url ?? null;
  Linking.getInitialURL.mockResolvedValue(linkingUrl);
  globalThis.expo.modules.ExpoQuickActions = hasQuickActions
    ? { initial: shortcutId && { id: shortcutId }, setItems, addListener: events.addListener }
    : undefined;
  jest.isolateModules(() => {
    launcher = require('@/services/device/createLauncherGateway').createLauncherGateway();
  });

  return {
    launcher,
    setItems,
    tapShortcut: (id: string) => events.emit('onQuickAction', { id }),
    openUrl(openedUrl: string) {
      linkingUrl = openedUrl;
      events.emit('url', { url: openedUrl });
    },
  };
}
