import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import type { Language } from '@/domain/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { Translate } from './translate';

const DATE_FORMATS = {
  en: {
    locale: enUS,
    time: 'h:mm a',
    monthDay: 'MMM d',
    date: 'EEE, MMM d',
    dateWithYear: 'MMM d, yyyy',
  },
  ko: {
    locale: ko,
    time: 'aaaa h:mm',
    monthDay: 'M월 d일',
    date: 'M월 d일 (EEE)',
    dateWithYear: 'yyyy년 M월 d일',
  },
};

/** Each has two messages: `<prefix>At` takes a time, and `<prefix>On` a date too. */
type TimeMessagePrefix = 'pending.set' | 'pending.opens' | 'pending.notDue' | 'reveal.set';

export interface TimeFormat {
  /** The two largest units, rounded down: "5 s", "1 h 2 min", "3 d 4 h". */
  formatDuration: (durationMs: number) => string;
  /** "60 min", but "2 hours". */
  formatDelay: (delayMin: number) => string;
  formatAlarmOffset: (offsetMin: number) => string;
  formatTime: (time: number | string) => string;
  formatWeekday: (time: number) => string;
  formatMonthDay: (time: number) => string;
  formatDate: (time: number | string, now: number) => string;
  /** "Today", "Tomorrow", "Yesterday" or the date. */
  formatDay: (time: number | string, now: number) => string;
  formatDayAndTime: (time: number | string, now: number) => string;
  /** "Set at 8:39 AM", with the date too unless `timestamp` is on the day of `referenceTime`. */
  formatTimeMessage: (
    prefix: TimeMessagePrefix,
    timestamp: string,
    referenceTime: number | string,
  ) => string;
}

export function createTimeFormat(t: Translate, language: Language, is24Hour: boolean): TimeFormat {
  const { locale, ...patterns } = DATE_FORMATS[language];

  function formatDuration(durationMs: number): string {
    if (durationMs < MINUTE_MS) {
      return t('time.seconds', { count: Math.max(0, Math.floor(durationMs / SECOND_MS)) });
    }
    const days = Math.floor(durationMs / DAY_MS);
    const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    const parts: string[] = [];
    if (days > 0) parts.push(t('time.days', { count: days }));
    if (hours > 0) parts.push(t('time.hours', { count: hours }));
    if (minutes > 0 && days === 0) parts.push(t('time.minutes', { count: minutes }));
    return parts.join(' ');
  }

  function formatTime(time: number | string): string {
    return format(time, is24Hour ? 'HH:mm' : patterns.time, { locale });
  }

  function formatMonthDay(time: number): string {
    return format(time, patterns.monthDay, { locale });
  }

  function formatDate(time: number | string, now: number): string {
    return format(time, isSameYear(time, now) ? patterns.date : patterns.dateWithYear, { locale });
  }

  function formatDay(time: number | string, now: number): string {
    const dayOffset = differenceInCalendarDays(time, now);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === 1) return t('time.tomorrow');
    if (dayOffset === -1) return t('time.yesterday');
    return formatDate(time, now);
  }

  return {
    formatDuration,
    formatDelay: (delayMin) =>
      delayMin > 60 && delayMin % 60 === 0
        ? t('time.hoursInFull', { count: delayMin / 60 })
        : t('time.minutes', { count: delayMin }),
    formatAlarmOffset: (minutes) =>
      minutes === 0 ? t('alarm.atTime') : t('alarm.before', { minutes }),
    formatTime,
    formatWeekday: (time) => format(time, 'EEE', { locale }),
    formatMonthDay,
    formatDate,
    formatDay,
    formatDayAndTime: (time, now) => `${formatDay(time, now)} ${formatTime(time)}`,
    formatTimeMessage(prefix, timestamp, referenceTime) {
      const time = formatTime(timestamp);
      return isSameDay(timestamp, referenceTime)
        ? t(`${prefix}At`, { time })
        : t(`${prefix}On`, { day: formatMonthDay(Date.parse(timestamp)), time });
    },
  };
}

/** Rounds up: "60:00" just after a one-hour capture, and "1:30:00" above one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const totalMinutes = Math.floor(totalSeconds / 60);
  const seconds = padDigits(totalSeconds % 60);
  if (totalSeconds <= 3600) return `${padDigits(totalMinutes)}:${seconds}`;
  return `${Math.floor(totalMinutes / 60)}:${padDigits(totalMinutes % 60)}:${seconds}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
