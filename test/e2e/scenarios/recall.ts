import type { PostponedItem } from '@/domain/item';
import type { Locale } from '@/i18n/locale';

import { buildItem } from '../../support/buildItem';
import type { PreviewSetup } from '../support/preview';
import type { Scenario } from '../support/scenario';

import { buildTask, SAMPLE_TEXTS } from './sampleItems';

export const CALENDAR_ALLOWED = { fakes: { calendar: { permission: 'granted' } } };
export const CALENDAR_DENIED = { fakes: { calendar: { permission: 'denied' } } };

export function createTaskSetup(
  screen: string,
  task: Partial<PostponedItem>,
  setup: PreviewSetup = {},
) {
  return (locale: Locale) => ({
    ...setup,
    path: `/${screen}/task`,
    items: [buildTask(locale, task), ...(setup.items ?? [])],
  });
}

const createHintSetup = (screen: string) => (locale: Locale) =>
  createTaskSetup(screen, {
    status: 'due',
    iconKey: 'medicine',
    hint: SAMPLE_TEXTS[locale.language].hint,
  })(locale);

const createFormSetup = (locale: Locale) => {
  const items = [buildItem({ status: 'recalled', detail: locale.icons.meal.starterPhrases[2] })];
  const settings = { defaultAlarmOffsetMin: 15 };
  return createTaskSetup(
    'detail',
    { status: 'due' },
    { ...CALENDAR_ALLOWED, items, settings },
  )(locale);
};

const EARLIER_ANSWERS = (['recalled', 'recalled', 'forgotten'] as const).map((status) =>
  buildItem({ status }),
);

export const RECALL_SCENARIOS: Scenario[] = [
  {
    name: 'recall',
    setup: createTaskSetup('recall', { status: 'due' }),
    expectedMessage: 'recall.remember',
  },
  {
    name: 'recall-dark-glyph',
    setup: createTaskSetup('recall', { status: 'due', iconKey: 'doctor' }),
    expectedMessage: 'recall.remember',
  },
  {
    name: 'reveal',
    setup: createTaskSetup('recall', { status: 'due', iconKey: 'plants' }),
    interact: ({ getControl }) => getControl('recall.forgot').click(),
    expectedMessage: 'reveal.again',
  },
  {
    name: 'reveal-medicine-hint',
    setup: createHintSetup('recall'),
    interact: ({ getControl }) => getControl('recall.forgot').click(),
    expectedMessage: 'reveal.medicine',
  },
  {
    name: 'form-blank-hint',
    setup: createHintSetup('detail'),
    expectedMessage: 'form.detailBlank',
  },
  {
    name: 'form',
    setup: createFormSetup,
    async interact({ getControl, locale }) {
      await getControl('time.tomorrow', 'radio').click();
      await getControl('form.detail', 'textbox').fill(SAMPLE_TEXTS[locale.language].detail);
    },
    expectedMessage: 'calendar.local',
  },
  {
    name: 'form-long-detail',
    setup: createFormSetup,
    interact: ({ getControl, locale }) =>
      getControl('form.detail', 'textbox').fill(SAMPLE_TEXTS[locale.language].longDetail),
    expectedMessage: 'form.title',
  },
  {
    name: 'form-errors',
    setup: createFormSetup,
    async interact({ page, getControl }) {
      await getControl('form.detail', 'textbox').fill(' ');
      await getControl('form.detail', 'textbox').clear();
      await getControl('form.changeTime').click();
      await page.getByLabel('Picker time').fill('08:00');
      await getControl('common.done').click();
      await page.getByLabel('Picker time').waitFor({ state: 'detached' });
    },
    expectedMessage: 'form.targetPassed',
  },
  {
    name: 'form-time-picker',
    setup: createFormSetup,
    interact: ({ getControl }) => getControl('form.changeTime').click(),
    expectedMessage: 'form.pickTime',
  },
  {
    name: 'saved-synced',
    setup: createTaskSetup(
      'saved',
      { status: 'recalled', calendarSync: 'synced' },
      { items: EARLIER_ANSWERS },
    ),
    expectedMessage: 'saved.synced',
  },
  {
    name: 'saved-denied',
    setup: createTaskSetup(
      'saved',
      { status: 'recalled', calendarSync: 'denied' },
      CALENDAR_DENIED,
    ),
    expectedMessage: 'common.openSettings',
  },
  {
    name: 'saved-failed',
    setup: createTaskSetup('saved', { status: 'recalled', calendarSync: 'failed' }),
    expectedMessage: 'saved.failedHelp',
  },
  {
    name: 'saved-calendar-off-demo-next',
    setup: createTaskSetup(
      'saved',
      { status: 'recalled', isDemo: true },
      { items: [buildItem({ status: 'due' })], settings: { demoMode: true } },
    ),
    expectedMessage: 'saved.demoOff',
  },
  {
    name: 'saved-already-done',
    setup: createTaskSetup('saved', { status: 'recalled', targetAt: null, alarmOffsetMin: null }),
    expectedMessage: 'item.alreadyDone',
  },
];
