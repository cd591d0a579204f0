import { useMemo } from 'react';

import { createLocale, type Locale } from '@/i18n/locale';

import { useAppState } from './appContext';

export function useLocale(): Locale {
  const language = useAppState((state) => state.settings.language);
  const is24Hour = useAppState((state) => state.is24Hour);
  return useMemo(() => createLocale(language, is24Hour), [language, is24Hour]);
}
