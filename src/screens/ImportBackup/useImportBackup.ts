import { useState } from 'react';
import type { Backup, ImportSummary } from '../../domain/backup';
import { createErrorToastHandler } from '../../components/toast';
import { useAppDispatch } from '../../hooks/useStore';
import {
  importBackup,
  pickBackup,
  type PickedBackup,
} from '../../store/backupThunks';

export type ImportStep =
  | Exclude<PickedBackup, { status: 'cancelled' }>
  | { status: 'start' | 'reading' | 'failed' }
  | { status: 'importing'; fraction: number }
  | { status: 'finished'; summary: ImportSummary };

export function useImportBackup() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ status: 'start' });

  async function chooseFile(): Promise<void> {
    setStep({ status: 'reading' });
    const picked = await dispatch(pickBackup()).catch(
      createErrorToastHandler("Couldn't open that file"),
    );
    setStep(
      picked && picked.status !== 'cancelled' ? picked : { status: 'start' },
    );
  }

  async function startImport(
    backup: Backup,
    summary: ImportSummary,
  ): Promise<void> {
    const showProgress = (fraction: number) =>
      setStep({ status: 'importing', fraction });
    showProgress(0);
    try {
      await dispatch(importBackup(backup, showProgress));
      setStep({ status: 'finished', summary });
    } catch (error) {
      console.warn('The import failed', error);
      setStep({ status: 'failed' });
    }
  }

  return { step, chooseFile, startImport };
}
