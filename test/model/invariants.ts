import type { PostponedItem } from '@/domain/item';

import { listArmed, listIds, loadAllItems, sortById } from '../support/storeQueries';

import { findScheduleViolations, listReminders } from './notificationOracle';
import type { Simulation } from './simulation';

const DUE_CHECK_INTERVAL_MS = 30_000;
const HOUR_MS = 3_600_000;

/** An idle app that reports no storage problem has stored everything that the user did. */
export function checkExpectedItems({ app, oracle, expectedItems }: Simulation) {
  if (app.getState().storageStatus !== 'ok') return;
  expectedItems.forEach((fields, id) => {
    const item = oracle.items.get(id);
    const isMatching =
      item === undefined
        ? oracle.removableIds.has(id)
        : fields !== null &&
          Object.entries(fields).every(([key, value]) => item[key as keyof typeof item] === value);
    if (isMatching) return;
    oracle.violations.push(`${id} is ${JSON.stringify(item)}, expected ${JSON.stringify(fields)}`);
  });
}

/** Runs the app's 30-second check, then compares the armed notifications with the stored items. */
export async function checkNotifications(simulation: Simulation) {
  const { services, oracle } = simulation;
  services.loggedErrors.length = 0;
  jest.advanceTimersByTime(DUE_CHECK_INTERVAL_MS);
  await simulation.waitUntilIdle();
  const { storageStatus, items } = simulation.app.getState();
  const isGranted = services.notifier.state.getState().permission === 'granted';
  if (storageStatus !== 'ok' || !isGranted || services.loggedErrors.length > 0) return;

  const settings = JSON.parse(services.storage.values.get('settings')!);
  const workingIds = new Set(listIds(items));
  // An archived alarm is not restored when the clock moves back over it, or after a fresh start.
  const expiryTime = oracle.hasErasedKey ? Infinity : simulation.latestTime - HOUR_MS;
  const reminders = [...oracle.items.values()].flatMap((item) =>
    listReminders(item, settings).filter(
      ({ time }) => workingIds.has(item.id) || time > expiryTime,
    ),
  );
  oracle.violations.push(
    ...findScheduleViolations({
      reminders,
      armed: listArmed(simulation),
      inherited: simulation.inheritedRequests,
      now: services.getTime(),
    }),
  );
}

/** The store shows each stored item exactly once, with its stored fields. */
export async function checkLoadedItems({ app, oracle }: Simulation) {
  const serializeItems = (items: PostponedItem[]) =>
    items
      .filter(({ status }) => status !== 'cancelled')
      .map(({ id, status, detail, calendarSync }) => `${id} ${status} ${detail} ${calendarSync}`)
      .join('\n');
  const loadedText = serializeItems(await loadAllItems(app));
  expect(loadedText).toBe(serializeItems(sortById([...oracle.items.values()])));
}
