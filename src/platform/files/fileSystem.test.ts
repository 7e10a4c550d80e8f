import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import * as memoryFs from '../testing/memoryFs';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...require('../testing/memoryFs'),
  readFile: jest.fn(require('../testing/memoryFs').readFile),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const { textByPath } = memoryFs;
const { readFile } = jest.requireMock('@dr.pogodin/react-native-fs');

beforeEach(() => {
  memoryFs.resetFileSystem();
  jest.clearAllMocks();
});

describe('writeExportFile', () => {
  test('replaces an earlier file of the same name', async () => {
    await fileSystem.writeExportFile('backup.json', 'a longer text');
    const path = await fileSystem.writeExportFile('backup.json', 'Zoë');

    expect([...textByPath]).toEqual([[path, 'Zoë']]);
  });
});

describe('deleteExportFiles', () => {
  test('deletes exports and abandoned PDFs, and no other file', async () => {
    await fileSystem.writeExportFile('backup.json', '{}');
    textByPath.set('/app/tmp/abandoned.pdf', 'Mia');
    textByPath.set('/app/tmp/other.lock', '');

    await fileSystem.deleteExportFiles();

    expect([...textByPath.keys()]).toEqual(['/app/tmp/other.lock']);
  });

  test('resolves when nothing was exported', async () => {
    await expect(fileSystem.deleteExportFiles()).resolves.toBeUndefined();
  });
});

describe('pickTextFile', () => {
  const pickFile = () => fileSystem.pickTextFile({ maxBytes: 5 });

  /** iOS copies the document when it is picked and moves that copy; Android copies it in keepLocalCopy. */
  function selectDocument(text, size = text.length) {
    pick.mockImplementation(async () => {
      if (Platform.OS === 'ios') {
        textByPath.set('/app/tmp/Inbox/backup.json', text);
      }
      return [{ uri: 'document-uri', size }];
    });
    keepLocalCopy.mockImplementation(async () => {
      textByPath.delete('/app/tmp/Inbox/backup.json');
      textByPath.set('/app/caches/1 a/import', text);
      return [
        { status: 'success', localUri: 'file:///app/caches/1%20a/import' },
      ];
    });
  }

  test('returns the text of a file of exactly maxBytes', async () => {
    selectDocument('12345');

    expect(await pickFile()).toEqual({ status: 'picked', text: '12345' });
  });

  test.each([6, null])(
    'does not read a larger file whose reported size is %s',
    async size => {
      selectDocument('123456', size);

      expect(await pickFile()).toEqual({ status: 'tooLarge' });
      expect(readFile).not.toHaveBeenCalled();
    },
  );

  test.each(['12345', '123456'])('leaves no copy of %s', async text => {
    selectDocument(text);

    await pickFile();

    expect(textByPath.size).toBe(0);
  });

  test('rejects and leaves no copy when the read fails', async () => {
    selectDocument('12345');
    readFile.mockRejectedValueOnce(new Error('EIO'));

    await expect(pickFile()).rejects.toThrow('EIO');
    expect(textByPath.size).toBe(0);
  });

  test('rejects when the copy fails', async () => {
    selectDocument('12345');
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(pickFile()).rejects.toThrow('ENOSPC');
  });

  test('reports that the user cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickFile()).toEqual({ status: 'cancelled' });
  });

  test('rejects on any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
