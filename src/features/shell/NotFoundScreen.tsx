import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/hooks/useLocale';

import { goToCapture } from './navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        illustration="compass"
        message={t('notFound.message')}
        actionLabel={t('common.goToCapture')}
        onAction={goToCapture}
      />
    </Screen>
  );
}
