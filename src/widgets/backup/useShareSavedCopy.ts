import { useCallback } from 'react';

import { usePersistence } from '../../features/persistence';
import { i18n } from '../../shared/i18n';
import { useToasts } from '../../shared/ui';
import { useShareJsonFile } from './useShareJsonFile';

const FILE_NAME = 'fever-dose-unreadable-data.json';

/** Returns a function that shares the copy of the stored documents that were found corrupt. */
export function useShareSavedCopy(): () => Promise<void> {
  const persistence = usePersistence();
  const shareJsonFile = useShareJsonFile();
  const { showToast } = useToasts();

  return useCallback(
    () =>
      shareJsonFile(async () => {
        const text = await persistence.readBackupCopy();
        if (text === null) {
          showToast({
            message: i18n.t('storage:savedCopy.missing'),
            isError: true,
          });
          return null;
        }
        return { fileName: FILE_NAME, text };
      }),
    [persistence, shareJsonFile, showToast],
  );
}
