import { setImmediate } from 'node:timers/promises';

import type { PostponedItem } from '@/domain/item';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { createAppStore } from '@/state/createAppStore';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';

import { NOW } from './buildItem';
import { type CallHooks, createProcess } from './storeProcess';

interface StoredData {
  items?: PostponedItem[];
  settings?: Partial<Settings>;
}

export type TestApp = ReturnType<typeof createApp>;

/** Starts each test of the calling file at `NOW`. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());
}

export async function flushPromises() {
  await setImmediate();
}

/** Both permissions are granted. Follow-ups are off, so an open item has one notification. */
export function createServices({ items, settings }: StoredData = {}) {
  const services = createFakeServices();
  let idCount = 0;
  services.createId = () => `new-${++idCount}`;
  services.notifier.state.setState({ permission: 'granted' });
  services.calendar.state.setState({ permission: 'granted' });
  const defaults = { ...createDefaultSettings('en'), followUpsEnabled: false };
  const { values } = services.storage;
  values.set('settings', JSON.stringify({ formatVersion: 1, ...defaults, ...settings }));
  if (items !== undefined) values.set('items', JSON.stringify(items));
  return services;
}

/** Creates a store in a process of its own, without loading it. */
export function createApp(services: FakeServices, hooks?: CallHooks) {
  const appProcess = createProcess(services, hooks);
  const { actions, getState } = createAppStore(appProcess.wrappedServices);
  let stopLifecycle: (() => void) | undefined;
  return {
    ...appProcess,
    services,
    actions,
    getState,
    async start() {
      await actions.loadState();
      if (!appProcess.isKilled()) stopLifecycle = actions.startLifecycle();
    },
    kill() {
      appProcess.kill();
      stopLifecycle?.();
    },
  };
}

export async function launchApp(services: FakeServices, hooks?: CallHooks) {
  const app = createApp(services, hooks);
  await app.start();
  await flushPromises();
  return app;
}

export function launchWithData(storedData?: StoredData, hooks?: CallHooks) {
  return launchApp(createServices(storedData), hooks);
}

export function restartApp(app: TestApp) {
  app.kill();
  return launchApp(app.services);
}

/** Kills `app` after `writeCount` writes of `action`, and resolves to the next launch. */
export async function interruptAction(app: TestApp, writeCount: number, action: () => unknown) {
  app.killAfterWrites(writeCount);
  action();
  await flushPromises();
  return restartApp(app);
}

export async function resumeAfter({ services }: TestApp, backgroundMs: number) {
  services.system.setForeground(false);
  await jest.advanceTimersByTimeAsync(backgroundMs);
  services.system.setForeground(true);
  await flushPromises();
}
