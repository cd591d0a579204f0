import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenIntro } from '@/components/ScreenIntro';
import { ScrollTarget } from '@/components/ScrollTarget';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/hooks/useLocale';

import { StorageNotice } from '../storage/StorageNotice';

import { BackupStatus } from './BackupStatus';
import { ImportCounts } from './ImportCounts';
import { useBackupFlow } from './useBackupFlow';

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  const { step, startExport, startImport, confirmImport, cancelImport } = useBackupFlow();
  const header = <TopBar title={t('backup.title')} />;

  if (step.name === 'preview') {
    const footer = (
      <>
        <Button label={t('backup.confirm')} onPress={() => confirmImport(step.preview)} />
        <Button label={t('common.cancel')} variant="outlined" onPress={cancelImport} />
      </>
    );
    return (
      <Screen key="preview" header={header} footer={footer}>
        <ScreenIntro
          illustration="notebook"
          color="blue"
          title={t('backup.previewTitle')}
          body={t('backup.previewNote')}
        />
        <ImportCounts preview={step.preview} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <StorageNotice />
      <ScreenIntro illustration="notebook" color="purple" body={t('backup.intro')} />
      {step.name !== 'running' && (
        <RowGroup>
          <Row
            icon="share"
            title={t('backup.export')}
            note={t('backup.exportNote')}
            onPress={startExport}
          />
          <Row
            icon="download"
            title={t('backup.import')}
            note={t('backup.importNote')}
            onPress={startImport}
          />
        </RowGroup>
      )}
      {step.name !== 'idle' && (
        <ScrollTarget key={step.name}>
          <BackupStatus step={step} />
        </ScrollTarget>
      )}
    </Screen>
  );
}
