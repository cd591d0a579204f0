import type { IconKey } from '@/domain/icons';
import type { PostponedItem } from '@/domain/item';
import type { Language } from '@/domain/settings';

import { en } from './en';
import { enIcons, type IconText } from './enIcons';
import { ko } from './ko';
import { koIcons } from './koIcons';
import { createTimeFormat, type TimeFormat } from './timeFormat';
import { createTranslate, type Translate } from './translate';

const DICTIONARIES = { en, ko };
const ICON_TEXTS = { en: enIcons, ko: koIcons };

export interface Locale extends TimeFormat {
  language: Language;
  is24Hour: boolean;
  t: Translate;
  icons: Record<IconKey, IconText>;
  /** "[label] – detail", as in the calendar. */
  formatTitle: (item: PostponedItem) => string;
}

const localeCache = new Map<string, Locale>();

/** Returns the same object for the same arguments, so it is safe as a hook's dependency. */
export function getLocale(language: Language, is24Hour: boolean): Locale {
  const key = `${language}.${is24Hour}`;
  const locale = localeCache.get(key) ?? createLocale(language, is24Hour);
  localeCache.set(key, locale);
  return locale;
}

function createLocale(language: Language, is24Hour: boolean): Locale {
  const t = createTranslate(DICTIONARIES[language]);
  const icons = ICON_TEXTS[language];
  return {
    language,
    is24Hour,
    t,
    icons,
    formatTitle: ({ iconKey, detail }) =>
      detail === null ? icons[iconKey].label : `${icons[iconKey].label} – ${detail}`,
    ...createTimeFormat(t, language, is24Hour),
  };
}

export function formatRate(rate: number | null): string {
  return rate === null ? '—' : `${rate}%`;
}
