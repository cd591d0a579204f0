import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabTitle } from '@/components/TabTitle';
import { useLocale } from '@/hooks/useLocale';

import { StorageNotice } from '../storage/StorageNotice';

import { DashboardContent } from './DashboardContent';

export function DashboardScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen isTab header={<TabTitle title={t('tab.dashboard')} />}>
      <StorageNotice />
      <DashboardContent />
    </Screen>
  );
}
