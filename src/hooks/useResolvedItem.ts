import { useEffect, useState } from 'react';

import { isResolved, type ResolvedItem } from '@/domain/item';
import { selectItem } from '@/state/selectors';

import { useActions, useAppState } from './appContext';

/** An open item counts as missing, so that no link can reveal its label before the answer. */
export function useResolvedItem(itemId: string): { item: ResolvedItem | null; isLoading: boolean } {
  const { loadItem } = useActions();
  const item = useAppState((state) => selectItem(state, itemId));
  const [searchedId, setSearchedId] = useState<string | null>(null);

  useEffect(() => {
    void loadItem(itemId).then(() => setSearchedId(itemId));
  }, [itemId, loadItem]);

  return {
    item: item !== undefined && isResolved(item) ? item : null,
    isLoading: item === undefined && searchedId !== itemId,
  };
}
