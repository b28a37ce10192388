import type { BackupFileService } from '../../src/services/BackupFileService';

/** A download and the file chooser stand in for the system's dialogs. */
export const browserBackupFiles: BackupFileService = {
  saveFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve('saved');
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve('cancelled'));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                byteCount: file.size,
                readText: () => file.text(),
              }
            : 'cancelled',
        );
      });
      input.click();
    }),
};
