import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  selectEpisodeTemperatures,
  useAppSelector,
  useDeviceLocale,
  useNowMs,
  useSettings,
} from '../../features/store';
import {
  formatTemperatureValue,
  getTemperatureTrend,
} from '../../features/temperature';
import {
  formatDuration,
  formatElapsedTime,
  formatTimeWithDay,
} from '../../shared/datetime';
import { capitalizeFirstLetter } from '../../shared/format';
import type { Episode, TemperatureEntry } from '../../shared/schemas';
import {
  createStyles,
  radii,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '../../shared/theme';
import { GradientHeader, Row, Tag, Text } from '../../shared/ui';
import { Sparkline } from '../chart/Sparkline';
import { useBandAppearance } from '../common/temperatureBands';
import { useDayFormatter } from '../common/useDayFormatter';

function EpisodeDuration({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation('dashboard');
  const formatDayOf = useDayFormatter();
  const startedAtMs = Date.parse(episode.startedAt);
  const duration = formatDuration(useNowMs() - startedAtMs);
  return (
    <Text color="onGradient">
      {t('episode.since', { day: formatDayOf(startedAtMs), duration })}
    </Text>
  );
}

type ReadingProps = { latest: TemperatureEntry; previous?: TemperatureEntry };

function ReadingTrend({ latest, previous }: ReadingProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const nowMs = useNowMs();
  const locale = useDeviceLocale();
  const { tempUnit } = useSettings();
  const parts = [
    capitalizeFirstLetter(formatElapsedTime(Date.parse(latest.takenAt), nowMs)),
  ];
  if (previous) {
    const { direction, difference } = getTemperatureTrend(
      previous,
      latest,
      tempUnit,
    );
    const time = formatTimeWithDay(Date.parse(previous.takenAt), nowMs, locale);
    parts.push(
      t(`episode.trend.${direction}`, {
        difference: difference.toFixed(1),
        time,
      }),
    );
  }
  return (
    <Text variant="caption" color="onGradient">
      {parts.join(' · ')}
    </Text>
  );
}

function BandTag({ celsius }: { celsius: number }): ReactElement {
  return <Tag {...useBandAppearance(celsius)} />;
}

function ActiveEpisode({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation(['dashboard', 'format']);
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { tempUnit } = useSettings();
  const temperatures = useAppSelector(state =>
    selectEpisodeTemperatures(state, episode.id),
  );
  const latest = temperatures.at(-1);

  return (
    <>
      <Row stacking="start" style={styles.spread}>
        <EpisodeDuration episode={episode} />
        {latest && <BandTag celsius={latest.celsius} />}
      </Row>
      {latest ? (
        <>
          <Row style={styles.spread}>
            <Text variant="display" color="onGradient">
              {formatTemperatureValue(latest, tempUnit)}
              <Text
                variant="heading"
                color="onGradient"
              >{` ${t(`format:temperatureUnit.${tempUnit}`)}`}</Text>
            </Text>
            {!isLargeText && temperatures.length > 1 && (
              <Sparkline
                temperatures={temperatures}
                color={colors.onGradient}
                width={104}
                height={44}
              />
            )}
          </Row>
          <ReadingTrend latest={latest} previous={temperatures.at(-2)} />
        </>
      ) : (
        <Text variant="heading" color="onGradient" style={styles.placeholder}>
          {t('episode.noTemperature')}
        </Text>
      )}
    </>
  );
}

type Props = {
  episode: Episode | undefined;
  /** Shown above the card. */
  title?: ReactNode;
};

export function EpisodeHeader({ episode, title }: Props): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  return (
    <GradientHeader>
      {title && <View style={styles.title}>{title}</View>}
      <View accessible style={styles.card}>
        {episode ? (
          <ActiveEpisode episode={episode} />
        ) : (
          <>
            <Text
              variant="heading"
              color="onGradient"
              style={styles.placeholder}
            >
              {t('episode.none')}
            </Text>
            <Text color="onGradient">{t('episode.noneHint')}</Text>
          </>
        )}
      </View>
    </GradientHeader>
  );
}

const useStyles = createStyles(({ colors }) => ({
  title: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  card: {
    marginHorizontal: SCREEN_GUTTER,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.headerCard,
  },
  spread: { justifyContent: 'space-between' },
  placeholder: { paddingVertical: spacing.xs },
}));
