import { useTranslation } from 'react-i18next';

import { groupBy } from '../../shared/collections';
import { formatPeriodOption } from '../../features/report';
import {
  type RootState,
  selectDeviceLocale,
  selectEpisodeSummary,
  selectLocalDate,
  selectProfileEpisodes,
  selectSettings,
  useAppStore,
} from '../../features/store';
import { formatTemperature } from '../../features/temperature';
import { getLocalDate } from '../../shared/datetime';
import { i18n } from '../../shared/i18n';
import type { Episode } from '../../shared/schemas';
import { type Option, useOptionPicker } from '../../shared/ui';

/** Older episodes are grouped by year, so that the sheet opens equally fast with hundreds. */
const RECENT_EPISODE_COUNT = 12;
const NOTE_EXCERPT_LENGTH = 60;

function formatNoteExcerpt(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, NOTE_EXCERPT_LENGTH).join('');
  return characters.length > NOTE_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

function createOption(state: RootState, episode: Episode): Option<string> {
  const { peak } = selectEpisodeSummary(state, episode.id);
  const details = [
    peak &&
      i18n.t('report:peakTemperature', {
        temperature: formatTemperature(peak, selectSettings(state).tempUnit),
      }),
    episode.note && formatNoteExcerpt(episode.note),
  ];
  return {
    value: episode.id,
    title: formatPeriodOption(
      { kind: 'episode', episode },
      selectLocalDate(state),
      selectDeviceLocale(state),
    ),
    description: details.filter(Boolean).join(' · ') || undefined,
  };
}

/** Returns a function that resolves with the id of one of the same person's episodes, or `undefined` on dismissal. */
export function useEpisodePicker(): (
  selectedEpisode: Episode,
) => Promise<string | undefined> {
  const { t } = useTranslation('report');
  const store = useAppStore();
  const pickOption = useOptionPicker();

  return async ({ id: selectedValue, profileId }) => {
    const state = store.getState();
    const { timeZone } = selectDeviceLocale(state);
    const getYear = ({ startedAt }: Episode): string =>
      getLocalDate(Date.parse(startedAt), timeZone).slice(0, 4);
    const createOptions = (episodes: Episode[]): Option<string>[] =>
      episodes.map(episode => createOption(state, episode));

    const episodes = selectProfileEpisodes(state, profileId);
    const recentEpisodes = episodes.slice(0, RECENT_EPISODE_COUNT);
    const olderByYear = groupBy(episodes.slice(RECENT_EPISODE_COUNT), getYear);
    const yearOptions = Array.from(olderByYear, ([year, { length }]) => ({
      value: year,
      title: recentEpisodes.map(getYear).includes(year)
        ? t('earlierEpisodes', { year })
        : t('episodesOfYear', { year }),
      description: t('episodeCount', { count: length }),
    }));

    const value = await pickOption({
      title: t('episode'),
      options: [...createOptions(recentEpisodes), ...yearOptions],
      selectedValue,
    });
    const yearEpisodes = value && olderByYear.get(value);
    return yearEpisodes
      ? pickOption({
          title: t('episodesOfYear', { year: value }),
          options: createOptions(yearEpisodes),
          selectedValue,
        })
      : value;
  };
}
