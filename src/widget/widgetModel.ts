import type { IconKey } from '@/domain/icons';
import { getHomeScreenIconKeys, type ThemePreference } from '@/domain/settings';
import type { AppState } from '@/state/appState';
import { selectLocale, selectOpenCount, selectReminderProblem } from '@/state/selectors';

export interface WidgetTap {
  result: 'captured' | 'limitReached';
  time: number;
}

interface WidgetStatus {
  text: string;
  tone: 'brand' | 'success' | 'warning' | 'error';
}

export interface WidgetTileModel {
  iconKey: IconKey;
  label: string;
  accessibilityLabel: string;
}

/** Other apps can read the widget's image, so this never says what a task is or which icon it has. */
export interface WidgetModel {
  status: WidgetStatus;
  /** Null when the count may differ from what is stored, or a warning needs the space. */
  countText: string | null;
  accessibilityLabel: string;
  tiles: WidgetTileModel[];
  theme: ThemePreference;
  fontScale: number;
}

function getStatus(state: AppState, lastTap: WidgetTap | null): WidgetStatus {
  const { t, formatTime } = selectLocale(state);
  if (lastTap === null) {
    return {
      text: t(state.settings.demoMode ? 'capture.demoDelay' : 'widget.prompt'),
      tone: 'brand',
    };
  }
  if (lastTap.result === 'limitReached') return { text: t('widget.limit'), tone: 'error' };
  if (state.storageStatus !== 'ok') return { text: t('widget.failed'), tone: 'error' };

  // Without exact alarms a reminder is late, but it arrives.
  const reminderProblem = selectReminderProblem(state);
  if (reminderProblem !== null && reminderProblem !== 'exactAlarms') {
    return { text: t('widget.noReminder'), tone: 'warning' };
  }
  return { text: t('widget.capturedAt', { time: formatTime(lastTap.time) }), tone: 'success' };
}

export function getWidgetModel(state: AppState, lastTap: WidgetTap | null): WidgetModel {
  const { t, icons } = selectLocale(state);
  const status = getStatus(state, lastTap);
  const hasProblem =
    status.tone === 'warning' || status.tone === 'error' || state.storageStatus !== 'ok';
  const countText = hasProblem
    ? null
    : t('capture.pendingCount', { count: selectOpenCount(state) });

  return {
    status,
    countText,
    accessibilityLabel: [t('app.name'), status.text, countText]
      .filter((text) => text !== null)
      .join('. '),
    tiles: getHomeScreenIconKeys(state.settings.favoriteIconKeys).map((iconKey) => {
      const { label } = icons[iconKey];
      return { iconKey, label, accessibilityLabel: t('widget.capture', { label }) };
    }),
    theme: state.settings.theme,
    fontScale: state.fontScale,
  };
}
