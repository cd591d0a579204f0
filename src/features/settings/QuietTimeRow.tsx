import { type ReactNode, useState } from 'react';

import { DateTimePrompt } from '@/components/DateTimePrompt';
import { Row } from '@/components/Row';
import { getMinuteOfDay, setMinuteOfDay } from '@/domain/time';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

/** A date with no daylight-saving change, on which every time of day exists. */
const REFERENCE_DATE = Date.UTC(2001, 0, 10, 12);

export function QuietTimeRow({ bound }: { bound: 'quietStart' | 'quietEnd' }): ReactNode {
  const { t, formatTime } = useLocale();
  const { updateSettings, showToast } = useActions();
  const settings = useAppState((state) => state.settings);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const time = setMinuteOfDay(REFERENCE_DATE, settings[`${bound}Min`]);

  function saveTime(pickedTime: number): void {
    const updated = { ...settings, [`${bound}Min`]: getMinuteOfDay(pickedTime) };
    if (updated.quietStartMin === updated.quietEndMin) showToast(t('settings.quietSameTime'));
    else void updateSettings(updated);
  }

  return (
    <>
      <Row
        icon={bound === 'quietStart' ? 'bed' : 'sunny'}
        title={t(`settings.${bound}`)}
        value={formatTime(time)}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePrompt
        isVisible={isPickerVisible}
        mode="time"
        time={time}
        onConfirm={saveTime}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
