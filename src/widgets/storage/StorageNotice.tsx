import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersistence } from '../../features/persistence';
import { selectStorageNotice, useAppSelector } from '../../features/store';
import { Button, Notice } from '../../shared/ui';
import { useShareSavedCopy } from '../backup/useShareSavedCopy';

/** Explains why the app started without its stored records. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation(['storage', 'common']);
  const persistence = usePersistence();
  const shareSavedCopy = useShareSavedCopy();
  const notice = useAppSelector(selectStorageNotice);

  if (notice !== 'readFailed' && notice !== 'corrupt') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      isAnnounced
      title={t(`${notice}.title`)}
      message={t(`${notice}.message`)}
      actions={
        notice === 'readFailed' ? (
          <Button
            variant="surface"
            title={t('common:tryAgain')}
            onPress={persistence.retry}
          />
        ) : (
          <>
            <Button
              variant="surface"
              icon="share"
              title={t('savedCopy.share')}
              onPress={shareSavedCopy}
            />
            <Button
              variant="surface"
              title={t('corrupt.dismiss')}
              onPress={persistence.dismissNotice}
            />
          </>
        )
      }
    />
  );
}
