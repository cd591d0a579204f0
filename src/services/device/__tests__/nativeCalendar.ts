// Simulates the Kotlin and Swift modules behind expo-calendar/legacy.
import { createCodedError, isAndroid } from './nativeModules';

export const LOCAL_SOURCE = isAndroid
  ? { name: 'Phone', type: 'LOCAL', isLocalAccount: true }
  : { id: 'local-source', name: 'Default', type: 'local' };
const ACCOUNT_SOURCE = isAndroid
  ? { name: 'user@example.com', type: 'com.google', isLocalAccount: false }
  : { id: 'account-source', name: 'user@example.com', type: 'caldav' };
const SOURCES = [ACCOUNT_SOURCE, LOCAL_SOURCE];

const ANDROID_CALENDAR_FIELDS = ['name', 'title', 'source', 'color', 'ownerAccount', 'accessLevel'];
const FIELDS_RESET_BY_SAVE = isAndroid
  ? { alarms: [] }
  : { alarms: [], title: '', notes: '', location: '', allDay: false, availability: 'notSupported' };

export const device = {};

export function buildCalendar(id, overrides = {}) {
  return {
    id,
    title: 'Personal',
    source: ACCOUNT_SOURCE,
    allowsModifications: true,
    ...(isAndroid && { isVisible: true, isSynced: true }),
    ...overrides,
  };
}

export function resetDevice() {
  Object.assign(device, {
    permission: 'granted',
    promptResult: 'granted',
    calendars: [buildCalendar('1')],
    defaultCalendarId: '1',
    events: new Map(),
    nextId: 100,
  });
}

function getPermissionResponse() {
  const status = device.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function assertPermission(isGranted = device.permission === 'granted') {
  if (isGranted) return;
  throw createCodedError(isAndroid ? 'E_MISSING_PERMISSIONS' : 'ERR_MISSING_PERMISSIONS');
}

function getEvent(eventId) {
  if (device.events.has(eventId)) return { ...device.events.get(eventId) };
  throw createCodedError(isAndroid ? 'E_EVENT_NOT_FOUND' : 'ERR_EVENT_NOT_FOUND');
}

function validateNewCalendar(details) {
  if (isAndroid) {
    if (ANDROID_CALENDAR_FIELDS.some((field) => details[field] === undefined)) {
      throw createCodedError('E_CALENDAR_NOT_SAVED');
    }
    return { isVisible: false, isSynced: false, ...details };
  }
  const source = SOURCES.find(({ id }) => id === details.sourceId);
  if (details.entityType !== 'event' || !source) throw createCodedError('ERR_CALENDAR_NOT_SAVED');
  return { title: details.title, source };
}

const ExpoCalendar = {
  getCalendarPermissionsAsync: async () => getPermissionResponse(),
  async requestCalendarPermissionsAsync() {
    if (device.permission === 'undetermined') device.permission = device.promptResult;
    return getPermissionResponse();
  },
  async getCalendarsAsync(entityType) {
    assertPermission();
    if (!isAndroid) {
      // Any other entity type requires the Reminders permission, which the app never holds.
      assertPermission(entityType === 'event');
      return device.calendars;
    }
    return device.calendars.map((calendar) => ({
      ...calendar,
      isPrimary: calendar.id === device.defaultCalendarId,
    }));
  },
  async saveCalendarAsync(details) {
    assertPermission();
    const id = String(device.nextId++);
    device.calendars.push({ ...validateNewCalendar(details), id, allowsModifications: true });
    return id;
  },
  async getEventByIdAsync(eventId) {
    assertPermission();
    return getEvent(eventId);
  },
  async getEventsAsync(from, to, calendarIds) {
    assertPermission();
    return [...device.events.values()]
      .filter(({ calendarId }) => calendarIds.includes(calendarId))
      .filter(({ startDate, endDate }) =>
        isAndroid ? startDate >= from && endDate <= to : endDate > from && startDate < to,
      );
  },
  async saveEventAsync(details) {
    assertPermission();
    // Android reports success for an update that matches no row.
    if (isAndroid && details.id && !device.events.has(details.id)) return details.id;
    const event = details.id ? getEvent(details.id) : { id: String(device.nextId++) };
    device.events.set(event.id, { ...event, ...FIELDS_RESET_BY_SAVE, ...details });
    return event.id;
  },
  async deleteEventAsync({ id }) {
    assertPermission();
    if (!device.events.delete(id) && isAndroid) throw createCodedError('E_EVENT_NOT_DELETED');
  },
};

const iosFunctions = {
  getSourcesAsync: async () => SOURCES,
  async getDefaultCalendarAsync() {
    assertPermission();
    const calendar = device.calendars.find(({ id }) => id === device.defaultCalendarId);
    if (!calendar) throw createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
    return calendar;
  },
};

export const nativeModules = {
  ExpoCalendar: isAndroid ? ExpoCalendar : { ...ExpoCalendar, ...iosFunctions },
};
