import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { getOpenItemsByDueTime, isDue } from '@/domain/item';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { getItemHref, goToCapture, openFromCapture } from '../shell/navigation';

export function SavedActions(): ReactNode {
  const { t } = useLocale();
  const nextItemId = useAppState(
    (state) => getOpenItemsByDueTime(state.items.filter(isDue))[0]?.id,
  );
  return (
    <ButtonRow>
      <Button
        label={t('common.done')}
        variant={nextItemId === undefined ? 'filled' : 'outlined'}
        onPress={goToCapture}
      />
      {nextItemId !== undefined && (
        <Button
          label={t('saved.next')}
          onPress={() => openFromCapture(getItemHref('recall', nextItemId))}
        />
      )}
    </ButtonRow>
  );
}
