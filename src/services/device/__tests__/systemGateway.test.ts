import { impactAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Linking } from 'react-native';

import { systemGateway } from '../systemGateway';

import { isAndroid } from './nativeModules';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('reads the version from the app configuration', () => {
  expect(systemGateway.appVersion).toBe('1.2.3');
});

test.each([
  [['ko', 'en'], 'ko'],
  [['en', 'ko'], 'en'],
  [['ja', 'ko'], 'ko'],
  [['ja', null], 'en'],
])('maps the preferred languages %j to %s', (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(systemGateway.getLanguage()).toBe(expected);
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('maps the 24-hour setting %s to %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(systemGateway.uses24HourClock()).toBe(expected);
});

describe('getAccessibleTimeout', () => {
  test.each([
    ['keeps the default', 2000, false, 2000],
    ['follows the system timeout', 30_000, false, 30_000],
    ['allows 10 s for a screen reader', 2000, true, 10_000],
    ['keeps a longer system timeout for a screen reader', 30_000, true, 30_000],
    ['keeps the default when the system reports 0', 0, false, 2000],
  ])('%s', async (_name, recommendedMs, isScreenReaderEnabled, expectedMs) => {
    AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValue(recommendedMs);
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);

    expect(await systemGateway.getAccessibleTimeout(2000)).toBe(expectedMs);
  });
});

describe('applyTheme', () => {
  test.each([
    ['system', 'auto'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('maps the %s preference to the %s color scheme', async (preference, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue(undefined);

    await systemGateway.applyTheme(preference, '#F5F5FA');

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });

  test('sets the window background', async () => {
    await systemGateway.applyTheme('dark', '#0F1020');

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#0F1020');
  });
});

test('plays a heavy impact', async () => {
  await systemGateway.playHapticPulse();

  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

test("opens the app's system settings", async () => {
  await systemGateway.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

if (isAndroid) {
  test('opens the battery optimization list', async () => {
    await systemGateway.openBatterySettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    );
  });
} else {
  test('offers no battery settings', () => {
    expect(systemGateway.openBatterySettings).toBeNull();
  });
}
