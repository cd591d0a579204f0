import { router, usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { type DetailValues, toDetailValues } from '@/domain/detailForm';
import type { ResolvedItem } from '@/domain/item';
import { useActions } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { DetailForm } from './DetailForm';

export function EditForm({ item }: { item: ResolvedItem }): ReactNode {
  const { t } = useLocale();
  const { editItem } = useActions();
  const [draft, setDraft] = useState<DetailValues | null>(null);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const allowNavigation = usePreventRemove(draft !== null, setBlockedNavigation);

  function saveEdit(values: DetailValues): void {
    void editItem(item.id, values);
    setDraft(null);
    allowNavigation();
    router.back();
  }

  function discardDraft(): void {
    setDraft(null);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return (
    <>
      <DetailForm
        title={t('task.edit')}
        item={item}
        values={draft ?? toDetailValues(item)}
        onChange={setDraft}
        onSubmit={saveEdit}
      />
      <Sheet
        isVisible={blockedNavigation !== null}
        onClose={() => setBlockedNavigation(null)}
        title={t('form.discardTitle')}
        body={t('form.discardBody')}
        closeLabel={t('form.keepEditing')}
      >
        <Button label={t('form.discard')} variant="destructive" onPress={discardDraft} />
      </Sheet>
    </>
  );
}
