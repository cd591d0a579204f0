import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useResolvedItem } from '@/hooks/useResolvedItem';

import { UnavailableTask } from '../history/UnavailableTask';

import { EditForm } from './EditForm';

export function EditScreen(): ReactNode {
  const { item, isLoading } = useResolvedItem(useLocalSearchParams<{ id: string }>().id);
  if (item?.status !== 'recalled') return <UnavailableTask isLoading={isLoading} />;
  return <EditForm item={item} />;
}
