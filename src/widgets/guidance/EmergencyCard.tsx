import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { findEmergencyNumber } from '../../features/guidance';
import { useDeviceLocale } from '../../features/store';
import { createStyles, spacing } from '../../shared/theme';
import {
  Button,
  Card,
  Fill,
  Row,
  Text,
  useAnnouncement,
} from '../../shared/ui';

/** The emergency number of the device's region. Only the button dials it. */
export function EmergencyCard(): ReactElement {
  const { t } = useTranslation('guidance', { keyPrefix: 'help.emergency' });
  const styles = useStyles();
  const number = findEmergencyNumber(useDeviceLocale().region);
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const failureMessage = hasCallFailed ? t('callFailed', { number }) : null;
  useAnnouncement(failureMessage);

  function startCall(): void {
    Linking.openURL(`tel:${number}`).catch(() => setHasCallFailed(true));
  }

  return (
    <Card style={styles.card}>
      <Row stacking="stretch">
        <Fill accessible>
          <Text variant="body" weight="semibold" color="danger">
            {t('title')}
          </Text>
          <Text variant={number ? 'display' : 'title'}>
            {number ?? t('unknown')}
          </Text>
        </Fill>
        {number && (
          <Button
            variant="surface"
            icon="phone"
            title={t('call', { number })}
            onPress={startCall}
          />
        )}
      </Row>
      {number && <Text>{failureMessage ?? t('regionNote')}</Text>}
    </Card>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  card: {
    gap: isLargeText ? spacing.md : spacing.xs,
    paddingHorizontal: isLargeText ? spacing.lg : spacing.xl,
    backgroundColor: colors.tones.danger.tint,
  },
}));
