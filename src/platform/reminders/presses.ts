import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import type { ReminderScheduler } from '../../shared/services';
import { parseReminder } from './notification';

/** Registers notifee's event handlers for the life of the process. A press is held until there is a listener. */
export function registerPressHandlers(): ReminderScheduler['subscribeToPresses'] {
  const listeners = new Set<(profileId: string) => void>();
  // The press that launches the app arrives both as an event and as the initial notification.
  const reportedPressKeys = new Set<string>();
  let unreportedProfileId: string | null = null;

  function flushPress(): void {
    const profileId = unreportedProfileId;
    if (profileId !== null && listeners.size > 0) {
      unreportedProfileId = null;
      listeners.forEach(listener => listener(profileId));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const reminder = parseReminder(notification);
    if (reminder === null) {
      return;
    }
    const pressKey = `${reminder.id}@${reminder.fireAtMs}`;
    if (!reportedPressKeys.has(pressKey)) {
      reportedPressKeys.add(pressKey);
      unreportedProfileId = reminder.profileId;
      flushPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    flushPress();
    // Read here and not at start-up, when Android may have no activity yet.
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification))
      .catch(error => console.warn('getInitialNotification failed.', error));
    return () => {
      listeners.delete(listener);
    };
  };
}
