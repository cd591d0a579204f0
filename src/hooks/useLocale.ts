import type { Locale } from '@/i18n/locale';
import { selectLocale } from '@/state/selectors';

import { useAppState } from './appContext';

export function useLocale(): Locale {
  return useAppState(selectLocale);
}
