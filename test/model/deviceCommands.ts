import { MINUTE_MS } from '@/domain/time';

import { listEvents, listKeys } from '../support/storeQueries';

import { defineCommand, indexArbitrary, selectElement } from './command';
import { fc } from './fastCheck';
import type { Simulation } from './simulation';

const permissionArbitrary = fc.constantFrom('granted', 'granted', 'denied');
const jumpArbitrary = fc.constantFrom(1, 7, 16, 61, 790, 1500, 12_000, 45_000, -5, -90, -3000);

const faultArbitrary = fc.record({
  prefix: fc.constantFrom(
    'storage.get',
    'storage.setItem',
    'storage.removeItem',
    'notifier.',
    'notifier.cancel',
    'notifier.listScheduled',
    'calendar.',
  ),
  skipCount: fc.oneof(fc.constant(0), fc.nat(4)),
});

/** The user changes a permission in the system's settings, so the app is in the background. */
function setPermissions({ services }: Simulation, permissions: ('granted' | 'denied')[]) {
  services.system.setForeground(false);
  services.notifier.state.setState({ permission: permissions[0] });
  services.calendar.state.setState({ permission: permissions[1] });
  services.system.setForeground(true);
}

export function repairServices(simulation: Simulation) {
  const { storage, notifier, calendar } = simulation.services;
  simulation.fault = null;
  storage.isWriteFailing = false;
  storage.unreadableKeys.clear();
  notifier.state.setState({ isThrowing: false });
  calendar.state.setState({ isFailing: false });
  if (notifier.state.getState().permission === 'denied') {
    setPermissions(simulation, ['granted', 'granted']);
  }
}

export const DEVICE_COMMANDS = [
  defineCommand('jumpClock', 7, jumpArbitrary, async (simulation, jumpMin) => {
    simulation.services.clock.advanceTime(jumpMin * MINUTE_MS);
    await simulation.waitUntilIdle();
  }),

  defineCommand(
    'setPermissions',
    2,
    fc.tuple(permissionArbitrary, permissionArbitrary),
    setPermissions,
  ),

  defineCommand('failOneCall', 5, faultArbitrary, (simulation, fault) => {
    simulation.fault = { ...fault };
  }),

  defineCommand(
    'failService',
    3,
    fc.constantFrom('storage', 'notifier', 'calendar'),
    ({ services }, name) => {
      if (name === 'storage') services.storage.isWriteFailing = true;
      if (name === 'notifier') services.notifier.state.setState({ isThrowing: true });
      if (name === 'calendar') services.calendar.state.setState({ isFailing: true });
    },
  ),

  defineCommand('failReads', 1, indexArbitrary, async (simulation, index) => {
    const key = selectElement(listKeys(simulation, ''), index);
    if (key !== undefined) simulation.services.storage.unreadableKeys.add(key);
    await simulation.restartApp();
  }),

  defineCommand('repairServices', 5, fc.constant(null), repairServices),

  defineCommand('deleteEventInCalendar', 1, indexArbitrary, (simulation, index) => {
    const events = listEvents(simulation);
    const event = selectElement(events, index);
    if (event === undefined) return;
    simulation.oracle.unlinkedIds.add(event.itemId);
    simulation.services.calendar.state.setState({
      events: events.filter((other) => other !== event),
    });
  }),

  // The launch is itself killed after `writeCount` writes, and the next one completes.
  defineCommand('restart', 2, fc.option(fc.nat(5), { freq: 2 }), (simulation, writeCount) =>
    simulation.restartApp(writeCount ?? Infinity),
  ),

  defineCommand('forceStop', 2, fc.constantFrom(0, 30), async (simulation, stoppedMin) => {
    simulation.app.kill();
    simulation.services.notifier.forceStop();
    simulation.services.clock.advanceTime(stoppedMin * MINUTE_MS);
    await simulation.restartApp();
  }),
];
