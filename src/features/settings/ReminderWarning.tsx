import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { selectReminderProblem } from '@/state/selectors';

export function ReminderWarning(): ReactNode {
  const { t } = useLocale();
  const problem = useAppState(selectReminderProblem);
  if (problem === null) return null;
  return (
    <Notice
      text={t(`warning.${problem}`)}
      icon={problem === 'exactAlarms' ? 'alarm' : 'notifications-off'}
      onPress={() => router.push('/reminders')}
    />
  );
}
