import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { AppFrame } from './AppFrame';

/** The store lives above the router, so a render error loses no state. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  const { logError } = useServices();

  useEffect(() => {
    logError('render', error);
    SplashScreen.hide();
  }, [error, logError]);

  return (
    <AppFrame>
      <Screen>
        <EmptyState
          illustration="wrench"
          message={t('error.message')}
          actionLabel={t('error.retry')}
          onAction={retry}
        />
      </Screen>
    </AppFrame>
  );
}
