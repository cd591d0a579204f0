import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ResolvedItem } from '@/domain/item';
import { useActions, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { useItemStatus } from './useItemStatus';

/** Explains a denied or failed calendar write and offers the next step. */
export function CalendarHelp({ item }: { item: ResolvedItem }): ReactNode {
  const { t } = useLocale();
  const { system } = useServices();
  const { retryCalendarSync, openSystemUi } = useActions();
  const { calendarSync, canRetry } = useItemStatus(item);
  if (calendarSync !== 'denied' && calendarSync !== 'failed') return null;
  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {t(`saved.${calendarSync}Help`)}
      </Text>
      {canRetry ? (
        <Button
          label={t('common.retry')}
          variant="tonal"
          onPress={() => retryCalendarSync(item.id)}
        />
      ) : (
        <Button
          label={t('common.openSettings')}
          variant="tonal"
          onPress={() => openSystemUi(system.openAppSettings)}
        />
      )}
    </Card>
  );
}
