import type { CalendarInfo } from '@/services/types';
import { selectCalendar } from '@/state/calendarSync';

import { useAppState } from './appContext';

/** Returns the calendar that new events go to, if it is known. */
export function useTargetCalendar(): CalendarInfo | undefined {
  return useAppState(({ calendarAccess, settings }) =>
    selectCalendar(calendarAccess?.calendars ?? [], settings.calendarId),
  );
}
