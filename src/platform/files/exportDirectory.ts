import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Caches are not backed up, and Android's share provider exposes only the cache directory. */
export const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Deletes a file, or a directory with its contents. `unlink` rejects a missing path. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/**
 * Returns a path in `EXPORT_DIRECTORY` at which no file exists: `moveFile` does
 * not overwrite on iOS, and `writeFile` may not truncate before Android 10.
 */
export async function prepareExportPath(fileName: string): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await mkdir(EXPORT_DIRECTORY);
  await deleteIfExists(path);
  return path;
}
