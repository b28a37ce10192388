import {
  mergeBackup,
  summarizeImport,
  type Backup,
  type ImportSummary,
} from '../domain/backup';
import { formatDate } from '../domain/formatTime';
import { toIsoString } from '../domain/localTime';
import {
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
  type BackupProblem,
} from '../storage/backupFile';
import { readTime } from './clockThunks';
import type { AppThunk } from './createStore';
import { selectSettings, selectTodoLists } from './selectors';

export { MAX_BACKUP_MEGABYTES, type BackupProblem };

export type PickedBackup =
  | { status: 'cancelled' }
  | { status: 'refused'; fileName: string; problem: BackupProblem }
  | {
      status: 'ready';
      fileName: string;
      backup: Backup;
      summary: ImportSummary;
    };

export function exportBackup(): AppThunk<Promise<'saved' | 'cancelled'>> {
  return async (_dispatch, getState, { services, repository }) => {
    await repository.load();
    const time = readTime(services.clock);
    const exportedAt = toIsoString(time.nowMs);
    const { open, done } = selectTodoLists(getState());
    const result = await services.backupFiles.saveFile(
      `Jotbell backup ${formatDate(time.nowMs, time, 'YYYY-MM-DD')}.json`,
      serializeBackup(
        open.concat(done),
        selectSettings(getState()),
        exportedAt,
      ),
    );
    if (result === 'saved') {
      await repository.updateSettings({ lastExportAt: exportedAt });
    }
    return result;
  };
}

/** Lets the user pick a file, and checks all of it without changing anything. */
export function pickBackup(): AppThunk<Promise<PickedBackup>> {
  return async (_dispatch, _getState, { services, repository }) => {
    const file = await services.backupFiles.pickFile();
    if (file === 'cancelled') {
      return { status: 'cancelled' };
    }
    const fileName = file.name;
    const result: Backup | BackupProblem =
      file.byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024
        ? { cause: 'tooLarge' }
        : await file.readText().then(parseBackup, () => ({
            cause: 'unreadable',
          }));
    if ('cause' in result) {
      return { status: 'refused', fileName, problem: result };
    }
    await repository.load();
    const summary = summarizeImport(result, repository.getRecord);
    return { status: 'ready', fileName, backup: result, summary };
  };
}

/** An import that fails partway keeps what it stored, and can be repeated. */
export function importBackup(
  backup: Backup,
  onProgress: (fraction: number) => void,
): AppThunk {
  return async (_dispatch, _getState, { repository, runSync }) => {
    try {
      await repository.writeRecords(
        () => mergeBackup(backup, repository.getRecord),
        onProgress,
      );
      await repository.updateSettings(backup.settings);
    } finally {
      void runSync();
    }
  };
}
