import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isResolved, type ResolvedItem } from '@/domain/item';
import { getLoadedHistory } from '@/state/selectors';

import { useAppState } from './appContext';

/** The result keeps its identity across captures, which change no resolved item. */
export function useLoadedHistory(): ResolvedItem[] {
  const resolvedItems = useAppState(useShallow((state) => state.items.filter(isResolved)));
  const archive = useAppState((state) => state.archive);
  return useMemo(() => getLoadedHistory(resolvedItems, archive), [resolvedItems, archive]);
}
