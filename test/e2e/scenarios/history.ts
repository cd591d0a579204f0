import type { Locale } from '@/i18n/locale';

import { buildItem } from '../../support/buildItem';
import type { Scenario } from '../support/scenario';

import { CALENDAR_DENIED, createTaskSetup } from './recall';
import { buildMixedHistory, buildScoredHistory, SAMPLE_TEXTS } from './sampleItems';

const SLOW_HISTORY = { fakes: { storage: { mode: 'slowHistory' } } };
const SYNCED_TASK = {
  status: 'recalled',
  calendarSync: 'synced',
  calendarEventId: 'event-1',
} as const;

const buildTenItems = (status: 'recalled' | 'forgotten') =>
  Array.from({ length: 10 }, () => buildItem({ status }));

const createLongDetailSetup = (locale: Locale) =>
  createTaskSetup('task', {
    status: 'recalled',
    calendarSync: 'failed',
    detail: SAMPLE_TEXTS[locale.language].longDetail,
  })(locale);

export const HISTORY_SCENARIOS: Scenario[] = [
  {
    name: 'dashboard',
    setup: (locale) => ({
      path: '/dashboard',
      items: [...buildScoredHistory(locale), buildItem({ status: 'forgotten' }), buildItem()],
      settings: { delayOfferDismissedAt: '2027-01-07T09:00:00.000Z' },
    }),
    expectedMessage: 'dashboard.byWait',
  },
  { name: 'dashboard-empty', setup: { path: '/dashboard' }, expectedMessage: 'dashboard.empty' },
  {
    name: 'dashboard-loading',
    setup: { path: '/dashboard', ...SLOW_HISTORY },
    expectedMessage: 'common.loading',
  },
  {
    name: 'dashboard-no-recent-answers',
    setup: {
      path: '/dashboard',
      items: [buildItem({ status: 'recalled', resolvedAt: '2026-12-24T09:00:00.000Z' })],
    },
    expectedMessage: 'dashboard.periodEmpty',
  },
  {
    name: 'dashboard-offer-longer',
    setup: { path: '/dashboard', items: buildTenItems('recalled') },
    expectedMessage: 'offer.longer',
  },
  {
    name: 'dashboard-offer-shorter',
    setup: { path: '/dashboard', items: buildTenItems('forgotten') },
    expectedMessage: 'offer.shorter',
  },
  {
    name: 'share-week',
    setup: (locale) => ({ path: '/share', items: buildScoredHistory(locale) }),
    expectedMessage: 'share.activeDays',
  },
  {
    name: 'history',
    setup: (locale) => ({ path: '/history', items: buildMixedHistory(locale), ...CALENDAR_DENIED }),
    expectedMessage: 'sync.denied',
  },
  {
    name: 'history-long-detail',
    setup: (locale) => ({ ...createLongDetailSetup(locale), path: '/history' }),
    expectedMessage: 'sync.failed',
  },
  {
    name: 'history-loading',
    setup: { path: '/history', ...SLOW_HISTORY },
    expectedMessage: 'common.loading',
  },
  ...(['all', 'recalled', 'forgotten'] as const).map((filter): Scenario => ({
    name: `history-empty-${filter}`,
    setup: { path: '/history' },
    interact: ({ getControl }) => getControl(`history.${filter}`, 'radio').click(),
    expectedMessage: `history.empty.${filter}`,
  })),
  { name: 'task', setup: createTaskSetup('task', SYNCED_TASK), expectedMessage: 'task.edit' },
  {
    name: 'task-forgotten-hint',
    setup: (locale) =>
      createTaskSetup('task', { status: 'forgotten', hint: SAMPLE_TEXTS[locale.language].hint })(
        locale,
      ),
    expectedMessage: 'task.hint',
  },
  { name: 'task-long-detail', setup: createLongDetailSetup, expectedMessage: 'saved.failedHelp' },
  { name: 'task-missing', setup: { path: '/task/deleted' }, expectedMessage: 'task.missing' },
  {
    name: 'task-delete',
    setup: createTaskSetup('task', SYNCED_TASK),
    interact: ({ getControl }) => getControl('task.delete').click(),
    expectedMessage: 'task.deleteWithEvent',
  },
  {
    name: 'edit',
    setup: createTaskSetup('edit', SYNCED_TASK),
    expectedMessage: 'form.addToCalendar',
  },
  {
    name: 'edit-discard',
    setup: createTaskSetup('edit', SYNCED_TASK),
    async interact({ getControl }) {
      await getControl('alarm.atTime', 'radio').click();
      await getControl('common.back').click();
    },
    expectedMessage: 'form.discardTitle',
  },
];
