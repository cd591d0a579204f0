import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarInfo } from '../types';

import { resolveNullOnErrorCode } from './resolveNullOnErrorCode';

const LOCAL_CALENDAR_TITLE = 'Itta';
const LOCAL_CALENDAR_COLOR = '#3F34C0';
const LOCAL_SOURCE_TYPE: string = Calendar.SourceType.LOCAL;

function isLocalSource(source: Calendar.Source): boolean {
  return source.isLocalAccount ?? source.type === LOCAL_SOURCE_TYPE;
}

/** Android raises no alarm for a hidden or unsynced calendar. iOS reports neither field. */
function isWritable(calendar: Calendar.Calendar): boolean {
  return (
    calendar.allowsModifications && calendar.isVisible !== false && calendar.isSynced !== false
  );
}

function toCalendarInfo({ id, title, source }: Calendar.Calendar): CalendarInfo {
  return {
    id,
    // Despite its type, `title` is null for an Android calendar without a display name.
    title: title || source.name,
    accountName: isLocalSource(source) ? null : source.name,
  };
}

async function getDefaultCalendarId(calendars: Calendar.Calendar[]): Promise<string | undefined> {
  // Android has no default calendar, only a primary calendar for each account.
  if (Platform.OS === 'android') return calendars.find((calendar) => calendar.isPrimary)?.id;
  const defaultCalendar = await resolveNullOnErrorCode(Calendar.getDefaultCalendarAsync(), [
    'ERR_DEFAULT_CALENDAR_NOT_FOUND',
  ]);
  return defaultCalendar?.id;
}

export async function listWritableCalendars(): Promise<CalendarInfo[]> {
  // Without an entity type, iOS also requires the Reminders permission.
  const allCalendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const calendars = allCalendars.filter(isWritable);
  const defaultId = await getDefaultCalendarId(calendars);
  return [
    ...calendars.filter(({ id }) => id === defaultId),
    ...calendars.filter(({ id }) => id !== defaultId),
  ].map(toCalendarInfo);
}

async function getLocalAccountFields(): Promise<Partial<Calendar.Calendar>> {
  if (Platform.OS === 'ios') {
    // Without `sourceId`, iOS uses the source of the default calendar, which may not exist.
    const sources = await Calendar.getSourcesAsync();
    return { entityType: Calendar.EntityTypes.EVENT, sourceId: sources.find(isLocalSource)?.id };
  }
  return {
    name: LOCAL_CALENDAR_TITLE,
    source: { name: LOCAL_CALENDAR_TITLE, type: LOCAL_SOURCE_TYPE, isLocalAccount: true },
    ownerAccount: LOCAL_CALENDAR_TITLE,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  };
}

/** Rejects unless `calendarId` is writable. Null selects the app's local calendar, created once. */
export async function resolveCalendarId(calendarId: string | null): Promise<string> {
  const calendars = await listWritableCalendars();
  if (calendarId !== null) {
    // Android accepts a write to a read-only calendar.
    if (calendars.some(({ id }) => id === calendarId)) return calendarId;
    throw new Error(`calendarId must identify a writable calendar, received ${calendarId}`);
  }

  const localCalendar = calendars.find(
    ({ title, accountName }) => title === LOCAL_CALENDAR_TITLE && accountName === null,
  );
  if (localCalendar) return localCalendar.id;
  return Calendar.createCalendarAsync({
    title: LOCAL_CALENDAR_TITLE,
    color: LOCAL_CALENDAR_COLOR,
    ...(await getLocalAccountFields()),
  });
}
