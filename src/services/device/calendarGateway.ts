import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
// The root import's functions of the same names throw, and its object API is a stub in Expo Go.
import * as Calendar from 'expo-calendar/legacy';

import type { CalendarEventFields, CalendarGateway } from '../types';

import { resolveNullOnErrorCode } from './resolveNullOnErrorCode';
import { toPermissionStatus } from './toPermissionStatus';
import { listWritableCalendars, resolveCalendarId } from './writableCalendars';

/** The Android code, then the iOS code. */
const EVENT_NOT_FOUND_CODES = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];

function getMarker(itemId: string): string {
  return `[itta:${itemId}]`;
}

/** Both platforms report absent notes as null, which the library's `Event` type omits. */
function hasMarker(event: { notes: string | null }, itemId: string): boolean {
  return event.notes?.includes(getMarker(itemId)) ?? false;
}

/** Resolves to null when `eventId` was deleted or now identifies another event. */
async function getItemEvent(eventId: string, itemId: string): Promise<Calendar.Event | null> {
  const event = await resolveNullOnErrorCode(
    Calendar.getEventAsync(eventId),
    EVENT_NOT_FOUND_CODES,
  );
  return event && hasMarker(event, itemId) ? event : null;
}

/** Omits `timeZone`: it defaults to the phone's, and iOS rejects a name that it does not know. */
function toEventDetails(fields: CalendarEventFields): Partial<Calendar.Event> {
  return {
    title: fields.title,
    startDate: fields.startAt,
    endDate: addMinutes(fields.startAt, fields.durationMin),
    allDay: false,
    alarms: [{ relativeOffset: -fields.alarmOffsetMin, method: Calendar.AlarmMethod.ALERT }],
  };
}

export const calendarGateway: CalendarGateway = {
  async getPermission() {
    return toPermissionStatus(await Calendar.getCalendarPermissionsAsync());
  },

  async requestPermission() {
    return toPermissionStatus(await Calendar.requestCalendarPermissionsAsync()) === 'granted';
  },

  listCalendars: listWritableCalendars,

  async createEvent(fields) {
    return Calendar.createEventAsync(await resolveCalendarId(fields.calendarId), {
      ...toEventDetails(fields),
      notes: getMarker(fields.itemId),
    });
  },

  async updateEvent(eventId, fields) {
    const event = await getItemEvent(eventId, fields.itemId);
    if (!event) return false;
    await Calendar.updateEventAsync(eventId, {
      ...toEventDetails(fields),
      // iOS resets each of these fields when an update omits it.
      notes: event.notes,
      location: event.location ?? '',
      availability: event.availability,
    });
    return true;
  },

  async deleteEvent(eventId, itemId) {
    if (await getItemEvent(eventId, itemId)) await Calendar.deleteEventAsync(eventId);
  },

  async findEvent(itemId, from, to) {
    const calendarIds = (await listWritableCalendars()).map(({ id }) => id);
    if (calendarIds.length === 0) return null;
    // Android returns only the events that also end within the range; iOS returns any overlap.
    const events = await Calendar.getEventsAsync(calendarIds, from, addDays(to, 1));
    const itemEvent = events.find((event) => {
      const startAt = new Date(event.startDate);
      return hasMarker(event, itemId) && startAt >= from && startAt <= to;
    });
    return itemEvent?.id ?? null;
  },
};
