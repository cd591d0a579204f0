import { countRecalls } from '@/domain/statistics';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildItem } from '../../../test/support/buildItem';
import {
  createServices,
  installFakeTimers,
  launchApp,
  launchWithData,
  restartApp,
} from '../../../test/support/storeHarness';
import { buildHistory } from '../../../test/support/storeItems';
import { readStoredItems } from '../../../test/support/storeQueries';
import { selectDueCount } from '../selectors';

installFakeTimers();

/** Without permission, the fake notifier has no timer and sends no event. */
function launchWithoutNotifications(dueAt = '2027-01-08T10:00:00.000Z') {
  const services = createServices({ items: [buildItem({ dueAt })] });
  services.notifier.state.setState({ permission: 'denied' });
  return launchApp(services);
}

test('an item becomes due when its countdown ends', async () => {
  const app = await launchWithoutNotifications('2027-01-08T09:00:05.000Z');

  await jest.advanceTimersByTimeAsync(5000);

  expect(readStoredItems(app)).toMatchObject([{ status: 'due' }]);
});

test('the 30-second timer notices a clock jump', async () => {
  const app = await launchWithoutNotifications();

  app.services.clock.advanceTime(HOUR_MS);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(selectDueCount(app.getState())).toBe(1);
});

test('a received notification marks its item due without a timer', async () => {
  const app = await launchWithData({ items: [buildItem()] });

  app.services.clock.advanceTime(HOUR_MS);

  expect(selectDueCount(app.getState())).toBe(1);
});

test('a phone that was off from 09:50 to 10:10 has one due item and the same rate at 10:15', async () => {
  const app = await launchWithData({ items: [buildItem(), ...buildHistory(1)] });
  await jest.advanceTimersByTimeAsync(50 * MINUTE_MS);
  app.kill();
  app.services.notifier.state.setState({ scheduled: [] });
  await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);

  const state = (await restartApp(app)).getState();

  expect(selectDueCount(state)).toBe(1);
  expect(countRecalls(state.items).rate).toBe(100);
});

test('one timer runs in the foreground', async () => {
  const app = await launchWithoutNotifications();

  await app.actions.captureItem('bank');

  expect(jest.getTimerCount()).toBe(1);
});

test('no timer runs in the background, even after a capture there', async () => {
  const app = await launchWithoutNotifications();

  app.services.system.setForeground(false);
  await app.actions.captureItem('bank', { showsBanner: false });

  expect(jest.getTimerCount()).toBe(0);
});

test('stopping the lifecycle clears its timer', async () => {
  const app = await launchWithoutNotifications();

  app.kill();

  expect(jest.getTimerCount()).toBe(0);
});

test('a first launch is empty and uses the language of the system', async () => {
  const services = createFakeServices();
  services.system.state.setState({ language: 'ko' });

  const app = await launchApp(services);

  expect(app.getState()).toMatchObject({
    items: [],
    settings: { language: 'ko', onboardingDone: false },
  });
});

test('an answer to the delay offer survives a restart', async () => {
  const app = await launchWithData();

  await app.actions.answerDelayOffer(120);

  expect((await restartApp(app)).getState().settings).toMatchObject({
    defaultDelayMin: 120,
    delayOfferDismissedAt: '2027-01-08T09:00:00.000Z',
  });
});
