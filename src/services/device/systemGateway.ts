import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  AccessibilityInfo,
  Appearance,
  AppState,
  Dimensions,
  Linking,
  PixelRatio,
  Platform,
} from 'react-native';

import { type Language, LANGUAGES } from '@/domain/settings';

import type { SystemGateway } from '../types';

const SCREEN_READER_TIMEOUT_MS = 10_000;

/** Unlike `REQUEST_IGNORE_BATTERY_OPTIMIZATIONS`, this action requires no permission. */
const BATTERY_SETTINGS_ACTION = 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS';

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** iOS reports `inactive` while the app is still visible, such as behind a permission prompt. */
function isForegroundState(appState: typeof AppState.currentState): boolean {
  return appState !== 'background';
}

/** Returns a function that calls `listener` only when its argument has changed. */
function createChangeFilter<Value>(
  initialValue: Value,
  listener: (value: Value) => void,
): (value: Value) => void {
  let previousValue = initialValue;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}

export const systemGateway: SystemGateway = {
  appVersion: Constants.expoConfig?.version ?? '',

  getLanguage() {
    const languageCodes = getLocales().map((locale) => locale.languageCode);
    return languageCodes.find(isSupportedLanguage) ?? 'en';
  },

  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,

  getFontScale: () => PixelRatio.getFontScale(),

  addFontScaleListener(listener) {
    const reportFontScale = createChangeFilter(PixelRatio.getFontScale(), listener);
    const subscription = Dimensions.addEventListener('change', () => {
      reportFontScale(PixelRatio.getFontScale());
    });
    return () => {
      subscription.remove();
    };
  },

  isForeground: () => isForegroundState(AppState.currentState),

  addForegroundListener(listener) {
    const reportForeground = createChangeFilter(isForegroundState(AppState.currentState), listener);
    const subscription = AppState.addEventListener('change', (appState) => {
      reportForeground(isForegroundState(appState));
    });
    return () => {
      subscription.remove();
    };
  },

  async getAccessibleTimeout(defaultMs) {
    const [recommendedMs, isScreenReaderEnabled] = await Promise.all([
      // iOS has no such setting and resolves to `defaultMs`.
      AccessibilityInfo.getRecommendedTimeoutMillis(defaultMs),
      AccessibilityInfo.isScreenReaderEnabled(),
    ]);
    return Math.max(defaultMs, recommendedMs, isScreenReaderEnabled ? SCREEN_READER_TIMEOUT_MS : 0);
  },

  async applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    await setBackgroundColorAsync(backgroundColor);
  },

  // Android's lighter styles are barely perceptible.
  playHapticPulse: () => impactAsync(ImpactFeedbackStyle.Heavy),

  openAppSettings: () => Linking.openSettings(),

  openBatterySettings:
    Platform.OS === 'android' ? () => Linking.sendIntent(BATTERY_SETTINGS_ACTION) : null,
};
