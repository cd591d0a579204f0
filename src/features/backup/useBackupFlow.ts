import { useState } from 'react';

import { useActions } from '@/hooks/appContext';
import type { BackupFailure, ImportPreview } from '@/state/actions/backupActions';

type BackupOperation = 'exporting' | 'reading' | 'importing';

export type BackupStep =
  | { name: 'idle' }
  | { name: 'running'; operation: BackupOperation; percent: number }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'imported'; count: number }
  | { name: 'failed'; failure: BackupFailure };

interface BackupFlow {
  step: BackupStep;
  startExport: () => Promise<void>;
  startImport: () => Promise<void>;
  confirmImport: (preview: ImportPreview) => Promise<void>;
  cancelImport: () => void;
}

export function useBackupFlow(): BackupFlow {
  const { exportBackup, previewImport, importBackup } = useActions();
  const [step, setStep] = useState<BackupStep>({ name: 'idle' });

  function createProgressListener(operation: BackupOperation): (fraction: number) => void {
    return (fraction) =>
      setStep({ name: 'running', operation, percent: Math.round(100 * fraction) });
  }

  return {
    step,
    async startExport() {
      const failure = await exportBackup(createProgressListener('exporting'));
      setStep(failure === null ? { name: 'idle' } : { name: 'failed', failure });
    },
    async startImport() {
      const result = await previewImport(createProgressListener('reading'));
      if (result === null) setStep({ name: 'idle' });
      else if (typeof result === 'string') setStep({ name: 'failed', failure: result });
      else setStep({ name: 'preview', preview: result });
    },
    async confirmImport(preview) {
      const failure = await importBackup(preview, createProgressListener('importing'));
      if (failure === null) setStep({ name: 'imported', count: preview.newItems.length });
      else setStep({ name: 'failed', failure });
    },
    cancelImport: () => setStep({ name: 'idle' }),
  };
}
