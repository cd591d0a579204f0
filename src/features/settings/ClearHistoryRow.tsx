import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { getLocalAlarmTime } from '@/domain/item';
import { useActions, useAppState, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

export function ClearHistoryRow(): ReactNode {
  const { t } = useLocale();
  const { getTime } = useServices();
  const { clearHistory } = useActions();
  const latestAlarmTime = useAppState(({ items }) =>
    items.reduce((latest, item) => Math.max(latest, getLocalAlarmTime(item) ?? 0), 0),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasUpcomingAlarm, setHasUpcomingAlarm] = useState(false);

  function openSheet(): void {
    setHasUpcomingAlarm(latestAlarmTime > getTime());
    setIsSheetVisible(true);
  }

  function confirmClear(): Promise<void> {
    setIsSheetVisible(false);
    return clearHistory();
  }

  return (
    <>
      <Row icon="trash" title={t('settings.clear')} isDestructive onPress={openSheet} />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.clearTitle')}
        body={t('settings.clearBody')}
      >
        {hasUpcomingAlarm && <Notice text={t('settings.clearAlarms')} icon="alarm" />}
        <Button label={t('settings.clearConfirm')} variant="destructive" onPress={confirmClear} />
      </Sheet>
    </>
  );
}
