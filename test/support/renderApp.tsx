import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { PostponedItem } from '@/domain/item';
import type { Settings } from '@/domain/settings';
import { AppContext } from '@/hooks/appContext';
import type { AppServices } from '@/services/types';
import { createAppStore } from '@/state/createAppStore';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';

import { NOW } from './buildItem';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Long enough for a screen to accept input and for a control to accept another press. */
const USER_PAUSE_MS = 750;

interface AppSetup {
  items?: PostponedItem[];
  settings?: Partial<Settings>;
}

/** Returns a phone at `NOW` that is past the intro and allows notifications. */
export function createDevice({ items = [], settings = {} }: AppSetup = {}) {
  jest.useFakeTimers({ now: NOW });
  const device = createFakeServices();
  device.notifier.state.setState({ permission: 'granted' });
  device.storage.values.set('items', JSON.stringify(items));
  device.storage.values.set('settings', JSON.stringify({ onboardingDone: true, ...settings }));
  return device;
}

/** Starts the app through its real routes. A second call with the same `device` is a restart. */
export async function launchApp(device: FakeServices, initialUrl = '/') {
  const services: AppServices = {
    ...device,
    dateTimePicker: { presentation: 'inline', Picker: FakeDateTimePicker },
    SafeAreaProvider: (props) => <SafeAreaProvider initialMetrics={WINDOW_METRICS} {...props} />,
  };
  const context = { store: createAppStore(services), services };
  await renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });
  await advanceTime(USER_PAUSE_MS);
  return { ...device, store: context.store };
}

export function renderApp(setup: AppSetup & { initialUrl?: string } = {}) {
  return launchApp(createDevice(setup), setup.initialUrl);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(USER_PAUSE_MS);
}
