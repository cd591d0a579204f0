import type { IconKey } from '@/domain/icons';
import { MAX_OPEN_ITEM_COUNT } from '@/domain/item';
import { createItem, markCancelled } from '@/domain/itemTransitions';

import type { ActionContext } from '../actionContext';
import { selectOpenCount } from '../selectors';

const REPEAT_TAP_MS = 700;

interface CaptureOptions {
  /** Defaults to the setting. Demo mode overrides it. */
  delayMin?: number;
  hint?: string;
  /** False where the app is not on screen. */
  showsBanner?: boolean;
}

type CaptureResult = 'captured' | 'repeatIgnored' | 'limitReached';

export interface CaptureActions {
  /** Once loaded, updates the store synchronously. Resolves when stored and scheduled. */
  captureItem: (iconKey: IconKey, options?: CaptureOptions) => Promise<CaptureResult>;
  undoCapture: () => Promise<void>;
  cancelItem: (itemId: string) => Promise<void>;
  hideBanner: () => void;
}

export function createCaptureActions(
  context: ActionContext,
  loadState: () => Promise<void>,
): CaptureActions {
  const { getState, setState, services } = context;
  const lastCaptureTimes = new Map<IconKey, number>();

  async function cancelItem(itemId: string): Promise<void> {
    if (!context.updateItem(itemId, (item) => markCancelled(item, services.getTime()))) return;
    await context.commitAndDismissNotifications(itemId);
  }

  return {
    async captureItem(iconKey, { delayMin, hint = '', showsBanner = true } = {}) {
      const now = services.getTime();
      if (!getState().isLoaded) await loadState();

      const sinceLastCaptureMs = Math.abs(now - (lastCaptureTimes.get(iconKey) ?? -Infinity));
      if (sinceLastCaptureMs < REPEAT_TAP_MS) return 'repeatIgnored';
      if (selectOpenCount(getState()) >= MAX_OPEN_ITEM_COUNT) {
        if (showsBanner) context.showToast(context.getLocale().t('capture.limit'));
        return 'limitReached';
      }

      const { settings, items, banner } = getState();
      const item = createItem(
        {
          id: services.createId(),
          iconKey,
          delayMin: delayMin ?? settings.defaultDelayMin,
          isDemo: settings.demoMode,
          hint,
        },
        now,
      );
      lastCaptureTimes.set(iconKey, now);
      setState({
        items: [...items, item],
        banner: showsBanner ? { kind: 'captured', item } : banner,
      });
      if (settings.vibrate) {
        void context.tryOperation('system.playHapticPulse', services.system.playHapticPulse);
      }
      await context.commitChanges();
      return 'captured';
    },

    async undoCapture() {
      const { banner } = getState();
      if (banner?.kind !== 'captured') return;
      setState({ banner: null });
      await cancelItem(banner.item.id);
    },

    cancelItem,
    hideBanner: () => setState({ banner: null }),
  };
}
