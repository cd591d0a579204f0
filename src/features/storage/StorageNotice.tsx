import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

/** Shows a failed read or write until it is resolved. */
export function StorageNotice(): ReactNode {
  const { t } = useLocale();
  const { retrySave, startFresh } = useActions();
  const status = useAppState((state) => state.storageStatus);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  // An automatic retry can succeed while the sheet is open.
  if (status === 'ok' && isSheetVisible) setIsSheetVisible(false);
  if (status === 'ok') return null;

  function openSheet(): void {
    setIsConfirming(false);
    setIsSheetVisible(true);
  }

  function closeAndRun(action: () => Promise<void>): Promise<void> {
    setIsSheetVisible(false);
    return action();
  }

  return (
    <>
      <Notice text={t(`storage.${status}`)} icon="warning" tone="error" onPress={openSheet} />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        picture={<Illustration name="wrench" size={56} />}
        title={t(isConfirming ? 'storage.freshStartTitle' : `storage.${status}`)}
        body={t(isConfirming ? 'storage.freshStartBody' : `storage.${status}Body`)}
        closeLabel={t(isConfirming ? 'common.cancel' : 'common.close')}
      >
        {status === 'writeFailed' && (
          <Button label={t('common.retry')} onPress={() => closeAndRun(retrySave)} />
        )}
        {status === 'unreadableAgain' && (
          // One button for both steps, so a double tap cannot pass the confirmation.
          <Button
            label={t(isConfirming ? 'storage.freshStartConfirm' : 'storage.freshStart')}
            variant="destructive"
            onPress={() => (isConfirming ? closeAndRun(startFresh) : setIsConfirming(true))}
          />
        )}
      </Sheet>
    </>
  );
}
