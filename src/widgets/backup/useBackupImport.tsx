import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Backup,
  BACKUP_MAX_BYTES,
  BackupError,
  createFileError,
  isEmptySummary,
  type MatchAnswer,
  parseBackup,
  planImport,
} from '../../features/backup';
import {
  backupImported,
  refreshDevice,
  selectCollections,
  useAppStore,
} from '../../features/store';
import { waitForFrame } from '../../shared/async';
import { useServices } from '../../shared/services';
import { useSheets, useToasts } from '../../shared/ui';
import { ImportErrorSheet } from './ImportErrorSheet';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import type { ImportStage } from './ImportProgress';
import { MatchSheet } from './MatchSheet';
import { NothingNewSheet } from './NothingNewSheet';

type BackupImport = {
  /** `null` while no work is in progress. */
  stage: ImportStage | null;
  /** Picks a file, asks about matching people, previews the changes and applies them. It never rejects. */
  startImport(): Promise<void>;
};

export function useBackupImport(): BackupImport {
  const { t } = useTranslation('backup');
  const store = useAppStore();
  const { fileSystem } = useServices();
  const { openSheet } = useSheets();
  const { showToast } = useToasts();
  const [stage, setStage] = useState<ImportStage | null>(null);
  const isRunningRef = useRef(false);

  async function runStage<Result>(
    name: ImportStage,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    setStage(name);
    try {
      await waitForFrame();
      store.dispatch(refreshDevice());
      return await operation();
    } finally {
      setStage(null);
    }
  }

  /** Resolves with `null` when the user cancels the picker. */
  async function pickBackup(): Promise<Backup | null> {
    const file = await runStage('reading', () =>
      fileSystem.pickTextFile({ maxBytes: BACKUP_MAX_BYTES }),
    );
    if (file.status === 'tooLarge') {
      throw createFileError('tooLarge');
    }
    return file.status === 'picked'
      ? runStage('checking', () =>
          parseBackup(file.text, store.getState().device),
        )
      : null;
  }

  async function reviewBackup(
    backup: Backup,
    answers: MatchAnswer[],
  ): Promise<void> {
    const { plan, plannedState } = await runStage('comparing', () => {
      const state = store.getState();
      return { plan: planImport(state, backup, answers), plannedState: state };
    });

    if (plan.status === 'needsAnswer') {
      const isSamePerson = await openSheet<boolean>(close => (
        <MatchSheet pair={plan.pair} onAnswer={close} />
      ));
      if (isSamePerson !== undefined) {
        await reviewBackup(backup, [
          ...answers,
          { ...plan.pair, isSamePerson },
        ]);
      }
      return;
    }

    const { exportedAt } = backup;
    if (isEmptySummary(plan.summary)) {
      await openSheet(close => (
        <NothingNewSheet exportedAt={exportedAt} onDone={close} />
      ));
      return;
    }
    const isConfirmed = await openSheet<boolean>(close => (
      <ImportPreviewSheet
        summary={plan.summary}
        exportedAt={exportedAt}
        onConfirm={() => close(true)}
      />
    ));
    if (!isConfirmed) {
      return;
    }
    // A storage recovery can change the records under the sheet. Applying the old plan would drop them.
    if (
      selectCollections(store.getState()) !== selectCollections(plannedState)
    ) {
      await reviewBackup(backup, answers);
      return;
    }
    store.dispatch(backupImported(plan.merged));
    showToast({ message: t('import.done') });
  }

  async function importFile(): Promise<void> {
    try {
      const backup = await pickBackup();
      if (backup) {
        await reviewBackup(backup, []);
      }
    } catch (error) {
      const { message } =
        error instanceof BackupError ? error : createFileError('unreadable');
      const picksAnother = await openSheet<boolean>(close => (
        <ImportErrorSheet message={message} onClose={close} />
      ));
      if (picksAnother) {
        await importFile();
      }
    }
  }

  async function startImport(): Promise<void> {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      await importFile();
      isRunningRef.current = false;
    }
  }

  return { stage, startImport };
}
