import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectProfiles, useAppSelector } from '../../features/store';
import {
  BackHeader,
  EmptyState,
  Screen,
  ScreenScroll,
  Text,
} from '../../shared/ui';
import { ActionCard } from '../../widgets/backup/ActionCard';
import { ExportCard } from '../../widgets/backup/ExportCard';
import { ImportButton } from '../../widgets/backup/ImportButton';
import { SavedCopyCard } from '../../widgets/backup/SavedCopyCard';
import { StatusCard } from '../../widgets/backup/StatusCard';
import { StorageNotice } from '../../widgets/storage/StorageNotice';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const hasPeople = useAppSelector(state => selectProfiles(state).length > 0);

  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScreenScroll
        footer={
          !hasPeople && (
            <ImportButton variant="primary" title={t('import.start')} />
          )
        }
      >
        <StorageNotice />
        {hasPeople ? (
          <>
            <StatusCard />
            <ExportCard />
            <ActionCard
              icon="download"
              title={t('import.title')}
              message={t('import.message')}
            >
              <ImportButton variant="tinted" title={t('import.start')} />
            </ActionCard>
            <Text variant="caption" color="textSecondary" isCentered>
              {t('privacy')}
            </Text>
          </>
        ) : (
          <EmptyState
            icon="download"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
        <SavedCopyCard />
      </ScreenScroll>
    </Screen>
  );
}
