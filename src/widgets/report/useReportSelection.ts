import { useMemo, useState } from 'react';

import {
  type DateRange,
  getDateRange,
  type ReportPeriod,
} from '../../features/report';
import {
  type RootState,
  selectActiveEpisode,
  selectCompletedEpisodes,
  selectEpisodeById,
  selectProfileById,
  selectProfileEpisodes,
  selectProfiles,
  useAppSelector,
  useDeviceLocale,
  useLocalDate,
} from '../../features/store';
import { addDays } from '../../shared/datetime';
import type { Episode, Profile } from '../../shared/schemas';

const DEFAULT_RANGE_DAY_COUNT = 7;

/** What the user has chosen. An absent or deleted record is replaced by a default. */
export type ReportChoice = {
  profileId?: string;
  episodeId?: string;
  mode: ReportPeriod['kind'];
  range?: DateRange;
};

export type ReportSelection = {
  /** Undefined when there are no people. */
  profile: Profile | undefined;
  /** Undefined when `profile` has no episode. */
  episode: Episode | undefined;
  mode: ReportPeriod['kind'];
  range: DateRange;
  isRangeReversed: boolean;
  /** Null when `mode` has no episode or no valid range. */
  period: ReportPeriod | null;
  updateChoice(changes: Partial<ReportChoice>): void;
};

/** The first person who is unwell, else the one last unwell, else the first. */
function selectDefaultProfile(state: RootState): Profile | undefined {
  const profiles = selectProfiles(state);
  return (
    profiles.find(({ id }) => selectActiveEpisode(state, id)) ??
    profiles.find(
      ({ id }) => id === selectCompletedEpisodes(state)[0]?.profileId,
    ) ??
    profiles[0]
  );
}

function selectChosenProfile(
  state: RootState,
  { profileId, episodeId }: ReportChoice,
): Profile | undefined {
  const id =
    profileId ?? (episodeId && selectEpisodeById(state, episodeId)?.profileId);
  return (id && selectProfileById(state, id)) || selectDefaultProfile(state);
}

function selectChosenEpisode(
  state: RootState,
  profileId: string,
  episodeId: string | undefined,
): Episode | undefined {
  const episodes = selectProfileEpisodes(state, profileId);
  return (
    episodes.find(({ id }) => id === episodeId) ??
    selectActiveEpisode(state, profileId) ??
    episodes[0]
  );
}

export function useReportSelection(
  initialChoice: Pick<ReportChoice, 'profileId' | 'episodeId'>,
): ReportSelection {
  const today = useLocalDate();
  const { timeZone } = useDeviceLocale();
  const [choice, setChoice] = useState<ReportChoice>({
    ...initialChoice,
    mode: 'episode',
  });
  const profile = useAppSelector(state => selectChosenProfile(state, choice));
  const episode = useAppSelector(
    state =>
      profile && selectChosenEpisode(state, profile.id, choice.episodeId),
  );

  return useMemo(() => {
    const episodePeriod: ReportPeriod | null = episode
      ? { kind: 'episode', episode }
      : null;
    const defaultRange = episodePeriod
      ? getDateRange(episodePeriod, today, timeZone)
      : {
          startDate: addDays(today, 1 - DEFAULT_RANGE_DAY_COUNT),
          endDate: today,
        };
    const range = choice.range ?? defaultRange;
    const isRangeReversed = range.endDate < range.startDate;
    const rangePeriod: ReportPeriod | null = isRangeReversed
      ? null
      : { kind: 'dates', ...range };
    return {
      profile,
      episode,
      mode: choice.mode,
      range,
      isRangeReversed,
      period: choice.mode === 'episode' ? episodePeriod : rangePeriod,
      updateChoice: changes =>
        setChoice(current => ({ ...current, ...changes })),
    };
  }, [profile, episode, choice, today, timeZone]);
}
