import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { BackupFileService } from '../services/BackupFileService';

function rethrowUnlessCancelled(error: unknown): 'cancelled' {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return 'cancelled';
  }
  throw error;
}

export const backupFiles: BackupFileService = {
  async saveFile(fileName, text) {
    const path = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(path, text);
    try {
      const [{ error }] = await saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName,
        mimeType: 'application/json',
        copy: true,
      });
      if (error) {
        throw new Error(`saveDocuments failed for ${fileName}: ${error}`);
      }
      return 'saved';
    } catch (error) {
      return rethrowUnlessCancelled(error);
    } finally {
      await FileSystem.unlink(path);
    }
  },

  // No type filter: some storage providers do not report JSON files as JSON.
  pickFile: () =>
    pick().then(
      async ([{ uri, name, size }]) => ({
        name: name ?? 'This file',
        byteCount: size ?? (await FileSystem.stat(uri)).size,
        readText: () => FileSystem.readFile(uri),
      }),
      rethrowUnlessCancelled,
    ),
};
