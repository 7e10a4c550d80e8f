import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecentDoseChange } from '../../features/backup';
import { useDeviceLocale } from '../../features/store';
import { formatDoseAmount, formatDrugName } from '../../shared/format';
import type { DoseEntry } from '../../shared/schemas';
import { spacing, useTheme } from '../../shared/theme';
import { DrugBadge, Fill, Row, Tag, Text } from '../../shared/ui';
import { useTimeFormatter } from './useTimeFormatter';

type Props = { change: RecentDoseChange };

function ChangeTag({ change }: Props): ReactElement | null {
  const { t } = useTranslation(['backup', 'format']);
  if (change.kind === 'edited') {
    return <Tag tone="accent" icon="pencil" title={t('preview.tag.edited')} />;
  }
  if (change.kind !== 'added') {
    const title = t(`preview.tag.${change.kind}`, { name: change.otherName });
    return <Tag tone="accent" icon="arrow-right-left" title={title} />;
  }
  if (change.isLikelyDuplicate) {
    const title = t('preview.tag.duplicate');
    return <Tag tone="warning" icon="triangle-alert" title={title} />;
  }
  const { flagReason } = change.dose;
  return (
    flagReason && (
      <Tag
        tone="danger"
        icon="flag"
        title={t(`format:flagReason.${flagReason}`)}
      />
    )
  );
}

export function DoseChangeRow({ change }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const { isLargeText } = useTheme();
  const { region } = useDeviceLocale();
  const formatTimestamp = useTimeFormatter();
  const describeDose = ({ drug, givenAt }: DoseEntry): string =>
    t('preview.dose', {
      drug: formatDrugName(drug, region),
      time: formatTimestamp(givenAt),
    });

  return (
    <Row
      accessible
      gap={isLargeText ? 0 : spacing.md}
      style={styles.topAligned}
    >
      {!isLargeText && <DrugBadge drug={change.dose.drug} />}
      <Fill style={styles.texts}>
        <Text variant="body">{describeDose(change.dose)}</Text>
        <Text color="textSecondary">{formatDoseAmount(change.dose)}</Text>
        {change.kind === 'edited' && (
          <Text color="textSecondary">
            {t('preview.was', {
              dose: describeDose(change.previous),
              amount: formatDoseAmount(change.previous),
            })}
          </Text>
        )}
        <ChangeTag change={change} />
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  texts: { alignItems: 'flex-start', gap: 2 },
});
