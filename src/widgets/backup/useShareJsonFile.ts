import { useCallback, useRef } from 'react';

import { waitForFrame } from '../../shared/async';
import { i18n } from '../../shared/i18n';
import { useServices } from '../../shared/services';
import { useToasts } from '../../shared/ui';

type JsonFile = { fileName: string; text: string };

/** Resolves with `null` when there is nothing to share. */
type CreateFile = () => JsonFile | Promise<JsonFile | null>;

/** Returns a function that shares a file and reports a failure in a toast. It ignores a double tap. */
export function useShareJsonFile(): (createFile: CreateFile) => Promise<void> {
  const { fileSystem, shareSheet } = useServices();
  const { showToast } = useToasts();
  const isSharingRef = useRef(false);

  return useCallback(
    async createFile => {
      if (isSharingRef.current) {
        return;
      }
      isSharingRef.current = true;
      try {
        await waitForFrame();
        const file = await createFile();
        if (file) {
          const path = await fileSystem.writeExportFile(
            file.fileName,
            file.text,
          );
          await shareSheet.shareFile({ path, mimeType: 'application/json' });
        }
      } catch {
        showToast({ message: i18n.t('backup:export.failed'), isError: true });
      } finally {
        isSharingRef.current = false;
      }
    },
    [fileSystem, shareSheet, showToast],
  );
}
