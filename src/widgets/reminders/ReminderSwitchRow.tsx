import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminders } from '../../features/reminders';
import {
  settingsChanged,
  useAppDispatch,
  useSettings,
} from '../../features/store';
import { SwitchRow, useToasts } from '../../shared/ui';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { useEnableReminders } from './useEnableReminders';

/** Sets whether each wait has a reminder by default. */
export function ReminderSwitchRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { showToast } = useToasts();
  const { remindersByDefault } = useSettings();
  const { hasPermission } = useReminders();
  const enableReminders = useEnableReminders();

  function saveChoice(isEnabled: boolean): void {
    dispatch(settingsChanged({ remindersByDefault: isEnabled }));
  }

  async function handleChange(isOn: boolean): Promise<void> {
    if (!isOn) {
      saveChoice(false);
    } else if (await enableReminders(saveChoice)) {
      showToast({ message: t('switch.on') });
    }
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        title={t('switch.title')}
        description={
          remindersByDefault && !hasPermission ? t('switch.blocked') : undefined
        }
        isOn={remindersByDefault && hasPermission}
        onChange={handleChange}
      />
      <ExactAlarmNotice />
    </>
  );
}
