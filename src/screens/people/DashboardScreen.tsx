import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectActiveEpisode, useAppSelector } from '../../features/store';
import type { PeopleScreenProps } from '../../shared/navigation';
import { DRUGS } from '../../shared/schemas';
import { useTheme } from '../../shared/theme';
import {
  BackHeader,
  Button,
  Fill,
  IconButton,
  Row,
  Screen,
  ScreenScroll,
} from '../../shared/ui';
import { OverdoseNotice } from '../../widgets/common/OverdoseNotice';
import { useScreenProfile } from '../../widgets/common/useScreenProfile';
import { EpisodeAdvice } from '../../widgets/dashboard/EpisodeAdvice';
import { EpisodeHeader } from '../../widgets/dashboard/EpisodeHeader';
import { InactiveEpisodeNotice } from '../../widgets/dashboard/InactiveEpisodeNotice';
import { PersonSwitcher } from '../../widgets/dashboard/PersonSwitcher';
import { ProfileNotices } from '../../widgets/dashboard/ProfileNotices';
import { useEndEpisode } from '../../widgets/dashboard/useEndEpisode';
import { useEntrySheets } from '../../widgets/entry/useEntrySheets';
import { MedicationTile } from '../../widgets/medication/MedicationTile';
import { StorageNotice } from '../../widgets/storage/StorageNotice';

export function DashboardScreen({
  navigation,
  route,
}: PeopleScreenProps<'Dashboard'>): ReactElement | null {
  const { profileId } = route.params;
  const { t } = useTranslation('dashboard');
  const { isLargeText } = useTheme();
  const profile = useScreenProfile(profileId);
  const episode = useAppSelector(state =>
    selectActiveEpisode(state, profileId),
  );
  const { openTemperatureSheet } = useEntrySheets();
  const endEpisode = useEndEpisode();
  if (!profile) {
    return null;
  }

  const editProfile = (): void =>
    navigation.navigate('ProfileForm', { profileId });
  const personSwitcher = (
    <PersonSwitcher
      profile={profile}
      onSwitch={id => navigation.setParams({ profileId: id })}
    />
  );
  // At large text the name scrolls, because a long one would cover the screen from the fixed header.
  const hero = (
    <EpisodeHeader episode={episode} title={isLargeText && personSwitcher} />
  );
  const header = (
    <BackHeader
      isOnGradient
      title={<Fill>{!isLargeText && personSwitcher}</Fill>}
      trailing={
        <IconButton
          icon="square-pen"
          color="onGradient"
          label={t('editPerson', { name: profile.name })}
          onPress={editProfile}
        />
      }
    />
  );

  return (
    <Screen hasGradient header={header}>
      <ScreenScroll key={profileId} hero={hero}>
        <OverdoseNotice profile={profile} />
        {episode && <EpisodeAdvice profile={profile} episode={episode} />}
        <StorageNotice />
        <ProfileNotices profile={profile} onEditProfile={editProfile} />
        {episode && (
          <InactiveEpisodeNotice profile={profile} episode={episode} />
        )}
        {DRUGS.map(drug => (
          <MedicationTile key={drug} profile={profile} drug={drug} />
        ))}
        <Row wraps>
          <Button
            variant="tinted"
            icon="thermometer"
            title={t('logTemperature')}
            onPress={() => openTemperatureSheet({ profileId })}
            style={styles.action}
          />
          {episode && (
            <Button
              variant="tinted"
              icon="chart-line"
              title={t('timeline')}
              onPress={() =>
                navigation.navigate('Timeline', { episodeId: episode.id })
              }
              style={styles.action}
            />
          )}
        </Row>
        {episode && (
          <Button
            variant="plain"
            title={t('endEpisode')}
            onPress={() => endEpisode(profile, episode)}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
