import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { goToCapture } from '../shell/navigation';

export function DemoNote(): ReactNode {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const isDemoMode = useAppState((state) => state.settings.demoMode);

  function leaveDemoMode(): void {
    void updateSettings({ demoMode: false });
    goToCapture();
  }

  return (
    <Card>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('dashboard.demoNote')}
      </Text>
      {isDemoMode && <Button label={t('saved.demoOff')} variant="tonal" onPress={leaveDemoMode} />}
    </Card>
  );
}
