import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { GlyphTile } from '@/components/GlyphTile';
import { PictureHeading } from '@/components/PictureHeading';
import { Text } from '@/components/Text';
import { getAlarmTime, type ResolvedItem } from '@/domain/item';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { selectReminderProblem } from '@/state/selectors';

import { useItemStatus } from '../history/useItemStatus';
import { ReminderWarning } from '../settings/ReminderWarning';

export function SavedTaskCard({ item }: { item: ResolvedItem }): ReactNode {
  const { t, formatTitle, formatDayAndTime, formatTime } = useLocale();
  const today = useAppState((state) => state.today);
  const canRing = useAppState((state) => selectReminderProblem(state) === null);
  const { badge, calendarSync } = useItemStatus(item);
  const hasLocalAlarm = calendarSync !== null && calendarSync !== 'synced';

  function formatSchedule(targetAt: string): string {
    const when = formatDayAndTime(targetAt, today);
    if (!item.alarmOffsetMin) return when;
    const alarm = formatTime(getAlarmTime(Date.parse(targetAt), item.alarmOffsetMin));
    return t('time.withAlarm', { when, alarm });
  }

  return (
    <Card>
      <PictureHeading
        picture={<GlyphTile iconKey={item.iconKey} />}
        title={formatTitle(item)}
        titleVariant="bodyBold"
        body={item.targetAt === null ? undefined : formatSchedule(item.targetAt)}
      >
        <Badge {...badge} label={calendarSync === 'synced' ? t('saved.synced') : badge.label} />
        {hasLocalAlarm && canRing && (
          <Text variant="caption" color="textSecondary">
            {t('form.calendarOff')}
          </Text>
        )}
      </PictureHeading>
      {hasLocalAlarm && <ReminderWarning />}
    </Card>
  );
}
