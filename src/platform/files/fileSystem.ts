import {
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileSystem } from '../../shared/services';
import {
  deleteIfExists,
  EXPORT_DIRECTORY,
  prepareExportPath,
} from './exportDirectory';
import { pickTextFile } from './pickTextFile';

/** A conversion that failed or timed out leaves its PDF in the temporary directory. */
async function deleteTemporaryPdfs(): Promise<void> {
  const files = await readDir(TemporaryDirectoryPath);
  const pdfFiles = files.filter(file => file.name.endsWith('.pdf'));
  await Promise.all(pdfFiles.map(file => unlink(file.path)));
}

export const fileSystem: FileSystem = {
  async writeExportFile(fileName, text) {
    const path = await prepareExportPath(fileName);
    await writeFile(path, text, 'utf8');
    return path;
  },
  async deleteExportFiles() {
    await deleteIfExists(EXPORT_DIRECTORY);
    await deleteTemporaryPdfs();
  },
  pickTextFile,
};
