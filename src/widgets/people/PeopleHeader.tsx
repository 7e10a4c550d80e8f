import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findStatusProfiles } from '../../features/backup';
import { selectUnwellCount } from '../../features/people';
import { selectProfiles, useAppSelector } from '../../features/store';
import { GradientHeader, IconButton, PageTitle } from '../../shared/ui';
import { useShareStatus } from '../backup/useShareStatus';

export function PeopleHeader(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const shareStatus = useShareStatus();
  const hasProfiles = useAppSelector(state => selectProfiles(state).length > 0);
  const unwellCount = useAppSelector(selectUnwellCount);
  const hasStatus = useAppSelector(
    state => findStatusProfiles(state).length > 0,
  );
  return (
    <GradientHeader>
      <PageTitle
        isOnGradient
        title={t('common:tabs.people')}
        subtitle={
          hasProfiles ? t('unwellCount', { count: unwellCount }) : undefined
        }
        trailing={
          hasStatus && (
            <IconButton
              icon="share"
              color="onGradient"
              label={t('shareStatus')}
              onPress={() => shareStatus()}
            />
          )
        }
      />
    </GradientHeader>
  );
}
