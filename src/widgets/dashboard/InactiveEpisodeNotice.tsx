import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectInactiveSinceMs } from '../../features/people';
import { useAppSelector } from '../../features/store';
import type { Episode, Profile } from '../../shared/schemas';
import { Button, Notice } from '../../shared/ui';
import { useDayFormatter } from '../common/useDayFormatter';
import { useEndEpisode } from './useEndEpisode';

type Props = { profile: Profile; episode: Episode };

/** Offers to end an episode that has had no entry for 3 days. */
export function InactiveEpisodeNotice({
  profile,
  episode,
}: Props): ReactElement | null {
  const { t } = useTranslation('dashboard', { keyPrefix: 'inactiveEpisode' });
  const formatDayOf = useDayFormatter();
  const endEpisode = useEndEpisode();
  const inactiveSinceMs = useAppSelector(state =>
    selectInactiveSinceMs(state, episode),
  );
  if (inactiveSinceMs === null) {
    return null;
  }
  return (
    <Notice
      icon="history"
      title={t('title', { name: profile.name })}
      message={t('message', { day: formatDayOf(inactiveSinceMs) })}
      actions={
        <Button
          variant="surface"
          title={t('end')}
          onPress={() => endEpisode(profile, episode, inactiveSinceMs)}
        />
      }
    />
  );
}
