import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { ResolvedItem } from '@/domain/item';
import { useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { useItemStatus } from './useItemStatus';

export function TaskFacts({ item }: { item: ResolvedItem }): ReactNode {
  const { t, icons, formatDayAndTime, formatAlarmOffset } = useLocale();
  const today = useAppState((state) => state.today);
  const { badge } = useItemStatus(item);
  return (
    <RowGroup>
      <Row icon="pricetag" title={t('task.picture')} value={icons[item.iconKey].label} />
      <Row
        icon="hourglass"
        title={t('task.setAside')}
        value={formatDayAndTime(item.createdAt, today)}
      />
      {item.hint !== undefined && <Row icon="bulb" title={t('task.hint')} value={item.hint} />}
      {item.status === 'recalled' && item.targetAt === null && (
        <Row icon="time" title={t('task.when')} value={t('item.alreadyDone')} />
      )}
      {item.targetAt !== null && (
        <>
          <Row icon="time" title={t('task.when')} value={formatDayAndTime(item.targetAt, today)} />
          <Row
            icon="alarm"
            title={t('task.alarm')}
            value={formatAlarmOffset(item.alarmOffsetMin ?? 0)}
          />
          <Row icon="calendar" title={t('task.calendar')} value={badge.label} />
        </>
      )}
    </RowGroup>
  );
}
