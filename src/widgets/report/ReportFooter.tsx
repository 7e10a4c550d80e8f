import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../features/report';
import { SCREEN_GUTTER, spacing, useTheme } from '../../shared/theme';
import { Button, Notice, Text, useAnnouncement } from '../../shared/ui';
import { useReportExport } from './useReportExport';

type Props = { report: Report };

/** The share button, with its progress and failure states. */
export function ReportFooter({ report }: Props): ReactElement {
  const { t } = useTranslation('report');
  const { isLargeText } = useTheme();
  const { status, startExport } = useReportExport(report);
  const isCreating = status === 'creating';
  useAnnouncement(status === 'idle' ? null : t(status));

  // At large text a notice would cover most of the preview.
  const failure = isLargeText ? (
    <Text variant="caption" weight="semibold" color="danger" isCentered>
      {t('failed')}
    </Text>
  ) : (
    <Notice tone="danger" message={t('failed')} />
  );
  return (
    <View style={styles.footer}>
      {status === 'failed' && failure}
      <Button
        title={isCreating ? t('creating') : t('share')}
        icon="share"
        isBusy={isCreating}
        onPress={startExport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
