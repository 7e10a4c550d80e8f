import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectProfileById, useAppSelector } from '../../features/store';
import type { Profile } from '../../shared/schemas';

/** Returns the screen's profile, and leaves the screen when no profile has `profileId` any more. */
export function useScreenProfile(
  profileId: string | undefined,
): Profile | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const profile = useAppSelector(state =>
    profileId === undefined ? undefined : selectProfileById(state, profileId),
  );
  const isMissing = profileId !== undefined && profile === undefined;

  useEffect(() => {
    if (isMissing && isFocused) {
      navigation.goBack();
    }
  }, [isMissing, isFocused, navigation]);

  return profile;
}
