import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/Choice';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { createStyleHook, MIN_TARGET_SIZE } from '@/components/theme';
import {
  ALARM_OFFSETS_MIN,
  getValidAlarmOffsets,
  type Schedule,
  selectAlarmOffset,
} from '@/domain/detailForm';
import { useLocale } from '@/hooks/useLocale';
import { useTargetCalendar } from '@/hooks/useTargetCalendar';

import { TargetTimeField } from './TargetTimeField';

interface ScheduleFieldsProps {
  schedule: Schedule;
  savedSchedule: Schedule | null;
  now: number;
  hasTargetPassed: boolean;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleFields({
  schedule,
  savedSchedule,
  now,
  hasTargetPassed,
  onChange,
}: ScheduleFieldsProps): ReactNode {
  const styles = useStyles();
  const { t, formatAlarmOffset, formatDelay } = useLocale();
  const calendar = useTargetCalendar();
  // A passed time has its own error, and disabling every offset would add nothing to it.
  const validOffsets = hasTargetPassed
    ? [...ALARM_OFFSETS_MIN]
    : getValidAlarmOffsets(schedule.targetTime, now, savedSchedule);
  const selectedOffsetMin = selectAlarmOffset(schedule.alarmOffsetMin, validOffsets);
  const calendarNote = calendar
    ? `${calendar.title} · ${calendar.accountName ?? t('calendar.local')}`
    : t('form.calendarUnknown');

  return (
    <>
      <TargetTimeField
        targetTime={schedule.targetTime}
        now={now}
        hasPassed={hasTargetPassed}
        onChange={(targetTime) => onChange({ ...schedule, targetTime })}
      />
      <View>
        <SectionLabel label={t('form.alarm')} />
        <ChoiceGroup>
          {ALARM_OFFSETS_MIN.map((alarmOffsetMin) => (
            <Choice
              key={alarmOffsetMin}
              shape="compact"
              label={alarmOffsetMin === 0 ? t('alarm.atTime') : formatDelay(alarmOffsetMin)}
              spokenLabel={formatAlarmOffset(alarmOffsetMin)}
              isSelected={alarmOffsetMin === selectedOffsetMin}
              isDisabled={!validOffsets.includes(alarmOffsetMin)}
              onPress={() => onChange({ ...schedule, alarmOffsetMin })}
              style={styles.offset}
            />
          ))}
        </ChoiceGroup>
      </View>
      <RowGroup>
        <SwitchRow
          icon="calendar"
          title={t('form.addToCalendar')}
          note={schedule.addToCalendar ? calendarNote : t('form.calendarOff')}
          isOn={schedule.addToCalendar}
          onChange={(addToCalendar) => onChange({ ...schedule, addToCalendar })}
        />
      </RowGroup>
    </>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  offset: { flexGrow: 1, flexBasis: MIN_TARGET_SIZE * fontScale },
}));
