import { type ReactNode, useState } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { ALARM_OFFSETS_MIN } from '@/domain/detailForm';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { useTargetCalendar } from '@/hooks/useTargetCalendar';

import { CalendarPicker } from './CalendarPicker';
import { OptionRow } from './OptionRow';

export function CalendarSettings(): ReactNode {
  const { t, formatAlarmOffset } = useLocale();
  const { updateSettings } = useActions();
  const alarmOffsetMin = useAppState((state) => state.settings.defaultAlarmOffsetMin);
  const calendar = useTargetCalendar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function saveCalendar(calendarId: string): void {
    setIsSheetVisible(false);
    void updateSettings({ calendarId });
  }

  return (
    <RowGroup title={t('settings.calendar')}>
      <Row
        icon="calendar"
        title={t('settings.saveTo')}
        value={calendar?.title ?? t('calendar.default')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionRow
        icon="alarm"
        title={t('settings.defaultAlarm')}
        options={ALARM_OFFSETS_MIN}
        selectedOption={alarmOffsetMin}
        formatOption={formatAlarmOffset}
        onSelect={(defaultAlarmOffsetMin) => void updateSettings({ defaultAlarmOffsetMin })}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.saveTo')}
        closeLabel={t('common.close')}
      >
        <CalendarPicker onSelect={saveCalendar} />
      </Sheet>
    </RowGroup>
  );
}
