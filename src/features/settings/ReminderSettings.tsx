import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { DefaultDelayRow } from './DefaultDelayRow';
import { QuietTimeRow } from './QuietTimeRow';

export function ReminderSettings(): ReactNode {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.settings);
  return (
    <RowGroup title={t('settings.reminders')}>
      <DefaultDelayRow />
      <SwitchRow
        icon="flash"
        title={t('settings.demoMode')}
        note={t('settings.demoModeNote')}
        isOn={settings.demoMode}
        onChange={(demoMode) => void updateSettings({ demoMode })}
      />
      <SwitchRow
        icon="pulse"
        title={t('settings.vibration')}
        note={Platform.OS === 'ios' ? t('settings.vibrationNoteIos') : undefined}
        isOn={settings.vibrate}
        onChange={(vibrate) => void updateSettings({ vibrate })}
      />
      <SwitchRow
        icon="repeat"
        title={t('settings.followUps')}
        note={t('settings.followUpsNote')}
        isOn={settings.followUpsEnabled}
        onChange={(followUpsEnabled) => void updateSettings({ followUpsEnabled })}
      />
      <SwitchRow
        icon="moon"
        title={t('settings.quietHours')}
        note={t('settings.quietHoursNote')}
        isOn={settings.quietHoursEnabled}
        onChange={(quietHoursEnabled) => void updateSettings({ quietHoursEnabled })}
      />
      {settings.quietHoursEnabled && (
        <>
          <QuietTimeRow bound="quietStart" />
          <QuietTimeRow bound="quietEnd" />
        </>
      )}
    </RowGroup>
  );
}
