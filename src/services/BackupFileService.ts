export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads the file as UTF-8. */
  readText(): Promise<string>;
}

/** The system's save and open dialogs. */
export interface BackupFileService {
  saveFile(fileName: string, text: string): Promise<'saved' | 'cancelled'>;
  pickFile(): Promise<PickedFile | 'cancelled'>;
}
