import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenIntro } from '@/components/ScreenIntro';
import { TopBar } from '@/components/TopBar';
import { useActions, useAppState, useServices } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';
import { selectReminderProblem } from '@/state/selectors';

import { PermissionRows } from './PermissionRows';

export function ReminderCheckScreen(): ReactNode {
  const { t } = useLocale();
  const { openBatterySettings } = useServices().system;
  const { sendTestNotification, openSystemUi } = useActions();
  const problem = useAppState(selectReminderProblem);

  return (
    <Screen
      header={<TopBar title={t('check.title')} />}
      footer={
        <Button label={t('check.test')} icon="notifications" onPress={sendTestNotification} />
      }
    >
      {problem === null ? (
        <ScreenIntro
          illustration="check"
          color="green"
          title={t('check.ready')}
          body={t('check.readyBody')}
        />
      ) : (
        <ScreenIntro
          illustration="bell"
          color="yellow"
          title={t('check.notReady')}
          body={t(problem === 'scheduleFailed' ? 'check.scheduleFailedBody' : 'check.notReadyBody')}
        />
      )}
      <RowGroup title={t('settings.permissions')}>
        <PermissionRows />
      </RowGroup>
      {openBatterySettings && (
        <RowGroup>
          <Row
            icon="battery-half"
            title={t('check.battery')}
            note={t('check.batteryNote')}
            onPress={() => openSystemUi(openBatterySettings)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
