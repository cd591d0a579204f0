import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { Sheet } from '@/components/Sheet';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

export function ExactAlarmPrompt(): ReactNode {
  const { t } = useLocale();
  const { hideExactAlarmPrompt, requestExactAlarms } = useActions();
  const isVisible = useAppState((state) => state.isExactAlarmPromptVisible);

  function acceptPrompt(): Promise<void> {
    hideExactAlarmPrompt();
    return requestExactAlarms();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={hideExactAlarmPrompt}
      picture={<Illustration name="alarm" size={64} />}
      title={t('exactAlarm.title')}
      body={t('exactAlarm.body')}
      closeLabel={t('common.notNow')}
    >
      <Button label={t('exactAlarm.allow')} onPress={acceptPrompt} />
    </Sheet>
  );
}
