import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Choice } from '@/components/Choice';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { DateTimePrompt } from '@/components/DateTimePrompt';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { getMinuteOfDay, setMinuteOfDay } from '@/domain/time';
import { useLocale } from '@/hooks/useLocale';

interface TargetTimeFieldProps {
  targetTime: number;
  now: number;
  hasPassed: boolean;
  onChange: (targetTime: number) => void;
}

export function TargetTimeField({
  targetTime,
  now,
  hasPassed,
  onChange,
}: TargetTimeFieldProps): ReactNode {
  const styles = useStyles();
  const { t, formatDate, formatTime, formatDayAndTime } = useLocale();
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>('date');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dayOffset = differenceInCalendarDays(targetTime, now);

  const changeDate = (date: number): void =>
    onChange(setMinuteOfDay(date, getMinuteOfDay(targetTime)));
  const changeTime = (time: number): void =>
    onChange(setMinuteOfDay(targetTime, getMinuteOfDay(time)));

  function openPicker(mode: 'date' | 'time'): void {
    Keyboard.dismiss();
    setPickerMode(mode);
    setIsPickerVisible(true);
  }

  return (
    <View>
      <SectionLabel label={t('form.when')} />
      <View style={styles.controls}>
        <ChoiceGroup>
          <Choice
            label={t('time.today')}
            isSelected={dayOffset === 0}
            onPress={() => changeDate(now)}
            style={styles.day}
          />
          <Choice
            label={t('time.tomorrow')}
            isSelected={dayOffset === 1}
            onPress={() => changeDate(addDays(now, 1).getTime())}
            style={styles.day}
          />
          <Choice
            label={t('form.date')}
            icon="calendar-outline"
            isSelected={dayOffset !== 0 && dayOffset !== 1}
            onPress={() => openPicker('date')}
            style={styles.day}
          />
        </ChoiceGroup>
        <Touchable
          label={t('form.changeTime', { when: formatDayAndTime(targetTime, now) })}
          onPress={() => openPicker('time')}
          style={[styles.timeButton, hasPassed && styles.invalid]}
        >
          <View style={styles.timeTexts}>
            <Text color="textSecondary">{formatDate(targetTime, now)}</Text>
            <Text variant="heading">{formatTime(targetTime)}</Text>
          </View>
          <Icon name="chevron-down" size={20} />
        </Touchable>
        {hasPassed && <FieldError text={t('form.targetPassed')} />}
      </View>
      <DateTimePrompt
        isVisible={isPickerVisible}
        mode={pickerMode}
        time={targetTime}
        minimumTime={pickerMode === 'date' ? startOfDay(now).getTime() : undefined}
        onConfirm={pickerMode === 'date' ? changeDate : changeTime}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  controls: { gap: 6 },
  day: { flexGrow: 1, flexBasis: 96 * fontScale },
  timeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  timeTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
