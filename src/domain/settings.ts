import { ICON_KEYS, type IconKey } from './icons';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const MAX_FAVORITE_COUNT = 8;

export interface Settings {
  defaultDelayMin: number;
  demoMode: boolean;
  calendarId: string | null;
  defaultAlarmOffsetMin: number;
  vibrate: boolean;
  language: Language;
  onboardingDone: boolean;
  theme: ThemePreference;
  followUpsEnabled: boolean;
  quietHoursEnabled: boolean;
  /** Minutes after local midnight. */
  quietStartMin: number;
  /** Minutes after local midnight. */
  quietEndMin: number;
  favoriteIconKeys: IconKey[];
  delayOfferDismissedAt: string | null;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    defaultDelayMin: 60,
    demoMode: false,
    calendarId: null,
    defaultAlarmOffsetMin: 0,
    vibrate: true,
    language,
    onboardingDone: false,
    theme: 'system',
    followUpsEnabled: true,
    quietHoursEnabled: false,
    quietStartMin: 22 * 60,
    quietEndMin: 8 * 60,
    favoriteIconKeys: ICON_KEYS.slice(0, MAX_FAVORITE_COUNT),
    delayOfferDismissedAt: null,
  };
}

/** Returns `MAX_FAVORITE_COUNT` keys: `favoriteIconKeys`, padded in grid order. */
export function getHomeScreenIconKeys(favoriteIconKeys: readonly IconKey[]): IconKey[] {
  return [...new Set([...favoriteIconKeys, ...ICON_KEYS])].slice(0, MAX_FAVORITE_COUNT);
}
