export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every stored timestamp has this one UTC form, so timestamps sort as strings. */
export function toTimestamp(time: number): string {
  return new Date(time).toISOString();
}

export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the time at `minuteOfDay` on the local date of `time`. */
export function setMinuteOfDay(time: number, minuteOfDay: number): number {
  return new Date(time).setHours(0, minuteOfDay, 0, 0);
}
