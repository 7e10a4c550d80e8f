import type { EpisodeSummary } from '../../features/store';
import {
  formatTemperature,
  getTemperatureBand,
} from '../../features/temperature';
import type { DeviceLocale } from '../../shared/datetime';
import { formatInlineDrugName } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { DRUGS, type Episode, type Settings } from '../../shared/schemas';
import { formatEpisodeDates, formatEpisodeDuration } from './episodePeriod';

type Input = {
  name: string;
  episode: Episode;
  summary: EpisodeSummary;
  settings: Settings;
  locale: DeviceLocale;
};

/** The spoken label of an episode's card. The note is last, because it can be long. */
export function describeEpisode({
  name,
  episode,
  summary: { peak, doseCounts },
  settings: { tempUnit, feverThresholdC },
  locale,
}: Input): string {
  const peakText = peak
    ? i18n.t('history:spokenPeak', {
        temperature: formatTemperature(peak, tempUnit),
        band: i18n.t(
          `temperature:band.${getTemperatureBand(peak.celsius, feverThresholdC)}`,
        ),
      })
    : i18n.t('history:noPeak');
  const doseTexts = DRUGS.map(drug =>
    i18n.t('history:spokenDoseCount', {
      count: doseCounts[drug],
      drug: formatInlineDrugName(drug, locale.region),
    }),
  );
  return [
    name,
    formatEpisodeDates(episode, 'medium', locale),
    formatEpisodeDuration(episode, 'spoken'),
    peakText,
    ...doseTexts,
    episode.note,
  ]
    .filter(Boolean)
    .join(', ');
}
