import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectReminderTimeMs, useReminders } from '../../features/reminders';
import {
  chooseReminder,
  selectIsReminderEnabled,
  useAppDispatch,
  useAppSelector,
  useDeviceLocale,
} from '../../features/store';
import { formatTimeWithDay } from '../../shared/datetime';
import { formatInlineDrugName } from '../../shared/format';
import type { Drug } from '../../shared/schemas';
import { useServices } from '../../shared/services';
import { createStyles } from '../../shared/theme';
import { IconButton, useToasts } from '../../shared/ui';
import { useEnableReminders } from './useEnableReminders';

type Props = { profileId: string; drug: Drug };

/** Switches the reminder for the current wait. Renders nothing when no reminder is possible. */
export function ReminderBell({ profileId, drug }: Props): ReactElement | null {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const locale = useDeviceLocale();
  const { clock } = useServices();
  const { showToast } = useToasts();
  const { hasPermission, hasExactAlarmPermission } = useReminders();
  const enableReminders = useEnableReminders();
  const fireAtMs = useAppSelector(state =>
    selectReminderTimeMs(state, profileId, drug),
  );
  const isChosen = useAppSelector(state =>
    selectIsReminderEnabled(state, profileId, drug),
  );

  if (fireAtMs === null) {
    return null;
  }
  const isOn = isChosen && hasPermission;

  const saveChoice = (isEnabled: boolean): void =>
    dispatch(chooseReminder(profileId, drug, isEnabled));

  const handlePress = async (): Promise<void> => {
    if (isOn) {
      saveChoice(false);
      showToast({ message: t('removed') });
    } else if (await enableReminders(saveChoice)) {
      const time = formatTimeWithDay(fireAtMs, clock.getNowMs(), locale);
      const messageKey = hasExactAlarmPermission ? 'set' : 'setInexact';
      showToast({ message: t(messageKey, { time }) });
    }
  };

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={t('bell', { drug: formatInlineDrugName(drug, locale.region) })}
      icon={isOn ? 'bell-ring' : 'bell'}
      color={isOn ? drug : 'textSecondary'}
      style={isOn && styles[drug]}
      onPress={handlePress}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  paracetamol: { backgroundColor: colors.tones.paracetamol.tint },
  ibuprofen: { backgroundColor: colors.tones.ibuprofen.tint },
}));
