import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { getWaitMs, isScored, type PostponedItem, type ResolvedItem } from './item';
import { MINUTE_MS, toTimestamp } from './time';

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;

/** Each bucket runs from its bound up to the next. The bounds follow the delay presets. */
const WAIT_BOUNDS_MIN = [0, 30, 60, 120, 240] as const;

export interface RecallCounts {
  recalled: number;
  forgotten: number;
  /** A whole percentage, or null with no resolved item. */
  rate: number | null;
}

export interface DailyStat extends RecallCounts {
  /** The start of the local day. */
  date: number;
}

export interface PeriodScore extends RecallCounts {
  /** Oldest first. */
  days: DailyStat[];
  /** Percentage points against the preceding period, or null if either has no rate. */
  change: number | null;
}

export interface WaitBucket extends RecallCounts {
  fromMin: (typeof WAIT_BOUNDS_MIN)[number];
}

export interface Statistics {
  today: RecallCounts;
  week: PeriodScore;
  month: PeriodScore;
  /** The last 30 days by time from capture to answer, without empty buckets. */
  waitBuckets: WaitBucket[];
}

interface DayGroup {
  date: number;
  items: ResolvedItem[];
}

export function countRecalls(items: readonly PostponedItem[]): RecallCounts {
  const scoredItems = items.filter(isScored);
  const recalled = scoredItems.filter((item) => item.status === 'recalled').length;
  return {
    recalled,
    forgotten: scoredItems.length - recalled,
    rate: scoredItems.length === 0 ? null : Math.round((recalled * 100) / scoredItems.length),
  };
}

/** Returns the earliest time that any statistic reads: the start of the preceding 30 days. */
export function getStatisticsStartTime(now: number): number {
  return getDayStart(now, 2 * MONTH_DAY_COUNT - 1);
}

export function getStatistics(items: readonly PostponedItem[], now: number): Statistics {
  const days = groupByDay(items, now);
  return {
    today: countRecalls(listItems(days.slice(-1))),
    week: getPeriodScore(days, WEEK_DAY_COUNT),
    month: getPeriodScore(days, MONTH_DAY_COUNT),
    waitBuckets: groupByWait(listItems(days.slice(-MONTH_DAY_COUNT))),
  };
}

function getDayStart(now: number, daysAgo: number): number {
  return startOfDay(subDays(now, daysAgo)).getTime();
}

function groupByDay(items: readonly PostponedItem[], now: number): DayGroup[] {
  const groups = new Map<number, DayGroup>();
  for (let daysAgo = 2 * MONTH_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = getDayStart(now, daysAgo);
    groups.set(date, { date, items: [] });
  }
  const startTimestamp = toTimestamp(getStatisticsStartTime(now));
  for (const item of items) {
    if (!isScored(item) || item.resolvedAt < startTimestamp) continue;
    groups.get(startOfDay(item.resolvedAt).getTime())?.items.push(item);
  }
  return [...groups.values()];
}

function listItems(days: DayGroup[]): ResolvedItem[] {
  return days.flatMap((day) => day.items);
}

function getPeriodScore(allDays: DayGroup[], dayCount: number): PeriodScore {
  const days = allDays.slice(-dayCount);
  const current = countRecalls(listItems(days));
  const previous = countRecalls(listItems(allDays.slice(-2 * dayCount, -dayCount)));
  return {
    ...current,
    days: days.map(({ date, items }) => ({ date, ...countRecalls(items) })),
    change: current.rate === null || previous.rate === null ? null : current.rate - previous.rate,
  };
}

function groupByWait(items: ResolvedItem[]): WaitBucket[] {
  const groups = new Map(WAIT_BOUNDS_MIN.map((fromMin) => [fromMin, new Array<ResolvedItem>()]));
  for (const item of items) {
    const waitMin = getWaitMs(item) / MINUTE_MS;
    groups.get(WAIT_BOUNDS_MIN.findLast((fromMin) => fromMin <= waitMin) ?? 0)?.push(item);
  }
  return [...groups]
    .filter(([, group]) => group.length > 0)
    .map(([fromMin, group]) => ({ fromMin, ...countRecalls(group) }));
}
