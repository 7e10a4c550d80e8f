import { useTranslation } from 'react-i18next';

import { useReminders } from '../../features/reminders';
import { useServices } from '../../shared/services';
import { useQuestion, useToasts } from '../../shared/ui';

/** `saveChoice` stores the user's choice. Resolves with whether reminders are now scheduled. */
type EnableReminders = (
  saveChoice: (isEnabled: boolean) => void,
) => Promise<boolean>;

/** Returns the function behind the bell and the switch, which is the only one that asks for permission. */
export function useEnableReminders(): EnableReminders {
  const { t } = useTranslation('reminders');
  const { reminderScheduler } = useServices();
  const { hasPermission, reconcile } = useReminders();
  const askQuestion = useQuestion();
  const { showToast } = useToasts();

  function offerSystemSettings(): Promise<boolean | undefined> {
    return askQuestion({
      title: t('refused.title'),
      message: t('refused.message'),
      icon: 'bell',
      tone: 'accent',
      answers: [
        { value: true, title: t('refused.openSettings'), variant: 'primary' },
        { value: false, title: t('refused.notNow'), variant: 'secondary' },
      ],
    });
  }

  return async saveChoice => {
    try {
      if (!hasPermission && !(await reminderScheduler.requestPermission())) {
        if (await offerSystemSettings()) {
          // The choice takes effect if the user returns with the permission.
          saveChoice(true);
          await reminderScheduler.openSystemSettings();
        }
        return false;
      }
      saveChoice(true);
      if (await reconcile()) {
        return true;
      }
    } catch (error) {
      console.warn('The notification permission request failed.', error);
    }
    saveChoice(false);
    showToast({ message: t('failed'), isError: true });
    return false;
  };
}
