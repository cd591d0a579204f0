import { type ReactNode, useState } from 'react';

import { DelayPicker } from '@/components/DelayPicker';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

export function DefaultDelayRow(): ReactNode {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const delayMin = useAppState((state) => state.settings.defaultDelayMin);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('settings.defaultDelay');

  function saveDelay(defaultDelayMin: number): void {
    setIsSheetVisible(false);
    void updateSettings({ defaultDelayMin });
  }

  return (
    <>
      <Row
        icon="hourglass"
        title={title}
        value={t('time.minutes', { count: delayMin })}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        body={t('settings.defaultDelayNote')}
      >
        <DelayPicker
          selectedDelayMin={delayMin}
          submitLabel={t('common.save')}
          onSubmit={saveDelay}
        />
      </Sheet>
    </>
  );
}
