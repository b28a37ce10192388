import type { BackupFileService } from '../../../src/services/BackupFileService';
import { countUtf8Bytes } from '../countUtf8Bytes';
import type { FakeProcess } from '../createFakeProcess';

export function createFakeBackupFiles({
  state,
  defineCall,
}: FakeProcess): BackupFileService {
  return {
    saveFile: defineCall('backupFiles.saveFile', (name, text) => {
      if (state.isSaveDialogCancelled) {
        return 'cancelled';
      }
      state.savedFiles.push({ name, text });
      return 'saved';
    }),
    pickFile: defineCall('backupFiles.pickFile', () => {
      const file = state.nextPickedFile;
      state.nextPickedFile = null;
      if (!file) {
        return 'cancelled';
      }
      return {
        name: file.name,
        byteCount: countUtf8Bytes(file.text),
        readText: defineCall('pickedFile.readText', () => file.text),
      };
    }),
  };
}
