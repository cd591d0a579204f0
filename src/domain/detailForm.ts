import { getAlarmTime } from './item';
import type { RecallDetails } from './itemTransitions';
import { countCodePoints, normalizeText } from './text';
import { getMinuteOfDay, HOUR_MS, MINUTE_MS, toTimestamp } from './time';

export const MAX_DETAIL_LENGTH = 200;
export const ALARM_OFFSETS_MIN = [0, 5, 15, 30, 60] as const;

const MIN_LEAD_TIME_MS = MINUTE_MS;

export interface Schedule {
  targetTime: number;
  alarmOffsetMin: number;
  addToCalendar: boolean;
}

export interface DetailValues {
  detail: string;
  /** Null for a task that is already done, which needs no detail either. */
  schedule: Schedule | null;
}

export type DetailError = 'detailBlank' | 'detailTooLong' | 'targetPassed';

/** Returns the next full local hour that is at least one minute ahead. */
export function getDefaultTargetTime(now: number): number {
  // Elapsed time, not `setHours`, which is ambiguous in the hour that daylight saving repeats.
  const earliestTime = Math.ceil((now + MIN_LEAD_TIME_MS) / MINUTE_MS) * MINUTE_MS;
  const pastHourMs = (getMinuteOfDay(earliestTime) % 60) * MINUTE_MS;
  return earliestTime + ((HOUR_MS - pastHourMs) % HOUR_MS);
}

/** `savedSchedule` is the stored schedule when editing; an unchanged time may be in the past. */
export function validateDetails(
  { detail, schedule }: DetailValues,
  now: number,
  savedSchedule: Schedule | null = null,
): DetailError[] {
  const errors: DetailError[] = [];
  const detailLength = countCodePoints(detail);
  if (detailLength > MAX_DETAIL_LENGTH) errors.push('detailTooLong');
  if (schedule === null) return errors;

  if (detailLength === 0) errors.push('detailBlank');
  const isTargetChanged = schedule.targetTime !== savedSchedule?.targetTime;
  if (isTargetChanged && schedule.targetTime < now + MIN_LEAD_TIME_MS) errors.push('targetPassed');
  return errors;
}

/** Returns the offsets whose alarm is still ahead, and the saved one if the time is unchanged. */
export function getValidAlarmOffsets(
  targetTime: number,
  now: number,
  savedSchedule: Schedule | null = null,
): number[] {
  return ALARM_OFFSETS_MIN.filter(
    (offsetMin) =>
      getAlarmTime(targetTime, offsetMin) > now ||
      (targetTime === savedSchedule?.targetTime && offsetMin === savedSchedule.alarmOffsetMin),
  );
}

export function selectAlarmOffset(chosenOffsetMin: number, validOffsets: number[]): number {
  if (validOffsets.includes(chosenOffsetMin)) return chosenOffsetMin;
  return validOffsets.at(-1) ?? chosenOffsetMin;
}

export function toRecallDetails(
  { detail, schedule }: DetailValues,
  now: number,
  savedSchedule: Schedule | null = null,
): RecallDetails {
  if (schedule === null) {
    return {
      detail: normalizeText(detail),
      targetAt: null,
      alarmOffsetMin: null,
      calendarSync: 'none',
    };
  }
  const validOffsets = getValidAlarmOffsets(schedule.targetTime, now, savedSchedule);
  return {
    detail: normalizeText(detail),
    targetAt: toTimestamp(schedule.targetTime),
    alarmOffsetMin: selectAlarmOffset(schedule.alarmOffsetMin, validOffsets),
    // `failed` until the event is written, so a kill in between leaves Retry and a local alarm.
    calendarSync: schedule.addToCalendar ? 'failed' : 'none',
  };
}

export function toDetailValues(details: RecallDetails): DetailValues {
  const detail = details.detail ?? '';
  if (details.targetAt === null) return { detail, schedule: null };
  return {
    detail,
    schedule: {
      targetTime: Date.parse(details.targetAt),
      alarmOffsetMin: details.alarmOffsetMin ?? 0,
      addToCalendar: details.calendarSync !== 'none',
    },
  };
}
