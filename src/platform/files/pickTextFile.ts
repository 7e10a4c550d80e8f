import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { PickedFile } from '../../shared/services';

/** Offers every file type, since messaging apps often save JSON under a generic one. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of the copy, which is the only file in a new cache directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

export async function pickTextFile({
  maxBytes,
}: {
  maxBytes: number;
}): Promise<PickedFile> {
  const document = await pickDocument();
  if (document === null) {
    return { status: 'cancelled' };
  }
  // Android has made no copy yet. iOS has, and copyToCache moves that copy so that it is deleted below.
  if (Platform.OS === 'android' && (document.size ?? 0) > maxBytes) {
    return { status: 'tooLarge' };
  }

  const path = await copyToCache(document.uri);
  try {
    // document.size is null when the document provider reports none.
    const { size } = await stat(path);
    return size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', text: await readFile(path, 'utf8') };
  } finally {
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}
