import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import {
  filterHistory,
  getHistorySections,
  HISTORY_PAGE_SIZE,
  type HistoryFilter,
  type HistorySection,
} from '@/domain/history';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLoadedHistory } from '@/hooks/useLoadedHistory';

interface HistoryPages {
  filter: HistoryFilter;
  sections: HistorySection[];
  isLoading: boolean;
  setFilter: (filter: HistoryFilter) => void;
  loadNextPage: () => void;
}

export function useHistoryPages(): HistoryPages {
  const { loadHistory } = useActions();
  const isFocused = useIsFocused();
  const history = useLoadedHistory();
  const hasUnloadedMonths = useAppState((state) => state.archive.loadedFromMonth > 0);
  const [{ filter, limit }, setQuery] = useState({
    filter: 'all' as HistoryFilter,
    limit: HISTORY_PAGE_SIZE,
  });
  const items = useMemo(() => filterHistory(history, filter), [history, filter]);
  const sections = useMemo(() => getHistorySections(items, limit), [items, limit]);
  const isLoading = hasUnloadedMonths && items.length < limit;

  useEffect(() => {
    if (isFocused && isLoading) void loadHistory(filter, limit);
  }, [filter, isFocused, isLoading, limit, loadHistory]);

  return {
    filter,
    sections,
    isLoading,
    setFilter: (newFilter) => setQuery({ filter: newFilter, limit: HISTORY_PAGE_SIZE }),
    loadNextPage() {
      if (items.length >= limit) setQuery({ filter, limit: limit + HISTORY_PAGE_SIZE });
    },
  };
}
