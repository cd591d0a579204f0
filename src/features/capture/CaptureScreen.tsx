import { type ReactNode, useCallback, useState } from 'react';

import { GlyphTile } from '@/components/GlyphTile';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import type { IconKey } from '@/domain/icons';
import { useActions } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { CaptureHeader } from './CaptureHeader';
import { CaptureWarning } from './CaptureWarning';
import { DelayForm } from './DelayForm';
import { ExactAlarmPrompt } from './ExactAlarmPrompt';
import { IconGrid } from './IconGrid';

export function CaptureScreen(): ReactNode {
  const { t } = useLocale();
  const { captureItem } = useActions();
  const [sheetIconKey, setSheetIconKey] = useState<IconKey>('other');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openDelaySheet = useCallback((iconKey: IconKey) => {
    setSheetIconKey(iconKey);
    setIsSheetVisible(true);
  }, []);

  return (
    <Screen isTab isScrollable={false} header={<CaptureHeader />}>
      <IconGrid warning={<CaptureWarning />} onLongPress={openDelaySheet} />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        picture={<GlyphTile iconKey={sheetIconKey} size={64} />}
        title={t('delay.title')}
        body={t('delay.subtitle')}
      >
        <DelayForm
          onSubmit={(options) => {
            setIsSheetVisible(false);
            void captureItem(sheetIconKey, options);
          }}
        />
      </Sheet>
      <ExactAlarmPrompt />
    </Screen>
  );
}
