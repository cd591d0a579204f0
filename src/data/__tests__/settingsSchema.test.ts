import { createDefaultSettings, type Settings } from '@/domain/settings';

import { parseSettings } from '../settingsSchema';

const DEFAULTS = createDefaultSettings('en');

const CUSTOM_SETTINGS: Settings = {
  defaultDelayMin: 15,
  demoMode: true,
  calendarId: 'family',
  defaultAlarmOffsetMin: 30,
  vibrate: false,
  language: 'ko',
  onboardingDone: true,
  theme: 'dark',
  followUpsEnabled: false,
  quietHoursEnabled: true,
  quietStartMin: 0,
  quietEndMin: 1439,
  favoriteIconKeys: ['gift'],
  delayOfferDismissedAt: '2027-01-08T09:00:00.000Z',
};

test.each<[keyof Settings, unknown]>([
  ['defaultDelayMin', 1441],
  ['demoMode', 1],
  ['calendarId', 7],
  ['defaultAlarmOffsetMin', 10],
  ['vibrate', 'no'],
  ['language', 'fr'],
  ['onboardingDone', 'yes'],
  ['theme', 'sepia'],
  ['followUpsEnabled', 0],
  ['quietHoursEnabled', 1],
  ['quietStartMin', -1],
  ['quietEndMin', 1440],
  ['favoriteIconKeys', ['rocket']],
  ['delayOfferDismissedAt', 'Friday'],
])('resets only %s when it is %j', (field, value) => {
  expect(parseSettings({ ...CUSTOM_SETTINGS, [field]: value }, DEFAULTS)).toEqual({
    settings: { ...CUSTOM_SETTINGS, [field]: DEFAULTS[field] },
    isDamaged: true,
  });
});

test('fills in absent fields without reporting damage', () => {
  expect(parseSettings({ vibrate: false }, DEFAULTS)).toEqual({
    settings: { ...DEFAULTS, vibrate: false },
    isDamaged: false,
  });
});

test('uses the defaults when the record is not an object', () => {
  expect(parseSettings('text', DEFAULTS)).toEqual({ settings: DEFAULTS, isDamaged: true });
});
