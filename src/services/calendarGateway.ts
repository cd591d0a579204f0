import type { PermissionStatus } from './common';

export interface CalendarInfo {
  id: string;
  title: string;
  /** The account that the phone syncs this calendar to, or null for a local calendar. */
  accountName: string | null;
}

export interface CalendarEventFields {
  /** Written to the event's notes as a marker, because a phone may reuse event ids. */
  itemId: string;
  title: string;
  startAt: Date;
  durationMin: number;
  alarmOffsetMin: number;
}

/** The phone's calendar. No method touches an event that lacks the given item's marker. */
export interface CalendarGateway {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the prompt if the system still allows it. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves to the writable calendars, with the default calendar first. */
  listCalendars: () => Promise<CalendarInfo[]>;
  /** Resolves to the event id. A null `calendarId` creates a local calendar for the event. */
  createEvent: (event: CalendarEventFields & { calendarId: string | null }) => Promise<string>;
  /** Resolves to false when the item's event no longer exists. */
  updateEvent: (eventId: string, event: CalendarEventFields) => Promise<boolean>;
  /** Also resolves when the item's event no longer exists. */
  deleteEvent: (eventId: string, itemId: string) => Promise<void>;
  /** Resolves to the id of the item's event that starts in [from, to], or to null. */
  findEvent: (itemId: string, from: Date, to: Date) => Promise<string | null>;
}
