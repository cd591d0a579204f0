import { useMemo } from 'react';

import type { ResolvedItem } from '@/domain/item';
import { getStatistics, type Statistics } from '@/domain/statistics';

import { useAppState } from './appContext';

export function useStatistics(items: ResolvedItem[] | null): Statistics | null {
  const today = useAppState((state) => state.today);
  return useMemo(() => (items === null ? null : getStatistics(items, today)), [items, today]);
}
