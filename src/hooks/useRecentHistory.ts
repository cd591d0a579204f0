import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { ResolvedItem } from '@/domain/item';
import { selectIsRecentHistoryLoaded } from '@/state/selectors';

import { useActions, useAppState } from './appContext';
import { useLoadedHistory } from './useLoadedHistory';

/** Returns at least the last 60 days of resolved items, or null while they load. */
export function useRecentHistory(): ResolvedItem[] | null {
  const { loadRecentHistory } = useActions();
  const isLoaded = useAppState(selectIsRecentHistoryLoaded);
  const isFocused = useIsFocused();
  const items = useLoadedHistory();

  useEffect(() => {
    if (isFocused && !isLoaded) void loadRecentHistory();
  }, [isFocused, isLoaded, loadRecentHistory]);

  return isLoaded ? items : null;
}
