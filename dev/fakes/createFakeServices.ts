import type { CoreServices } from '@/services/types';

import { createFakeCalendar, type FakeCalendar } from './fakeCalendar';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeLauncher, type FakeLauncher } from './fakeLauncher';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeShare, type FakeShare } from './fakeShare';
import { createFakeReadFailureLog, createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeSystem, type FakeSystem } from './fakeSystem';

/** One simulated phone. It outlives a store, so a second store on it is a restart. */
export interface FakeServices extends CoreServices {
  clock: FakeClock;
  storage: FakeStorage;
  notifier: FakeNotifier;
  calendar: FakeCalendar;
  share: FakeShare;
  system: FakeSystem;
  launcher: FakeLauncher;
  loggedErrors: { operation: string; error: unknown }[];
}

export function createFakeServices(): FakeServices {
  const clock = createFakeClock();
  const loggedErrors: FakeServices['loggedErrors'] = [];
  return {
    clock,
    loggedErrors,
    storage: createFakeStorage(),
    readFailureLog: createFakeReadFailureLog(),
    notifier: createFakeNotifier(clock),
    calendar: createFakeCalendar(),
    share: createFakeShare(),
    system: createFakeSystem(),
    launcher: createFakeLauncher(),
    getTime: clock.getTime,
    createId: () => crypto.randomUUID(),
    logError: (operation, error) => loggedErrors.push({ operation, error }),
  };
}
