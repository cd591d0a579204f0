import { serializeBackup } from '@/data/backupFormat';
import type { PostponedItem } from '@/domain/item';
import { DAY_MS } from '@/domain/time';

import { buildAlarmItems, buildHistory, buildPendingItems } from '../support/storeItems';
import { ignoreProgress, importText, listEvents } from '../support/storeQueries';

import { defineCommand } from './command';
import { fc } from './fastCheck';
import type { Simulation } from './simulation';
import { isFinal } from './storageOracle';

const settingsArbitrary = fc.record(
  {
    followUpsEnabled: fc.boolean(),
    quietHoursEnabled: fc.boolean(),
    quietStartMin: fc.constantFrom(22 * 60, 9 * 60 + 30, 20 * 60),
    quietEndMin: fc.constantFrom(8 * 60, 6 * 60, 11 * 60, 23 * 60),
    vibrate: fc.boolean(),
    demoMode: fc.boolean(),
    language: fc.constantFrom('en', 'ko'),
  },
  { requiredKeys: [] },
);

const BACKUP_SOURCES = {
  lastExport: ({ services }: Simulation): PostponedItem[] =>
    JSON.parse(services.share.state.getState().sharedFiles.at(-1)?.json ?? '{"items":[]}').items,
  answeredElsewhere: ({ oracle }: Simulation) =>
    [...oracle.items.values()]
      .slice(-6)
      .map((item): PostponedItem => ({ ...item, status: 'forgotten', resolvedAt: item.dueAt })),
  otherDevice: () => [...buildHistory(60, DAY_MS, 'other'), ...buildPendingItems(3, 'other-open')],
  manyAlarms: () => buildAlarmItems(240, 'other-task'),
};

const sourceArbitrary = fc.oneof(
  { weight: 15, arbitrary: fc.constantFrom('lastExport', 'answeredElsewhere', 'otherDevice') },
  { weight: 1, arbitrary: fc.constant('manyAlarms') },
);

export const DATA_COMMANDS = [
  defineCommand('updateSettings', 5, settingsArbitrary, (simulation, changes) => {
    simulation.trackAction(simulation.app.actions.updateSettings(changes));
  }),

  defineCommand('loadHistory', 3, fc.constantFrom(30, 1000), (simulation, itemCount) => {
    simulation.trackAction(simulation.app.actions.loadHistory('all', itemCount));
  }),

  defineCommand('clearHistory', 1, fc.constant(null), async (simulation) => {
    await simulation.waitForImport();
    const { oracle } = simulation;
    simulation.activeOperations.add('clear');
    for (const item of oracle.items.values()) if (isFinal(item)) oracle.removableIds.add(item.id);
    for (const itemId of oracle.closedIds) oracle.removableIds.add(itemId);
    simulation.trackAction(simulation.app.actions.clearHistory());
  }),

  defineCommand('export', 2, fc.constant(null), (simulation) => {
    simulation.trackAction(simulation.app.actions.exportBackup(ignoreProgress));
  }),

  defineCommand('import', 3, sourceArbitrary, async (simulation, source) => {
    await simulation.waitUntilIdle();
    simulation.trackAction(simulation.app.actions.retrySave());
    await simulation.waitUntilIdle();
    const { app, oracle, services, expectedItems } = simulation;
    // An event that the user kept when deleting its item no longer belongs to the app.
    const events = listEvents(simulation).filter(
      ({ itemId }) => oracle.items.has(itemId) || app.getState().storageStatus !== 'ok',
    );
    services.calendar.state.setState({ events });

    const items = BACKUP_SOURCES[source](simulation);
    for (const item of items) {
      if (isFinal(item)) oracle.closedIds.add(item.id);
      if (oracle.removableIds.has(item.id)) expectedItems.delete(item.id);
    }
    // An item that is cancelled here stays cancelled, and is pruned later.
    const keptItems = items.filter(({ id }) => oracle.items.get(id)?.status !== 'cancelled');
    simulation.activeOperations.add('import');
    const text = serializeBackup(items, app.getState().settings, services.getTime());
    const completion = importText(app, text).then((failure) => {
      if (failure === null) for (const { id } of keptItems) simulation.expectFields(id, {});
    });
    simulation.trackAction(completion);
  }),

  defineCommand('startFresh', 2, fc.constant(null), async (simulation) => {
    await simulation.waitUntilIdle();
    if (simulation.app.getState().storageStatus === 'unreadable') {
      await simulation.restartApp();
      simulation.trackAction(simulation.app.actions.loadHistory('all', Infinity));
      await simulation.waitUntilIdle();
    }
    if (simulation.app.getState().storageStatus !== 'unreadableAgain') return;
    // Only this launch's unsaved items are certain to be outside the erased key.
    for (const itemId of simulation.oracle.items.keys()) simulation.expectedItems.delete(itemId);
    simulation.activeOperations.add('freshStart');
    simulation.trackAction(simulation.app.actions.startFresh());
  }),
];
