import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { PostponedItem } from '@/domain/item';
import type { Settings } from '@/domain/settings';
import { AppContext } from '@/hooks/appContext';
import type { AppServices } from '@/services/types';
import { type AppStore, createAppStore } from '@/state/createAppStore';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';

import { NOW } from './buildItem';
import { failOnConsoleOutput } from './screenConsole';
import { getControl } from './screenQueries';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Long enough for a screen to accept input and for a control to accept another press. */
const USER_PAUSE_MS = 750;

type FakeState<Name extends 'notifier' | 'calendar' | 'system'> = Partial<
  ReturnType<FakeServices[Name]['state']['getState']>
>;

export interface AppSetup {
  items?: PostponedItem[];
  settings?: Partial<Settings>;
  /** An ISO timestamp. Defaults to `NOW`. */
  now?: string;
  notifier?: FakeState<'notifier'>;
  calendar?: FakeState<'calendar'>;
  system?: FakeState<'system'>;
}

export type RenderedApp = Awaited<ReturnType<typeof launchApp>>;

failOnConsoleOutput();

/** Returns a phone at `NOW` that is past the intro and allows notifications. */
export function createDevice({ items = [], settings = {}, now, ...states }: AppSetup = {}) {
  jest.useFakeTimers({ now: now === undefined ? NOW : Date.parse(now) });
  const device = createFakeServices();
  device.notifier.state.setState({ permission: 'granted', ...states.notifier });
  device.calendar.state.setState({ ...states.calendar });
  device.system.state.setState({ ...states.system });
  device.storage.values.set('items', JSON.stringify(items));
  device.storage.values.set('settings', JSON.stringify({ onboardingDone: true, ...settings }));
  return device;
}

/** Returns a phone with empty storage that has shown no permission prompt. */
export function createFreshDevice(setup: Omit<AppSetup, 'items' | 'settings'> = {}) {
  const notifier = { permission: 'undetermined', ...setup.notifier } as const;
  const device = createDevice({ ...setup, notifier });
  device.storage.values.clear();
  return device;
}

/** Starts the app through its real routes. A second call with the same `device` is a restart. */
export async function launchApp(device: FakeServices & Partial<AppServices>, initialUrl = '/') {
  const services: FakeServices & AppServices = {
    dateTimePicker: { presentation: 'inline', Picker: FakeDateTimePicker },
    SafeAreaProvider: (props) => <SafeAreaProvider initialMetrics={WINDOW_METRICS} {...props} />,
    ...device,
  };
  const context = { store: createAppStore(services), services };
  await mountRoutes(context, initialUrl);
  return { ...device, ...context };
}

export function renderApp(setup: AppSetup & { initialUrl?: string } = {}) {
  return launchApp(createDevice(setup), setup.initialUrl);
}

/** Ends the app's process and starts a new one on the same phone. */
export async function restartApp(app: RenderedApp, initialUrl = '/') {
  await screen.unmount();
  return launchApp(app.services, initialUrl);
}

/** Recreates the screens over the same store, as Android does with a destroyed activity. */
export async function remountApp({ store, services }: RenderedApp) {
  await screen.unmount();
  await mountRoutes({ store, services }, '/');
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitUntilInteractive() {
  return advanceTime(USER_PAUSE_MS);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(getControl(name, role));
  await waitUntilInteractive();
}

async function mountRoutes(
  context: { store: AppStore; services: AppServices },
  initialUrl: string,
) {
  await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });
  await waitUntilInteractive();
}
