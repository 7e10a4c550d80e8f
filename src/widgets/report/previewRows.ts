import {
  type FlaggedDose,
  formatTotalsNote,
  type Report,
  type ReportDay,
  type ReportEntry,
} from '../../features/report';
import { i18n } from '../../shared/i18n';

export type PreviewRow = { key: string } & (
  | { kind: 'heading'; title: string; caption?: string }
  | { kind: 'flagged'; flagged: FlaggedDose }
  | { kind: 'totals'; day: ReportDay }
  | { kind: 'date'; date: string }
  | { kind: 'entry'; entry: ReportEntry }
);

function createHeading(title: string, caption?: string): PreviewRow {
  return { kind: 'heading', key: title, title, caption };
}

function createDayRows({ date, entries }: ReportDay): PreviewRow[] {
  return [
    { kind: 'date', key: date, date },
    ...entries.map((entry): PreviewRow => ({
      kind: 'entry',
      key: entry.kind === 'dose' ? entry.dose.id : entry.temperature.id,
      entry,
    })),
  ];
}

/** The tables of `report` as one list. Rows hold no formatted text, so only the visible ones are formatted. */
export function createPreviewRows(report: Report): PreviewRow[] {
  const { flaggedDoses, days } = report;
  return [
    createHeading(
      i18n.t('report:flagged.title'),
      flaggedDoses.length === 0 ? i18n.t('report:flagged.none') : undefined,
    ),
    ...flaggedDoses.map((flagged): PreviewRow => ({
      kind: 'flagged',
      key: `flagged-${flagged.dose.id}`,
      flagged,
    })),
    createHeading(i18n.t('report:totals.title'), formatTotalsNote(report)),
    ...[...days].reverse().map((day): PreviewRow => ({
      kind: 'totals',
      key: `totals-${day.date}`,
      day,
    })),
    createHeading(i18n.t('report:entries.title')),
    ...days.flatMap(createDayRows),
  ];
}
