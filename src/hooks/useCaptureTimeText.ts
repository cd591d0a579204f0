import { isSameDay } from 'date-fns/isSameDay';

import { useAppState } from './appContext';
import { useLocale } from './useLocale';

/** Returns "Set at 8:39 AM", with the date too if `createdAt` is not on the day of `dayTime`. */
export function useCaptureTimeText(
  wording: 'pending' | 'reveal',
  createdAt: string,
  dayTime?: string,
): string {
  const { t, formatTime, formatMonthDay } = useLocale();
  const today = useAppState((state) => state.today);
  const time = formatTime(createdAt);
  return isSameDay(createdAt, dayTime ?? today)
    ? t(`${wording}.setAt`, { time })
    : t(`${wording}.setOn`, { day: formatMonthDay(Date.parse(createdAt)), time });
}
