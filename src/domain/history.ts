import { startOfDay } from 'date-fns/startOfDay';

import { compareNewestFirst, type ResolvedItem } from './item';

export const HISTORY_FILTERS = ['all', 'recalled', 'forgotten'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export const HISTORY_PAGE_SIZE = 30;

export interface HistorySection {
  /** The start of the local day. */
  date: number;
  data: ResolvedItem[];
}

export function filterHistory(
  items: readonly ResolvedItem[],
  filter: HistoryFilter,
): ResolvedItem[] {
  return items.filter((item) => filter === 'all' || item.status === filter);
}

/** Groups the newest `limit` items by the local date of `resolvedAt`, newest first. */
export function getHistorySections(
  items: readonly ResolvedItem[],
  limit: number,
): HistorySection[] {
  const sections: HistorySection[] = [];
  for (const item of [...items].sort(compareNewestFirst).slice(0, limit)) {
    const date = startOfDay(item.resolvedAt).getTime();
    const lastSection = sections.at(-1);
    if (lastSection?.date === date) lastSection.data.push(item);
    else sections.push({ date, data: [item] });
  }
  return sections;
}
