import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { RadioRow } from '@/components/RadioRow';
import { RowGroup } from '@/components/RowGroup';
import { ScreenIntro } from '@/components/ScreenIntro';
import { useActions, useAppState, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { useTargetCalendar } from '@/hooks/useTargetCalendar';

export function CalendarPicker({
  onSelect,
}: {
  onSelect: (calendarId: string) => void;
}): ReactNode {
  const { t } = useLocale();
  const { system } = useServices();
  const { requestCalendarPermission, refreshCalendarAccess, openSystemUi } = useActions();
  const access = useAppState((state) => state.calendarAccess);
  const targetCalendar = useTargetCalendar();

  if (access === null) {
    return (
      <>
        <ScreenIntro illustration="wrench" color="yellow" body={t('calendar.unavailable')} />
        <Button label={t('common.retry')} onPress={refreshCalendarAccess} />
      </>
    );
  }
  if (access.permission === 'undetermined') {
    return (
      <>
        <ScreenIntro illustration="calendar" color="blue" body={t('calendar.notAsked')} />
        <Button label={t('permission.allow')} onPress={requestCalendarPermission} />
      </>
    );
  }
  if (access.permission === 'denied') {
    return (
      <>
        <ScreenIntro illustration="lock" color="yellow" body={t('calendar.denied')} />
        <Button
          label={t('common.openSettings')}
          onPress={() => openSystemUi(system.openAppSettings)}
        />
      </>
    );
  }
  if (access.calendars.length === 0) {
    return <ScreenIntro illustration="calendar" color="blue" body={t('calendar.none')} />;
  }
  return (
    <RowGroup>
      {access.calendars.map(({ id, title, accountName }) => (
        <RadioRow
          key={id}
          title={title}
          note={accountName ?? t('calendar.local')}
          isChecked={id === targetCalendar?.id}
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
