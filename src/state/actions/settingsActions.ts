import type { Settings } from '@/domain/settings';
import { toTimestamp } from '@/domain/time';

import type { ActionContext } from '../actionContext';
import { selectReminderProblem } from '../selectors';

import type { PermissionActions } from './permissionActions';

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Leaves the intro at once, then asks for permissions. */
  completeIntro: (options: { demoMode: boolean }) => Promise<void>;
  hideExactAlarmPrompt: () => void;
  /** Pass the offered delay to accept, or the current one to decline. Both pause offers. */
  answerDelayOffer: (defaultDelayMin: number) => Promise<void>;
}

export function createSettingsActions(
  context: ActionContext,
  permissionActions: PermissionActions,
): SettingsActions {
  const { getState, setState, services } = context;

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    setState({ settings: { ...getState().settings, ...changes } });
    await context.commitChanges();
    // Vibration selects the Android channel, and each channel can be blocked on its own.
    if ('vibrate' in changes) await permissionActions.refreshNotificationAccess();
  }

  return {
    updateSettings,

    async completeIntro({ demoMode }) {
      await Promise.all([
        updateSettings({ onboardingDone: true, demoMode }),
        permissionActions.requestNotificationPermission(),
      ]);
      setState({ isExactAlarmPromptVisible: selectReminderProblem(getState()) === 'exactAlarms' });
    },

    hideExactAlarmPrompt: () => setState({ isExactAlarmPromptVisible: false }),

    answerDelayOffer: (defaultDelayMin) =>
      updateSettings({ defaultDelayMin, delayOfferDismissedAt: toTimestamp(services.getTime()) }),
  };
}
