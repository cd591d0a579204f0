import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TabTitle } from '@/components/TabTitle';
import { LANGUAGES, THEME_PREFERENCES } from '@/domain/settings';
import { useActions, useAppState, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { StorageNotice } from '../storage/StorageNotice';

import { CalendarSettings } from './CalendarSettings';
import { ClearHistoryRow } from './ClearHistoryRow';
import { OptionRow } from './OptionRow';
import { PermissionRows } from './PermissionRows';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { system } = useServices();
  const { updateSettings, openSystemUi } = useActions();
  const settings = useAppState((state) => state.settings);

  return (
    <Screen isTab header={<TabTitle title={t('tab.settings')} />}>
      <StorageNotice />
      <ReminderSettings />
      <CalendarSettings />
      <RowGroup title={t('settings.permissions')}>
        <PermissionRows />
        <Row
          icon="checkmark-done"
          title={t('check.title')}
          onPress={() => router.push('/reminders')}
        />
        <Row
          icon="open"
          title={t('common.openSettings')}
          onPress={() => openSystemUi(system.openAppSettings)}
        />
      </RowGroup>
      <RowGroup title={t('settings.display')}>
        <OptionRow
          icon="language"
          title={t('settings.language')}
          options={LANGUAGES}
          selectedOption={settings.language}
          formatOption={(language) => t(`language.${language}`)}
          onSelect={(language) => void updateSettings({ language })}
        />
        <OptionRow
          icon="contrast"
          title={t('settings.theme')}
          options={THEME_PREFERENCES}
          selectedOption={settings.theme}
          formatOption={(theme) => t(`theme.${theme}`)}
          onSelect={(theme) => void updateSettings({ theme })}
        />
        <Row icon="star" title={t('favorites.title')} onPress={() => router.push('/favorites')} />
      </RowGroup>
      <RowGroup title={t('settings.data')}>
        <Row
          icon="swap-horizontal"
          title={t('backup.title')}
          note={t('backup.note')}
          onPress={() => router.push('/backup')}
        />
        <ClearHistoryRow />
      </RowGroup>
      <RowGroup>
        <Row
          icon="information-circle"
          title={t('about.title')}
          onPress={() => router.push('/about')}
        />
      </RowGroup>
    </Screen>
  );
}
