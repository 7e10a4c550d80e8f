import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { findStatusProfiles } from '../../features/backup';
import { useAppSelector } from '../../features/store';
import { Button, Notice, Text } from '../../shared/ui';
import { ActionCard } from './ActionCard';
import { useShareStatus } from './useShareStatus';

const MAX_NAMED_COUNT = 4;

export function StatusCard(): ReactElement {
  const { t } = useTranslation('backup');
  const shareStatus = useShareStatus();
  const profiles = useAppSelector(findStatusProfiles, shallowEqual);
  const names = profiles.map(profile => profile.name).join(', ');

  return (
    <ActionCard
      icon="message-square-text"
      title={t('status.title')}
      message={t('status.message')}
    >
      {profiles.length === 0 ? (
        <Notice
          tone="success"
          icon="circle-check"
          message={t('status.nobody')}
        />
      ) : (
        <>
          <Button
            icon="share"
            title={t('status.share')}
            onPress={shareStatus}
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {profiles.length > MAX_NAMED_COUNT
              ? t('status.manyPeople', { count: profiles.length })
              : t('status.people', { names })}
          </Text>
        </>
      )}
    </ActionCard>
  );
}
