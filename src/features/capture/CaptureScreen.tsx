import { type ReactNode, useCallback, useRef, useState } from 'react';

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

  // A ref, so that the tiles' handlers never change and no tile re-renders.
  const isLongPressActive = useRef(false);

  const captureIcon = useCallback(
    (iconKey: IconKey) => {
      // Releasing a long press can also be reported as a tap.
      if (!isLongPressActive.current) void captureItem(iconKey);
    },
    [captureItem],
  );

  const openDelaySheet = useCallback((iconKey: IconKey) => {
    isLongPressActive.current = true;
    setSheetIconKey(iconKey);
    setIsSheetVisible(true);
  }, []);

  function closeDelaySheet(): void {
    isLongPressActive.current = false;
    setIsSheetVisible(false);
  }

  return (
    <Screen isTab isScrollable={false} header={<CaptureHeader />}>
      <IconGrid warning={<CaptureWarning />} onPress={captureIcon} onLongPress={openDelaySheet} />
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeDelaySheet}
        picture={<GlyphTile iconKey={sheetIconKey} size={64} />}
        title={t('delay.title')}
        body={t('delay.subtitle')}
      >
        <DelayForm
          onSubmit={(options) => {
            closeDelaySheet();
            void captureItem(sheetIconKey, options);
          }}
        />
      </Sheet>
      <ExactAlarmPrompt />
    </Screen>
  );
}
