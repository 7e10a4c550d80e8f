import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  selectEpisodeSummary,
  selectProfileById,
  useAppSelector,
  useDeviceLocale,
  useSettings,
} from '../../features/store';
import { DRUGS, type Episode } from '../../shared/schemas';
import { spacing, useTheme } from '../../shared/theme';
import {
  Card,
  DrugBadge,
  Fill,
  Icon,
  PersonBadge,
  Row,
  Text,
  Touchable,
} from '../../shared/ui';
import { describeEpisode } from './describeEpisode';
import { formatEpisodeDates, formatEpisodeDuration } from './episodePeriod';
import { PeakTrend } from './PeakTrend';

const SEPARATOR = ' · ';

type Props = { episode: Episode; onPress: (episodeId: string) => void };

export function EpisodeCard({ episode, onPress }: Props): ReactElement | null {
  const { t } = useTranslation('history');
  const { isLargeText } = useTheme();
  const settings = useSettings();
  const locale = useDeviceLocale();
  const profile = useAppSelector(state =>
    selectProfileById(state, episode.profileId),
  );
  const summary = useAppSelector(state =>
    selectEpisodeSummary(state, episode.id),
  );
  if (!profile) {
    return null;
  }
  const { name } = profile;

  return (
    <Touchable
      label={describeEpisode({ name, episode, summary, settings, locale })}
      onPress={() => onPress(episode.id)}
    >
      <Card>
        <Row gap={spacing.md}>
          {!isLargeText && <PersonBadge profile={profile} />}
          <Fill>
            <Text variant="body" numberOfLines={isLargeText ? 6 : 2}>
              {episode.note ? name + SEPARATOR + episode.note : name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatEpisodeDates(episode, 'dayMonth', locale) +
                SEPARATOR +
                formatEpisodeDuration(episode)}
            </Text>
          </Fill>
          <Icon name="chevron-right" size={20} color="iconMuted" />
        </Row>
        <Row wraps style={styles.figures}>
          {summary.peak ? (
            <PeakTrend peak={summary.peak} />
          ) : (
            <Text color="textSecondary">{t('noPeak')}</Text>
          )}
          <Row gap={spacing.md}>
            {DRUGS.map(drug => (
              <Row key={drug} gap={6}>
                <DrugBadge drug={drug} size={isLargeText ? 40 : 26} />
                <Text weight="semibold">{summary.doseCounts[drug]}</Text>
              </Row>
            ))}
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
});
