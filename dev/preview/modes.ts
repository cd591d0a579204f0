import { SAMPLE_CALENDARS } from '../fakes/fakeCalendar';

const WORKING_NOTIFIER = {
  permission: 'granted',
  isChannelBlocked: false,
  exactAlarms: 'granted',
  isThrowing: false,
} as const;

export const NOTIFIER_MODES = {
  Allowed: WORKING_NOTIFIER,
  Denied: { ...WORKING_NOTIFIER, permission: 'denied' },
  Throws: { ...WORKING_NOTIFIER, isThrowing: true },
  'No exact alarms': { ...WORKING_NOTIFIER, exactAlarms: 'denied' },
  'Channel blocked': { ...WORKING_NOTIFIER, isChannelBlocked: true },
} as const;

const WORKING_CALENDAR = {
  permission: 'granted',
  isFailing: false,
  calendars: SAMPLE_CALENDARS,
} as const;

export const CALENDAR_MODES = {
  'Not asked': { ...WORKING_CALENDAR, permission: 'undetermined' },
  Allowed: WORKING_CALENDAR,
  Denied: { ...WORKING_CALENDAR, permission: 'denied' },
  Failing: { ...WORKING_CALENDAR, isFailing: true },
  'Family is missing': { ...WORKING_CALENDAR, calendars: SAMPLE_CALENDARS.slice(0, 1) },
  'No calendar': { ...WORKING_CALENDAR, calendars: SAMPLE_CALENDARS.slice(0, 0) },
} as const;

export const STORAGE_MODES = {
  Working: { mode: 'working' },
  'Writes fail': { mode: 'writeFails' },
  'Reads fail (reload)': { mode: 'readFails' },
  'Slow history (reload)': { mode: 'slowHistory' },
} as const;

export const TEXT_SIZE_MODES = {
  '100%': { fontScale: 1 },
  '130%': { fontScale: 1.3 },
  '200%': { fontScale: 2 },
  '300%': { fontScale: 3 },
};
