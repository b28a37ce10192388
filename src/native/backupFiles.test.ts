import { pick, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { backupFiles } from './backupFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const TEMPORARY_PATH = '/cache/Jotbell backup.json';

beforeEach(() => jest.clearAllMocks());

describe('saveFile', () => {
  const saveFile = () => backupFiles.saveFile('Jotbell backup.json', '{}');

  test('hands the dialog an encoded URI of the written text', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await saveFile()).toBe('saved');
    expect(FileSystem.writeFile).toHaveBeenCalledWith(TEMPORARY_PATH, '{}');
    expect(saveDocuments.mock.calls[0][0].sourceUris).toEqual([
      'file:///cache/Jotbell%20backup.json',
    ]);
  });

  test('a cancelled dialog is not an error', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await saveFile()).toBe('cancelled');
  });

  test('rejects when the result reports an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

    await expect(saveFile()).rejects.toThrow('No space left');
  });

  test.each([
    ['saved', () => Promise.resolve([{ error: null }])],
    ['cancelled', () => Promise.reject(CANCELLATION)],
    ['failed', () => Promise.reject(new Error('No provider'))],
  ])('removes the temporary file once %s', async (_outcome, showDialog) => {
    saveDocuments.mockImplementation(showDialog);
    await Promise.allSettled([saveFile()]);

    expect(FileSystem.unlink).toHaveBeenCalledWith(TEMPORARY_PATH);
  });
});

describe('pickFile', () => {
  test('reports the size without reading the file', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'a.json', size: 2 }]);

    expect(await backupFiles.pickFile()).toMatchObject({
      name: 'a.json',
      byteCount: 2,
    });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  test('a cancelled dialog is not an error', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await backupFiles.pickFile()).toBe('cancelled');
  });

  test('measures a file whose provider reports no size', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: null, size: null }]);
    FileSystem.stat.mockResolvedValue({ size: 7 });

    expect(await backupFiles.pickFile()).toMatchObject({ byteCount: 7 });
  });

  test('rejects with any other error', async () => {
    pick.mockRejectedValue({ code: 'IN_PROGRESS' });

    await expect(backupFiles.pickFile()).rejects.toEqual({
      code: 'IN_PROGRESS',
    });
  });
});
