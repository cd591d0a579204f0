import { router, useIsFocused, usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { type DetailValues, toDetailValues } from '@/domain/detailForm';
import type { ResolvedItem } from '@/domain/item';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { DetailForm } from './DetailForm';

export function EditForm({ item }: { item: ResolvedItem }): ReactNode {
  const { t } = useLocale();
  const { editItem, setDraft } = useActions();
  const isFocused = useIsFocused();
  const draftKey = `edit.${item.id}`;
  const draft = useAppState((state) => state.drafts.get(draftKey) ?? null);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  // A notification can cover the form, which must not then block the way back to Capture.
  const allowNavigation = usePreventRemove(isFocused && draft !== null, setBlockedNavigation);

  function saveEdit(values: DetailValues): void {
    void editItem(item.id, values);
    setDraft(draftKey, null);
    allowNavigation();
    router.back();
  }

  function discardDraft(): void {
    setDraft(draftKey, null);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return (
    <>
      <DetailForm
        title={t('task.edit')}
        item={item}
        values={draft ?? toDetailValues(item)}
        onChange={(values) => setDraft(draftKey, values)}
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
