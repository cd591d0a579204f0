import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { GlyphTile } from '@/components/GlyphTile';
import { Sheet } from '@/components/Sheet';
import type { ResolvedItem } from '@/domain/item';
import { useActions } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

interface DeleteSheetProps {
  item: ResolvedItem;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteSheet({ item, isVisible, onClose }: DeleteSheetProps): ReactNode {
  const { t } = useLocale();
  const { deleteItem } = useActions();
  // A failed write can leave an event whose id was not stored.
  const hasEvent = item.calendarEventId !== null || item.calendarSync === 'failed';

  async function confirmDelete(deletesEvent: boolean): Promise<void> {
    onClose();
    if (await deleteItem(item.id, { deletesEvent })) router.back();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      picture={<GlyphTile iconKey={item.iconKey} size={64} />}
      title={t('task.deleteTitle')}
      body={t(hasEvent ? 'task.deleteEventBody' : 'task.deleteBody')}
    >
      {hasEvent && (
        <Button
          label={t('task.deleteWithEvent')}
          variant="destructive"
          onPress={() => confirmDelete(true)}
        />
      )}
      <Button
        label={t(hasEvent ? 'task.deleteKeepEvent' : 'task.deleteConfirm')}
        variant="destructive"
        onPress={() => confirmDelete(false)}
      />
    </Sheet>
  );
}
