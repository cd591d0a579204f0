import type { Scenario } from '../support/scenario';

export const FAILURE_SCENARIOS: Scenario[] = [
  {
    name: 'storage-unreadable',
    setup: { fakes: { storage: { mode: 'readFails' } } },
    expectedMessage: 'storage.unreadable',
  },
  {
    name: 'storage-unreadable-again',
    setup: { fakes: { storage: { mode: 'readFails', loggedKeys: ['items'] } } },
    interact: ({ getControl }) => getControl('storage.unreadableAgain').click(),
    expectedMessage: 'storage.unreadableAgainBody',
  },
  {
    name: 'storage-fresh-start',
    setup: { fakes: { storage: { mode: 'readFails', loggedKeys: ['items'] } } },
    async interact({ getControl }) {
      await getControl('storage.unreadableAgain').click();
      await getControl('storage.freshStart').click();
    },
    expectedMessage: 'storage.freshStartBody',
  },
  {
    name: 'storage-write-failed',
    setup: { fakes: { storage: { mode: 'writeFails' } } },
    interact: ({ getControl }) => getControl('storage.writeFailed').click(),
    expectedMessage: 'storage.writeFailedBody',
  },
  {
    name: 'storage-newer-version',
    setup: { settings: { formatVersion: 2 } },
    interact: ({ getControl }) => getControl('storage.newerVersion').click(),
    expectedMessage: 'storage.newerVersionBody',
  },
  { name: 'not-found', setup: { path: '/no-such-screen' }, expectedMessage: 'notFound.message' },
  {
    name: 'render-error',
    async interact({ page, getControl }) {
      await getControl('capture.pendingCount').waitFor();
      await page.evaluate(() => {
        // React reports a caught error to the console, which this scenario expects.
        console.error = console.warn;
        Object.defineProperty(window.previewServices.system, 'appVersion', {
          get() {
            throw new Error('appVersion is unavailable');
          },
        });
      });
      await page.getByRole('tab').last().click();
      await getControl('about.title').click();
    },
    expectedMessage: 'error.message',
  },
];
