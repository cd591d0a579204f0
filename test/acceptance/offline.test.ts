import { advanceTime, createFreshDevice, launchApp, pressControl } from '../support/renderApp';
import { openTab, saveDetail, tapNotification } from '../support/screenActions';
import { expectControl } from '../support/screenQueries';
import { listEvents } from '../support/storeQueries';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);
const accessedGlobals: string[] = [];

beforeEach(() => {
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, {
      configurable: true,
      get() {
        accessedGlobals.push(name);
        throw new Error(`globalThis.${name} was accessed in airplane mode`);
      },
    });
  }
});

afterEach(() => {
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, originalDescriptors[name] ?? { value: undefined });
  }
});

test('check 10, offline: the full demo cycle works without any network API', async () => {
  const app = await launchApp(createFreshDevice());

  await pressControl('Try it in 5 seconds');
  await pressControl('Call');
  await advanceTime(5000);
  await tapNotification(app);
  await pressControl('I remember');
  await saveDetail('Call dentist');
  await pressControl('Done');
  await openTab('Dashboard');
  await openTab('Settings');
  await openTab('History');

  expectControl('Call dentist, Call · Today 10:00 AM, Synced, Demo');
  expect(listEvents(app)).toMatchObject([{ title: 'Call – Call dentist' }]);
  expect(accessedGlobals).toEqual([]);
  expect(app.loggedErrors).toEqual([]);
});
