import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectCompletedEpisodes,
  selectProfileById,
  selectProfiles,
  useAppSelector,
} from '../../features/store';
import type { HistoryScreenProps } from '../../shared/navigation';
import {
  Button,
  EmptyState,
  PageTitle,
  Screen,
  ScreenScroll,
} from '../../shared/ui';
import { EpisodeList } from '../../widgets/history/EpisodeList';
import { EVERYONE, PersonFilter } from '../../widgets/history/PersonFilter';
import { ReportButton } from '../../widgets/history/ReportButton';

export function HistoryScreen({
  navigation,
}: HistoryScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('history');
  const [filter, setFilter] = useState(EVERYONE);
  // `undefined` for `EVERYONE`, and after the person is deleted.
  const profile = useAppSelector(state => selectProfileById(state, filter));
  const profileId = profile?.id;
  const hasProfiles = useAppSelector(state => selectProfiles(state).length > 0);
  const allEpisodes = useAppSelector(selectCompletedEpisodes);
  const episodes = useMemo(
    () =>
      profileId
        ? allEpisodes.filter(episode => episode.profileId === profileId)
        : allEpisodes,
    [allEpisodes, profileId],
  );
  const openEpisode = useCallback(
    (episodeId: string) => navigation.navigate('Timeline', { episodeId }),
    [navigation],
  );

  const personFilter = (
    <PersonFilter value={profileId ?? EVERYONE} onChange={setFilter} />
  );
  const reportButton = hasProfiles && (
    <ReportButton
      onPress={() => navigation.navigate('Report', { profileId })}
    />
  );
  const isFiltered = profile && allEpisodes.length > 0;
  const emptyAction = isFiltered ? (
    <Button
      title={t('empty.filteredAction')}
      onPress={() => setFilter(EVERYONE)}
    />
  ) : (
    <Button
      title={t('empty.action')}
      onPress={() => navigation.getParent()?.navigate('PeopleTab')}
    />
  );

  return (
    <Screen header={<PageTitle title={t('title')} trailing={reportButton} />}>
      {episodes.length > 0 ? (
        <EpisodeList
          episodes={episodes}
          header={personFilter}
          onEpisodePress={openEpisode}
        />
      ) : (
        <ScreenScroll>
          {allEpisodes.length > 0 && personFilter}
          <EmptyState
            icon="history"
            title={
              isFiltered
                ? t('empty.filteredTitle', { name: profile.name })
                : t('empty.title')
            }
            message={t('empty.message')}
            action={emptyAction}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
