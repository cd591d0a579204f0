import { serializeBackup } from '@/data/backupFormat';
import { createDefaultSettings } from '@/domain/settings';
import type { MessageKey } from '@/i18n/en';

import { NOW } from '../../support/buildItem';
import { chooseFile, type PreviewSetup } from '../support/preview';
import type { Scenario } from '../support/scenario';

import { CALENDAR_ALLOWED, CALENDAR_DENIED } from './recall';
import { buildOpenItems, buildScoredHistory } from './sampleItems';

const NOTHING_ALLOWED = {
  notifier: { permission: 'denied', exactAlarms: 'denied', isChannelBlocked: true },
  calendar: { permission: 'denied' },
};

function createSheetScenario(
  name: string,
  rowKey: MessageKey,
  expectedMessage: MessageKey,
  setup: PreviewSetup = {},
): Scenario {
  return {
    name: `settings-${name}`,
    setup: { ...setup, path: '/settings' },
    interact: ({ getControl }) => getControl(rowKey).click(),
    expectedMessage,
  };
}

const chooseBackup: Scenario['interact'] = ({ page, getControl, locale }) => {
  const items = [...buildScoredHistory(locale), ...buildOpenItems()];
  return chooseFile(
    page,
    getControl('backup.import'),
    serializeBackup(items, createDefaultSettings(locale.language), NOW),
  );
};

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    setup: { path: '/settings', ...CALENDAR_ALLOWED },
    expectedMessage: 'permission.granted',
  },
  {
    name: 'settings-denied-quiet-hours',
    setup: { path: '/settings', settings: { quietHoursEnabled: true }, fakes: NOTHING_ALLOWED },
    expectedMessage: 'permission.channel',
  },
  createSheetScenario('default-delay', 'settings.defaultDelay', 'settings.defaultDelayNote'),
  createSheetScenario('default-alarm', 'settings.defaultAlarm', 'alarm.before'),
  createSheetScenario('language', 'settings.language', 'common.cancel'),
  createSheetScenario('theme', 'settings.theme', 'theme.dark'),
  createSheetScenario('calendars', 'settings.saveTo', 'calendar.local', CALENDAR_ALLOWED),
  createSheetScenario('calendars-not-asked', 'settings.saveTo', 'calendar.notAsked'),
  createSheetScenario('calendars-denied', 'settings.saveTo', 'calendar.denied', CALENDAR_DENIED),
  createSheetScenario('calendars-none', 'settings.saveTo', 'calendar.none', {
    fakes: { calendar: { permission: 'granted', calendars: [] } },
  }),
  createSheetScenario('calendars-failed', 'settings.saveTo', 'calendar.unavailable', {
    fakes: { calendar: { permission: 'granted', isFailing: true } },
  }),
  createSheetScenario('clear-history', 'settings.clear', 'settings.clearBody'),
  { name: 'reminders-ready', setup: { path: '/reminders' }, expectedMessage: 'check.ready' },
  {
    name: 'reminders-denied',
    setup: { path: '/reminders', fakes: NOTHING_ALLOWED },
    expectedMessage: 'check.notReady',
  },
  { name: 'favorites', setup: { path: '/favorites' }, expectedMessage: 'favorites.count' },
  { name: 'backup', setup: { path: '/backup' }, expectedMessage: 'backup.export' },
  {
    name: 'backup-progress',
    setup: { path: '/backup', fakes: { storage: { mode: 'slowHistory' } } },
    interact: ({ getControl }) => getControl('backup.export').click(),
    expectedMessage: 'backup.exporting',
  },
  {
    name: 'backup-preview',
    setup: { path: '/backup' },
    interact: chooseBackup,
    expectedMessage: 'backup.previewTitle',
  },
  {
    name: 'backup-imported',
    setup: { path: '/backup' },
    async interact(tools) {
      await chooseBackup(tools);
      await tools.getControl('common.cancel').waitFor();
      await tools.getControl('backup.confirm').click();
    },
    expectedMessage: 'backup.imported',
  },
  {
    name: 'backup-refused',
    setup: { path: '/backup' },
    interact: ({ page, getControl }) =>
      chooseFile(page, getControl('backup.import'), '{"format":"itta-backup","it'),
    expectedMessage: 'backup.error.truncated',
  },
  { name: 'about', setup: { path: '/about' }, expectedMessage: 'claims.doctor' },
  { name: 'licenses', setup: { path: '/licenses' }, expectedMessage: 'about.licenses' },
];
