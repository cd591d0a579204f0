import { getButton, longPress, swipeLeft } from '../support/preview';
import type { Scenario } from '../support/scenario';

import { buildOpenItems, buildTask, SAMPLE_TEXTS } from './sampleItems';

const tapGroceries: Scenario['interact'] = ({ page, locale }) =>
  getButton(page, locale.icons.groceries.label).click();
const holdGroceries: Scenario['interact'] = ({ page, locale }) =>
  longPress(getButton(page, locale.icons.groceries.label));

export const CAPTURE_SCENARIOS: Scenario[] = [
  {
    name: 'intro',
    setup: { settings: { onboardingDone: false } },
    expectedMessage: 'intro.tryDemo',
  },
  {
    name: 'intro-exact-alarms',
    setup: { settings: { onboardingDone: false }, fakes: { notifier: { exactAlarms: 'denied' } } },
    interact: ({ getControl }) => getControl('intro.start').click(),
    expectedMessage: 'exactAlarm.body',
  },
  {
    name: 'capture',
    setup: { items: buildOpenItems().slice(1, 3) },
    expectedMessage: 'capture.delay',
  },
  { name: 'capture-banner', interact: tapGroceries, expectedMessage: 'capture.undo' },
  {
    name: 'capture-banner-quiet-hours',
    setup: { settings: { quietHoursEnabled: true, quietStartMin: 540, quietEndMin: 660 } },
    interact: tapGroceries,
    expectedMessage: 'capture.held',
  },
  {
    name: 'capture-banner-forgotten',
    setup: (locale) => ({
      path: '/recall/task',
      items: [buildTask(locale, { status: 'due', iconKey: 'groceries' })],
    }),
    async interact({ getControl }) {
      await getControl('recall.forgot').click();
      await getControl('common.done').click();
    },
    expectedMessage: 'capture.forgotten',
  },
  {
    name: 'capture-demo-due',
    setup: { items: buildOpenItems().slice(0, 1), settings: { demoMode: true } },
    expectedMessage: 'capture.demoDelay',
  },
  {
    name: 'capture-notifications-off',
    setup: { fakes: { notifier: { permission: 'denied' } } },
    expectedMessage: 'warning.notifications',
  },
  {
    name: 'capture-old-notification',
    setup: { path: '/recall/deleted' },
    expectedMessage: 'item.cancelled',
  },
  { name: 'delay-sheet', interact: holdGroceries, expectedMessage: 'delay.title' },
  {
    name: 'delay-sheet-demo-hint',
    setup: { settings: { demoMode: true } },
    async interact(tools) {
      await holdGroceries(tools);
      await tools.getControl('delay.addHint').click();
      await tools
        .getControl('delay.hint', 'textbox')
        .fill(SAMPLE_TEXTS[tools.locale.language].hint);
    },
    expectedMessage: 'delay.demoNote',
  },
  {
    name: 'delay-sheet-custom-error',
    async interact(tools) {
      await holdGroceries(tools);
      await tools.getControl('delay.custom').click();
      await tools.getControl('delay.minutes', 'textbox').fill('2000');
    },
    expectedMessage: 'delay.error',
  },
  {
    name: 'pending',
    setup: { path: '/pending', items: buildOpenItems() },
    expectedMessage: 'pending.ready',
  },
  { name: 'pending-empty', setup: { path: '/pending' }, expectedMessage: 'pending.empty' },
  {
    name: 'pending-swiped',
    setup: { path: '/pending', items: buildOpenItems().slice(1, 3) },
    interact: ({ page, getControl }) => swipeLeft(page, getControl('pending.opensAt')),
    expectedMessage: 'pending.waiting',
  },
  {
    name: 'pending-cancel',
    setup: { path: '/pending', items: buildOpenItems() },
    interact: ({ getControl }) => getControl('pending.cancelRow').click(),
    expectedMessage: 'pending.cancelTitle',
  },
];
