import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  selectActiveEpisode,
  selectLatestTemperature,
  useAppSelector,
  useNowMs,
} from '../../features/store';
import { formatElapsedTime } from '../../shared/datetime';
import { bindUnits } from '../../shared/format';
import {
  DRUGS,
  type Profile,
  type TemperatureEntry,
} from '../../shared/schemas';
import {
  createStyles,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '../../shared/theme';
import { Card, Icon, PersonBadge, Row, Text, Touchable } from '../../shared/ui';
import { OverdoseNotice } from '../common/OverdoseNotice';
import { useAgeAndWeight } from '../common/useAgeAndWeight';
import { useDayFormatter } from '../common/useDayFormatter';
import { InactiveEpisodeNotice } from '../dashboard/InactiveEpisodeNotice';
import { DrugPill } from '../medication/DrugPill';
import { TemperatureShortcut } from './TemperatureShortcut';
import { UrgentAdvice } from './UrgentAdvice';

function LastReadingText({ latest }: { latest: TemperatureEntry }): string {
  const { t } = useTranslation('people');
  const elapsed = formatElapsedTime(Date.parse(latest.takenAt), useNowMs());
  return bindUnits(` · ${t('card.lastReading', { elapsed })}`);
}

type Props = { profile: Profile; onOpen: (profileId: string) => void };

export const PersonCard = memo(function ProfileCard({
  profile,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const formatDayOf = useDayFormatter();
  const ageAndWeight = useAgeAndWeight(profile);
  const episode = useAppSelector(state =>
    selectActiveEpisode(state, profile.id),
  );
  const latest = useAppSelector(state =>
    selectLatestTemperature(state, profile.id),
  );
  const openDashboard = (): void => onOpen(profile.id);

  return (
    // The whole card takes taps. For screen readers and the keyboard, the name is the control.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openDashboard}
      style={({ pressed }) => [styles.container, pressed && styles.pressed]}
    >
      <Card style={styles.card}>
        <Row wraps gap={spacing.xs} rowGap={isLargeText ? spacing.xs : 0}>
          <Touchable
            label={`${profile.name}, ${ageAndWeight}`}
            onPress={openDashboard}
            style={styles.identity}
          >
            {!isLargeText && <PersonBadge profile={profile} />}
            <View style={styles.names}>
              <Row gap={0}>
                <Text variant="title">{profile.name}</Text>
                <Icon name="chevron-right" size={18} color="iconMuted" />
              </Row>
              <Text variant="caption" color="textSecondary">
                {ageAndWeight}
              </Text>
            </View>
          </Touchable>
          <TemperatureShortcut profile={profile} latest={latest} />
        </Row>
        <Text variant="caption" color="textSecondary" style={styles.episode}>
          {episode
            ? t('card.unwellSince', {
                day: formatDayOf(Date.parse(episode.startedAt)),
              })
            : t('card.noEpisode')}
          {latest && <LastReadingText latest={latest} />}
        </Text>
        <OverdoseNotice profile={profile} />
        {latest && <UrgentAdvice profile={profile} latest={latest} />}
        <Row stacking="stretch" style={styles.pills}>
          {DRUGS.map(drug => (
            <DrugPill key={drug} profile={profile} drug={drug} />
          ))}
        </Row>
        {episode && (
          <InactiveEpisodeNotice profile={profile} episode={episode} />
        )}
      </Card>
    </Pressable>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  container: { marginHorizontal: SCREEN_GUTTER, marginBottom: spacing.md },
  pressed: { opacity: 0.8 },
  card: { gap: spacing.sm, paddingTop: spacing.md },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : 152,
  },
  names: { flex: 1 },
  episode: { paddingHorizontal: 2 },
  pills: { alignItems: 'stretch' },
}));
