import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { isOpen } from '@/domain/item';
import { useLocale } from '@/hooks/useLocale';
import type { ImportPreview } from '@/state/actions/backupActions';

export function ImportCounts({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useLocale();
  const { newItems, existingCount, skippedCount } = preview;
  const openCount = newItems.filter(isOpen).length;
  return (
    <RowGroup>
      <Row
        icon="time"
        title={t('backup.newResolved')}
        value={String(newItems.length - openCount)}
      />
      <Row icon="hourglass" title={t('backup.newOpen')} value={String(openCount)} />
      <Row icon="phone-portrait" title={t('backup.existing')} value={String(existingCount)} />
      {skippedCount > 0 && (
        <Row
          icon="warning"
          title={t('backup.skipped')}
          value={String(skippedCount)}
          isDestructive
        />
      )}
    </RowGroup>
  );
}
