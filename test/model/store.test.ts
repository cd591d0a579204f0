/** @jest-environment ./test/model/environment.js */

import type { Arbitrary } from 'fast-check';

import { DAY_MS } from '@/domain/time';

import { NOW } from '../support/buildItem';
import { createServices } from '../support/storeHarness';
import {
  buildAlarmItems,
  buildHistory,
  buildItems,
  buildPendingItems,
} from '../support/storeItems';

import { DATA_COMMANDS } from './dataCommands';
import { DEVICE_COMMANDS, repairServices } from './deviceCommands';
import { fc } from './fastCheck';
import { checkExpectedItems, checkLoadedItems, checkNotifications } from './invariants';
import { ITEM_COMMANDS } from './itemCommands';
import { Simulation } from './simulation';

// A longer run: MODEL_RUNS=10000 MODEL_SEED=1 npx jest test/model --selectProjects iOS
const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 150);
const SEED = Number(process.env.MODEL_SEED ?? 20270108);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 1000;

const INITIAL_ITEMS = {
  empty: () => [],
  nearArchiveThreshold: () => buildHistory(99, DAY_MS / 2),
  aboveArchiveThreshold: () => buildHistory(130, DAY_MS),
  aboveCapWithFollowUps: () => buildPendingItems(30),
  aboveNotificationCap: () => buildPendingItems(70),
  nearValueLimit: () => buildAlarmItems(228),
};

const scenarioArbitrary = fc.record({
  initialItems: fc.oneof(
    { weight: 8, arbitrary: fc.constant('empty') },
    { weight: 6, arbitrary: fc.constant('nearArchiveThreshold') },
    { weight: 3, arbitrary: fc.constant('aboveArchiveThreshold') },
    { weight: 3, arbitrary: fc.constant('aboveCapWithFollowUps') },
    { weight: 4, arbitrary: fc.constant('aboveNotificationCap') },
    { weight: 1, arbitrary: fc.constant('nearValueLimit') },
  ),
  dueCount: fc.nat(6),
  latencies: fc.array(fc.constantFrom(0, 0, 1, 4, 25), { minLength: 1, maxLength: 7 }),
  steps: fc.array(
    fc.record({
      command: fc.oneof(...ITEM_COMMANDS, ...DATA_COMMANDS, ...DEVICE_COMMANDS),
      writesBeforeKill: fc.oneof(
        { weight: 7, arbitrary: fc.constant(null) },
        { weight: 1, arbitrary: fc.nat(6) },
      ),
      // A number starts the next command that many microtasks into this one.
      waitFor: fc.constantFrom('reconciled', 'reconciled', 'idle', 'idle', 0, 12, 60),
    }),
    { maxLength: 40, size: 'max' },
  ),
});

type Scenario = typeof scenarioArbitrary extends Arbitrary<infer Value> ? Value : never;

async function runScenario({ initialItems, dueCount, latencies, steps }: Scenario) {
  jest.clearAllTimers();
  jest.setSystemTime(NOW);
  const dueItems = buildItems(dueCount, (ordinal) => ({ id: `due-${ordinal}`, status: 'due' }));
  const items = [...INITIAL_ITEMS[initialItems](), ...dueItems];
  const services = createServices({ items, settings: { followUpsEnabled: true } });
  const simulation = new Simulation(services, latencies);
  await simulation.restartApp();

  for (const { command, writesBeforeKill, waitFor } of steps) {
    if (writesBeforeKill !== null) simulation.app.killAfterWrites(writesBeforeKill);
    await command.run(simulation);
    if (typeof waitFor === 'number') {
      for (let tick = 0; tick < waitFor; tick += 1) await Promise.resolve();
      continue;
    }
    await simulation.waitUntilIdle();
    checkExpectedItems(simulation);
    if (waitFor === 'reconciled') await checkNotifications(simulation);
  }

  // Once the services work again, the app recovers both without a restart and after one.
  await simulation.waitUntilIdle();
  repairServices(simulation);
  await checkNotifications(simulation);
  checkExpectedItems(simulation);
  expect(simulation.app.getState().storageStatus).not.toBe('writeFailed');
  await simulation.restartApp();
  await checkNotifications(simulation);
  expect(simulation.oracle.violations).toEqual([]);
  expect(services.loggedErrors).toEqual([]);
  await checkLoadedItems(simulation);
}

test(
  'keeps every task, reminder and event through random actions, failures and kills',
  async () => {
    jest.useFakeTimers();

    await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      numRuns: RUN_COUNT,
      seed: SEED,
    });
  },
  TIMEOUT_MS,
);
