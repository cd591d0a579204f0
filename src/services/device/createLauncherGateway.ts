import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';

import { getCaptureUrl, parseCaptureUrl } from '@/domain/captureLink';

import type { LauncherGateway } from '../types';

import { getShortcutIconName } from './shortcutIcons';

/**
 * expo-linking keeps the latest URL in native code until it is cleared. React Native's own initial
 * URL cannot be cleared, and misses a link that restores an Android task after process death.
 */
function consumeLinkingUrl(): string | null {
  const url = getLinkingURL();
  if (url) clearInitialURL();
  return url;
}

/**
 * A shortcut's id is its capture URL. iOS reports the id as a quick action. Android opens it as a
 * link, through the patch to expo-quick-actions.
 */
export function createLauncherGateway(): LauncherGateway {
  // The library never clears `initial`, so it is read once for the life of the JavaScript runtime.
  const shortcutUrls = QuickActions.initial ? [QuickActions.initial.id] : [];
  // Never removed, because an action can arrive while no screen is mounted.
  QuickActions.addListener(({ id }) => shortcutUrls.push(id));

  return {
    setShortcuts: (shortcuts) =>
      QuickActions.setItems(
        shortcuts.map(({ iconKey, title }) => ({
          id: getCaptureUrl(iconKey),
          title,
          icon: getShortcutIconName(iconKey),
        })),
      ),

    addCaptureListener(listener) {
      function deliverLinks(): void {
        for (const url of [...shortcutUrls.splice(0), consumeLinkingUrl()]) {
          const link = url ? parseCaptureUrl(url) : null;
          if (link !== null) listener(link);
        }
      }

      const subscriptions = [
        QuickActions.addListener(deliverLinks),
        addEventListener('url', deliverLinks),
      ];
      deliverLinks();
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
