import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  selectEpisodeById,
  selectProfileById,
  useAppSelector,
} from '../../features/store';
import type { EpisodeScreenProps } from '../../shared/navigation';
import { spacing, useTheme } from '../../shared/theme';
import { BackHeader, Screen } from '../../shared/ui';
import { ReportButton } from '../../widgets/history/ReportButton';
import { Timeline } from '../../widgets/timeline/Timeline';

export function TimelineScreen({
  navigation,
  route,
}: EpisodeScreenProps<'Timeline'>): ReactElement {
  const { t } = useTranslation('timeline');
  const { isLargeText } = useTheme();
  const { episodeId } = route.params;
  const episode = useAppSelector(state => selectEpisodeById(state, episodeId));
  const profile = useAppSelector(
    state => episode && selectProfileById(state, episode.profileId),
  );
  const isMissing = !episode;

  useFocusEffect(
    useCallback(() => {
      if (isMissing) {
        navigation.goBack();
      }
    }, [isMissing, navigation]),
  );

  if (!episode || !profile) {
    return <Screen>{null}</Screen>;
  }
  return (
    <Screen
      header={
        <BackHeader
          title={
            isLargeText ? t('shortTitle') : t('title', { name: profile.name })
          }
          trailing={
            <ReportButton
              style={styles.reportButton}
              onPress={() => navigation.navigate('Report', { episodeId })}
            />
          }
        />
      }
    >
      <Timeline episode={episode} profile={profile} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reportButton: { marginHorizontal: spacing.xs },
});
