import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type EntryText,
  formatDose,
  formatDrugTotal,
  formatEntry,
  formatInstant,
  type ReportDay,
  type ReportFormat,
} from '../../features/report';
import { formatTemperature } from '../../features/temperature';
import { formatDate } from '../../shared/datetime';
import { DRUGS } from '../../shared/schemas';
import { spacing } from '../../shared/theme';
import { Text } from '../../shared/ui';
import type { PreviewRow } from './previewRows';
import { TableRow } from './TableRow';

type Props = { row: PreviewRow; format: ReportFormat };

type TotalsProps = { day: ReportDay; format: ReportFormat };

function EntryRow(text: EntryText): ReactElement {
  const { time, title, detail, weightBasis, reasons, note } = text;
  const isReading = weightBasis === null;
  return (
    <TableRow
      title={isReading ? `${title} · ${detail}` : title}
      trailingText={time}
    >
      {!isReading && (
        <Text variant="caption" color="textSecondary">
          {detail}
          {'\n'}
          {weightBasis}
        </Text>
      )}
      {reasons.map(reason => (
        <Text key={reason.title} variant="caption">
          <Text variant="caption" weight="semibold" color="danger">
            {reason.title}:
          </Text>{' '}
          {reason.detail}
        </Text>
      ))}
      {note && <Text variant="caption">{note}</Text>}
    </TableRow>
  );
}

function TotalsRow({ day, format }: TotalsProps): ReactElement {
  const { t } = useTranslation(['report', 'format']);
  const { settings, locale } = format;
  const temperature =
    day.peak && formatTemperature(day.peak, settings.tempUnit);
  return (
    <TableRow
      title={formatDate(day.date, 'weekdayMedium', locale)}
      trailingText={temperature && t('peakTemperature', { temperature })}
    >
      {DRUGS.filter(drug => day.totals[drug].doseCount > 0).map(drug => (
        <Text key={drug} variant="caption">
          <Text variant="caption" weight="semibold" color={drug}>
            {t(`format:drug.${drug}`)}
          </Text>{' '}
          {formatDrugTotal(day.totals[drug]).join(' · ')}
        </Text>
      ))}
    </TableRow>
  );
}

export function PreviewRowView({ row, format }: Props): ReactElement {
  const { locale } = format;
  switch (row.kind) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Text role="heading" variant="body" weight="bold">
            {row.title}
          </Text>
          {row.caption && (
            <Text variant="caption" color="textSecondary">
              {row.caption}
            </Text>
          )}
        </View>
      );
    case 'flagged': {
      const { dose, assessment } = row.flagged;
      return (
        <EntryRow
          {...formatDose(dose, assessment, locale)}
          time={formatInstant(Date.parse(dose.givenAt), locale)}
        />
      );
    }
    case 'totals':
      return <TotalsRow day={row.day} format={format} />;
    case 'date':
      return (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="accent"
          style={styles.date}
        >
          {formatDate(row.date, 'weekdayMedium', locale)}
        </Text>
      );
    case 'entry':
      return <EntryRow {...formatEntry(row.entry, format)} />;
  }
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  date: { paddingVertical: spacing.sm },
});
