import { NOW } from '../support/buildItem';

/** Defined by environment.js. */
declare const setProcessTimeZone: (timeZone: string) => void;

/** What `getTimezoneOffset` returns at `NOW`. */
const OFFSETS_MIN = {
  UTC: 0,
  'Asia/Seoul': -540,
  'Asia/Kolkata': -330,
  'America/New_York': 300,
  'America/St_Johns': 210,
  // Its daylight saving time starts at midnight, so 2027-09-05 has no 00:00.
  'America/Santiago': 180,
};

export function setTimeZone(timeZone: keyof typeof OFFSETS_MIN) {
  setProcessTimeZone(timeZone);
  expect(new Date(NOW).getTimezoneOffset()).toBe(OFFSETS_MIN[timeZone]);
}
