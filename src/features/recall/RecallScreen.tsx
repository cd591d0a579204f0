import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppState } from '@/hooks/appContext';
import { selectItem } from '@/state/selectors';

import { goToCapture } from '../shell/navigation';

import { ForgottenReveal } from './ForgottenReveal';
import { NightScreen } from './NightScreen';
import { RecallPrompt } from './RecallPrompt';
import { useRecallGuard } from './useRecallGuard';

export function RecallScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useAppState((state) => selectItem(state, id));
  useRecallGuard(id);

  if (item?.status === 'due') return <RecallPrompt item={item} />;
  if (item?.status === 'forgotten') return <ForgottenReveal item={item} />;
  return <NightScreen onClose={goToCapture} />;
}
