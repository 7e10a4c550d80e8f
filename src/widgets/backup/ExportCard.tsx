import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createBackupFile } from '../../features/backup';
import {
  refreshDevice,
  selectProfiles,
  useAppSelector,
  useAppStore,
} from '../../features/store';
import { Button } from '../../shared/ui';
import { usePersonPicker } from '../common/usePersonPicker';
import { ActionCard } from './ActionCard';
import { useShareJsonFile } from './useShareJsonFile';

export function ExportCard(): ReactElement {
  const { t } = useTranslation('backup');
  const store = useAppStore();
  const pickPerson = usePersonPicker();
  const shareJsonFile = useShareJsonFile();
  const hasSeveralPeople = useAppSelector(
    state => selectProfiles(state).length > 1,
  );
  const [busyScope, setBusyScope] = useState<'everyone' | 'onePerson' | null>(
    null,
  );

  async function exportBackup(profileId?: string): Promise<void> {
    setBusyScope(profileId ? 'onePerson' : 'everyone');
    store.dispatch(refreshDevice());
    await shareJsonFile(() => createBackupFile(store.getState(), profileId));
    setBusyScope(null);
  }

  async function exportOnePerson(): Promise<void> {
    const profileId = await pickPerson({ title: t('export.pickPerson') });
    if (profileId) {
      await exportBackup(profileId);
    }
  }

  return (
    <ActionCard
      icon="file-text"
      title={t('export.title')}
      message={t('export.message')}
    >
      <Button
        variant="tinted"
        icon="users"
        title={t('export.everyone')}
        isBusy={busyScope === 'everyone'}
        onPress={exportBackup}
      />
      {hasSeveralPeople && (
        <Button
          variant="tinted"
          icon="user"
          title={t('export.onePerson')}
          isBusy={busyScope === 'onePerson'}
          onPress={exportOnePerson}
        />
      )}
    </ActionCard>
  );
}
