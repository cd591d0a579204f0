import { useEffect } from 'react';

import { getHomeScreenIconKeys } from '@/domain/settings';
import { useAppState, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

/** The most that iOS shows. */
const SHORTCUT_COUNT = 4;

/** Keeps the app icon's shortcuts equal to the first favourites, in the app's language. */
export function useAppShortcuts(): void {
  const { launcher, logError } = useServices();
  const { t, icons } = useLocale();
  const favoriteIconKeys = useAppState((state) => state.settings.favoriteIconKeys);

  useEffect(() => {
    const shortcuts = getHomeScreenIconKeys(favoriteIconKeys)
      .slice(0, SHORTCUT_COUNT)
      .map((iconKey) => ({ iconKey, title: t('widget.capture', { label: icons[iconKey].label }) }));
    launcher
      .setShortcuts(shortcuts)
      .catch((error: unknown) => logError('launcher.setShortcuts', error));
  }, [favoriteIconKeys, icons, launcher, logError, t]);
}
