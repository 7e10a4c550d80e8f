import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectProfileById, useAppStore } from '../features/store';
import type { RootRoutes } from '../shared/navigation';
import { useServices } from '../shared/services';
import { useSheets } from '../shared/ui';

/** Opens the Dashboard of a pressed reminder's person. The scheduler holds a press until `areTabsMounted`. */
export function useReminderPresses(
  navigation: NavigationContainerRef<RootRoutes>,
  areTabsMounted: boolean,
): void {
  const store = useAppStore();
  const { reminderScheduler } = useServices();
  const { closeSheets } = useSheets();

  useEffect(() => {
    if (!areTabsMounted) {
      return undefined;
    }
    return reminderScheduler.subscribeToPresses(profileId => {
      if (!selectProfileById(store.getState(), profileId)) {
        return;
      }
      closeSheets(profileId);
      navigation.navigate('Tabs', {
        screen: 'PeopleTab',
        // `initial: false` keeps People beneath, and `pop` reuses a Dashboard that is in the stack.
        params: {
          screen: 'Dashboard',
          params: { profileId },
          initial: false,
          pop: true,
        },
      });
    });
  }, [areTabsMounted, closeSheets, navigation, reminderScheduler, store]);
}
