import type { DeviceLocale } from '../../shared/datetime';
import type {
  DoseEntry,
  Drug,
  Episode,
  Profile,
  Settings,
  TemperatureEntry,
} from '../../shared/schemas';
import type { ChartEntries, TimeRange } from '../chart';
import type { DoseAssessment } from '../dosing';

/** Local dates, both inclusive. */
export type DateRange = { startDate: string; endDate: string };

export type ReportPeriod =
  { kind: 'episode'; episode: Episode } | ({ kind: 'dates' } & DateRange);

/** The unit and locale preferences with which a report is formatted. */
export type ReportFormat = {
  settings: Pick<Settings, 'tempUnit' | 'weightUnit' | 'feverThresholdC'>;
  locale: DeviceLocale;
};

export type FlaggedDose = { dose: DoseEntry; assessment: DoseAssessment };

export type ReportEntry = { atMs: number } & (
  | { kind: 'temperature'; temperature: TemperatureEntry }
  | { kind: 'dose'; dose: DoseEntry; assessment: DoseAssessment | null }
);

export type DrugTotal = { doseCount: number; mg: number; mgPerKg: number };

export type ReportDay = {
  date: string;
  /** Oldest first. */
  entries: ReportEntry[];
  peak: TemperatureEntry | null;
  /** All of the person's doses on `date`, including those of other episodes. */
  totals: Record<Drug, DrugTotal>;
};

export type ReportChart = ChartEntries & {
  /** From the first to the last entry. */
  range: TimeRange;
  isCondensed: boolean;
};

/** The model of both the preview and the PDF. Every list is oldest first. */
export type Report = ReportFormat & {
  profile: Profile;
  period: ReportPeriod;
  chart: ReportChart;
  doseCounts: Record<Drug, number>;
  peak: TemperatureEntry | null;
  /** Falls back to a dose in the 24 h before the period, which still counts towards the limits. */
  lastDoses: Record<Drug, DoseEntry | null>;
  flaggedDoses: FlaggedDose[];
  /** Only days with an entry. */
  days: ReportDay[];
  /** How many doses in the totals of `days` belong to another episode than `period`. */
  otherEpisodeDoseCount: number;
};
