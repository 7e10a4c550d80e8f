import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Episode } from '../../shared/schemas';
import { Button, EmptyState } from '../../shared/ui';
import { useEntrySheets } from '../entry/useEntrySheets';

type Props = { episode: Episode };

export function EmptyTimeline({ episode }: Props): ReactElement {
  const { t } = useTranslation('timeline');
  const { openTemperatureSheet } = useEntrySheets();
  if (episode.status === 'completed') {
    return (
      <EmptyState
        icon="chart-line"
        title={t('empty.endedTitle')}
        message={t('empty.endedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="chart-line"
      title={t('empty.title')}
      message={t('empty.message')}
      action={
        <Button
          icon="thermometer"
          title={t('empty.action')}
          onPress={() => openTemperatureSheet({ profileId: episode.profileId })}
        />
      }
    />
  );
}
