import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersistence } from '../../features/persistence';
import { selectStorageStatus, useAppSelector } from '../../features/store';
import { createStyles, spacing } from '../../shared/theme';
import { Fill, Icon, Text, Touchable, useAnnouncement } from '../../shared/ui';

/** Shown on every screen while a change is not stored, after a failed write or read. */
export function UnsavedChangesBar(): ReactElement | null {
  const { t } = useTranslation('storage');
  const styles = useStyles();
  const persistence = usePersistence();
  const { hasUnsavedChanges, readStatus } = useAppSelector(selectStorageStatus);
  const message = t(
    readStatus === 'readFailed'
      ? 'notSaved.readFailedMessage'
      : 'notSaved.message',
  );
  const label = `${t('notSaved.title')}. ${message}`;

  useAnnouncement(hasUnsavedChanges ? label : null);

  if (!hasUnsavedChanges) {
    return null;
  }
  return (
    <Touchable
      label={label}
      onPress={() => persistence.retry()}
      style={styles.bar}
    >
      <Icon name="triangle-alert" size={22} color="warning" />
      <Fill>
        <Text weight="semibold" color="warning">
          {t('notSaved.title')}
        </Text>
        <Text variant="tabLabel" weight="regular">
          {message}
        </Text>
      </Fill>
      <Icon name="rotate-ccw" size={20} color="warning" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tones.warning.tint,
  },
}));
