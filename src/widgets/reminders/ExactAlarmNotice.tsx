import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  selectAreRemindersInUse,
  useReminders,
} from '../../features/reminders';
import { useAppSelector } from '../../features/store';
import { useServices } from '../../shared/services';
import { spacing } from '../../shared/theme';
import { Button, Notice, useToasts } from '../../shared/ui';

/** Shown while reminders are in use and Android denies exact alarms. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation('reminders', { keyPrefix: 'exactAlarms' });
  const { reminderScheduler } = useServices();
  const { showToast } = useToasts();
  const { hasPermission, hasExactAlarmPermission } = useReminders();
  const areRemindersInUse = useAppSelector(selectAreRemindersInUse);

  if (!areRemindersInUse || !hasPermission || hasExactAlarmPermission) {
    return null;
  }

  function openSettings(): void {
    reminderScheduler
      .openExactAlarmSettings()
      .catch(() => showToast({ message: t('failed'), isError: true }));
  }

  return (
    <View style={styles.container}>
      <Notice
        icon="clock"
        title={t('title')}
        message={t('message')}
        actions={
          <Button
            variant="surface"
            title={t('openSettings')}
            onPress={openSettings}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
