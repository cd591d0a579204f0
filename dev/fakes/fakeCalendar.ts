import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CalendarEventFields,
  CalendarGateway,
  CalendarInfo,
  PermissionStatus,
} from '@/services/types';

export const SAMPLE_CALENDARS: CalendarInfo[] = [
  { id: 'personal', title: 'Personal', accountName: null },
  { id: 'family', title: 'Family', accountName: 'family@example.com' },
];

const LOCAL_CALENDAR: CalendarInfo = { id: 'itta', title: 'Itta', accountName: null };

interface FakeEvent extends Omit<CalendarEventFields, 'startAt'> {
  id: string;
  calendarId: string;
  /** An ISO timestamp. */
  startAt: string;
}

interface FakeCalendarState {
  permission: PermissionStatus;
  promptAnswer: 'granted' | 'denied';
  isFailing: boolean;
  calendars: CalendarInfo[];
  events: FakeEvent[];
  createdCount: number;
}

export interface FakeCalendar extends CalendarGateway {
  state: StoreApi<FakeCalendarState>;
}

export function createFakeCalendar(): FakeCalendar {
  const state = createStore<FakeCalendarState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    isFailing: false,
    calendars: SAMPLE_CALENDARS,
    events: [],
    createdCount: 0,
  }));
  const { getState, setState } = state;

  function readState(method: string): FakeCalendarState {
    const { permission, isFailing } = getState();
    if (permission !== 'granted' || isFailing) {
      throw new Error(
        `FakeCalendar.${method} failed: permission is ${permission}, isFailing is ${isFailing}`,
      );
    }
    return getState();
  }

  return {
    state,
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === 'undetermined')
        setState({ permission: getState().promptAnswer });
      return getState().permission === 'granted';
    },
    listCalendars: async () => readState('listCalendars').calendars,
    async createEvent({ calendarId, startAt, ...fields }) {
      const { calendars, events, createdCount } = readState('createEvent');
      if (calendarId === null) setState({ calendars: [...calendars, LOCAL_CALENDAR] });
      else if (!calendars.some(({ id }) => id === calendarId)) {
        throw new Error(`calendarId "${calendarId}" does not exist`);
      }
      const event = {
        ...fields,
        id: `event-${createdCount + 1}`,
        calendarId: calendarId ?? LOCAL_CALENDAR.id,
        startAt: startAt.toISOString(),
      };
      setState({ events: [...events, event], createdCount: createdCount + 1 });
      return event.id;
    },
    async updateEvent(eventId, fields) {
      const { events } = readState('updateEvent');
      const event = events.find(({ id, itemId }) => id === eventId && itemId === fields.itemId);
      if (event === undefined) return false;
      const updatedEvent = { ...event, ...fields, startAt: fields.startAt.toISOString() };
      setState({ events: events.map((other) => (other === event ? updatedEvent : other)) });
      return true;
    },
    async deleteEvent(eventId, itemId) {
      const { events } = readState('deleteEvent');
      setState({
        events: events.filter((event) => event.id !== eventId || event.itemId !== itemId),
      });
    },
    async findEvent(itemId, from, to) {
      const event = readState('findEvent').events.find(
        (other) =>
          other.itemId === itemId &&
          other.startAt >= from.toISOString() &&
          other.startAt <= to.toISOString(),
      );
      return event?.id ?? null;
    },
  };
}
