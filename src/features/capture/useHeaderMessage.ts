import { getPromptTime } from '@/domain/notificationPlan';
import { SECOND_MS } from '@/domain/time';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { formatCountdown } from '@/i18n/timeFormat';
import type { Banner } from '@/state/appState';

interface HeaderMessage {
  caption: string;
  value: string;
  isHighlighted?: boolean;
  announcement?: string;
}

/** Returns the header's text: the confirmation while there is one, and otherwise the delay. */
export function useHeaderMessage(banner: Banner | null): HeaderMessage {
  const { t, icons, formatDuration, formatTime } = useLocale();
  const settings = useAppState((state) => state.settings);

  if (banner === null) {
    const caption = t('capture.prompt');
    return settings.demoMode
      ? { caption, value: t('capture.demoDelay'), isHighlighted: true }
      : { caption, value: t('capture.delay', { minutes: settings.defaultDelayMin }) };
  }

  const { item } = banner;
  if (banner.kind === 'forgotten') {
    const caption = t('capture.forgotten');
    const value = icons[item.iconKey].label;
    return { caption, value, announcement: `${caption} ${value}` };
  }

  const promptTime = getPromptTime(item, settings);
  if (promptTime > Date.parse(item.dueAt)) {
    const time = formatTime(promptTime);
    return {
      caption: t('capture.held'),
      value: time,
      announcement: t('capture.heldSpoken', { time }),
    };
  }

  const delayMs = item.delaySeconds * SECOND_MS;
  return {
    caption: t('capture.captured'),
    value: formatCountdown(delayMs),
    announcement: t('capture.capturedSpoken', { duration: formatDuration(delayMs) }),
  };
}
