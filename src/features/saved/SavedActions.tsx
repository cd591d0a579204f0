import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { getOpenItemsByDueTime, isDue } from '@/domain/item';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { getItemHref, goToCapture, openFromCapture } from '../shell/navigation';

export function SavedActions({ isDemoItem }: { isDemoItem: boolean }): ReactNode {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const isDemoMode = useAppState((state) => state.settings.demoMode);
  const nextItemId = useAppState(
    (state) => getOpenItemsByDueTime(state.items.filter(isDue))[0]?.id,
  );

  function leaveDemoMode(): void {
    void updateSettings({ demoMode: false });
    goToCapture();
  }

  return (
    <>
      {isDemoItem && isDemoMode && (
        <Button label={t('saved.demoOff')} variant="outlined" onPress={leaveDemoMode} />
      )}
      {nextItemId !== undefined && (
        <Button
          label={t('saved.next')}
          onPress={() => openFromCapture(getItemHref('recall', nextItemId))}
        />
      )}
      <Button
        label={t('common.done')}
        variant={nextItemId === undefined ? 'filled' : 'outlined'}
        onPress={goToCapture}
      />
    </>
  );
}
