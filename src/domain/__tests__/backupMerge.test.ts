import { buildItem } from '../../../test/support/buildItem';
import { mergeItems, mergeSettings, selectImportedItems } from '../backupMerge';
import { createDefaultSettings } from '../settings';

const DEFAULTS = createDefaultSettings('en');

test('drops the notification and calendar links of the other phone', () => {
  const item = buildItem({
    status: 'recalled',
    notificationId: 'old',
    calendarEventId: '7',
    calendarSync: 'synced',
  });

  expect(selectImportedItems([item], [])).toMatchObject([
    { notificationId: null, calendarEventId: null, calendarSync: 'none' },
  ]);
});

test.each([
  ['due', 'recalled', 'recalled'],
  ['due', 'pending', 'due'],
  ['recalled', 'pending', 'recalled'],
  ['forgotten', 'recalled', 'forgotten'],
  ['cancelled', 'pending', 'cancelled'],
] as const)('merges a local %s item and its imported %s copy as %s', (local, imported, status) => {
  const items = mergeItems(
    [buildItem({ id: 'a', status: local })],
    [buildItem({ id: 'a', status: imported })],
  );

  expect(items).toMatchObject([{ status }]);
});

test('takes a setting from the backup when the local one is the default', () => {
  expect(
    mergeSettings(DEFAULTS, { ...DEFAULTS, defaultDelayMin: 30 }, DEFAULTS).defaultDelayMin,
  ).toBe(30);
});

test('keeps a setting that was changed locally', () => {
  const local = { ...DEFAULTS, defaultDelayMin: 15 };

  expect(mergeSettings(local, { ...DEFAULTS, defaultDelayMin: 30 }, DEFAULTS).defaultDelayMin).toBe(
    15,
  );
});

test('never imports the calendar, demo mode or the intro flag', () => {
  const backup = { ...DEFAULTS, calendarId: '7', demoMode: true, onboardingDone: true };

  expect(mergeSettings(DEFAULTS, backup, DEFAULTS)).toEqual(DEFAULTS);
});
