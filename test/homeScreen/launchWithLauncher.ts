import { act, screen } from 'expo-router/testing-library';

import { advanceTime, createDevice, launchApp } from '../support/renderApp';
import { readStoredItems } from '../support/storeQueries';

import { startNativeLauncher } from './nativeLauncher';

/** Longer than the interval in which a repeated capture is ignored. */
const SETTLE_TIME_MS = 750;

/** Starts the real routes over the device's launcher gateway. */
export async function launchWithLauncher({ items, settings, ...launchOptions } = {}) {
  const native = startNativeLauncher(launchOptions);
  const services = { ...createDevice({ items, settings }), launcher: native.launcher };
  // With a null `initialUrl`, the router asks the native modules for the launch URL.
  const { store } = await launchApp(services, null);

  async function runAndSettle(action: () => unknown) {
    await act(async () => action());
    await advanceTime(SETTLE_TIME_MS);
  }

  return {
    services,
    openUrl: (url: string) => runAndSettle(() => native.openUrl(url)),
    tapShortcut: (id: string) => runAndSettle(() => native.tapShortcut(id)),
    updateSettings: (changes) => runAndSettle(() => store.actions.updateSettings(changes)),
    /** Mounts the routes again with the launch URL, as a re-created activity does. */
    async remount() {
      await screen.unmount();
      await launchApp(services, null);
    },
    listShortcutTitles: () => native.setItems.mock.lastCall[0].map(({ title }) => title),
    listStoredItems: () =>
      readStoredItems({ services }).map(({ iconKey, status }) => `${iconKey} ${status}`),
  };
}
