import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectStorageStatus, useAppSelector } from '../../features/store';
import { Button } from '../../shared/ui';
import { ActionCard } from './ActionCard';
import { useShareSavedCopy } from './useShareSavedCopy';

/** Offers the copy of corrupt data once the storage notice, which offers it too, is dismissed. */
export function SavedCopyCard(): ReactElement | null {
  const { t } = useTranslation('storage');
  const shareSavedCopy = useShareSavedCopy();
  const dataLoss = useAppSelector(state => selectStorageStatus(state).dataLoss);

  if (!dataLoss?.isNoticeDismissed) {
    return null;
  }
  return (
    <ActionCard
      icon="triangle-alert"
      tone="warning"
      title={t('savedCopy.title')}
      message={t('savedCopy.message')}
    >
      <Button
        variant="secondary"
        icon="share"
        title={t('savedCopy.share')}
        onPress={shareSavedCopy}
      />
    </ActionCard>
  );
}
