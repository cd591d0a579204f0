import { addDays } from 'date-fns/addDays';

import { getMinuteOfDay, MINUTE_MS, setMinuteOfDay } from './time';

/** A local time range, [startMin, endMin), that may cross midnight. Equal bounds are empty. */
export interface DailyWindow {
  startMin: number;
  endMin: number;
}

/** Returns the window's next end if `time` is inside the window, and otherwise `time`. */
export function deferPastWindow(time: number, { startMin, endMin }: DailyWindow): number {
  const minute = getMinuteOfDay(time);
  const isInside =
    startMin <= endMin
      ? minute >= startMin && minute < endMin
      : minute >= startMin || minute < endMin;
  if (!isInside) return time;

  const endTime = setMinuteOfDay(minute < endMin ? time : addDays(time, 1).getTime(), endMin);
  // In the hour that daylight saving repeats, `endTime` is the first occurrence and may have passed.
  return endTime > time ? endTime : time - (time % MINUTE_MS) + (endMin - minute) * MINUTE_MS;
}
