import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import type { Translate } from '@/i18n/translate';

import type { BackupStep } from './useBackupFlow';

export function BackupStatus({ step }: { step: BackupStep }): ReactNode {
  const text = getStatusText(step, useLocale().t);
  useAnnouncement(text);
  if (text === null) return null;

  if (step.name === 'running') {
    return (
      <Card
        accessible
        role="progressbar"
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={step.percent}
      >
        <Text variant="bodyBold">{text}</Text>
        <ProgressBar percent={step.percent} />
      </Card>
    );
  }
  if (step.name === 'imported')
    return <Notice text={text} icon="checkmark-circle" tone="success" />;
  return <Notice text={text} icon="alert-circle" tone="error" />;
}

function getStatusText(step: BackupStep, t: Translate): string | null {
  if (step.name === 'running') return t(`backup.${step.operation}`);
  if (step.name === 'imported') return t('backup.imported', { count: step.count });
  if (step.name === 'failed') return t(`backup.error.${step.failure}`);
  return null;
}
