import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/hooks/useLocale';

import { goToCapture } from '../shell/navigation';

export function UnavailableTask({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <Screen header={<TopBar title={t('task.title')} />}>
      {isLoading ? (
        <Skeleton cardHeights={[200, 260]} />
      ) : (
        <EmptyState
          illustration="compass"
          message={t('task.missing')}
          actionLabel={t('common.goToCapture')}
          onAction={goToCapture}
        />
      )}
    </Screen>
  );
}
