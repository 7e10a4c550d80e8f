import { DAY_MS } from '../../shared/datetime';
import type {
  DoseEntry,
  Drug,
  Profile,
  TemperatureEntry,
} from '../../shared/schemas';
import { findEntriesRange } from '../chart';
import { DOSE_WINDOW_MS } from '../dosing';
import {
  type Entry,
  getEntriesBetween,
  getEntryTimeMs,
  type RecordsState,
} from '../store';
import { findPeakTemperature } from '../temperature';
import { createReportChart } from './createReportChart';
import { createDays, sumDrugDoses } from './days';
import { assessFlaggedDoses } from './flaggedDoses';
import { getTimeRange } from './period';
import type {
  FlaggedDose,
  Report,
  ReportEntry,
  ReportFormat,
  ReportPeriod,
} from './types';

/** Covers the 24 h window of a flag and the rest of a 25-hour local day. */
const CONTEXT_MARGIN_MS = 2 * DAY_MS;

export type ReportRequest = ReportFormat & {
  records: RecordsState;
  profile: Profile;
  period: ReportPeriod;
};

/** Oldest first. Within one minute a reading precedes a dose. */
function createReportEntries(
  temperatures: TemperatureEntry[],
  doses: DoseEntry[],
  flaggedDoses: FlaggedDose[],
): ReportEntry[] {
  const assessmentByDose = new Map(
    flaggedDoses.map(({ dose, assessment }) => [dose, assessment]),
  );
  return [
    ...temperatures.map((temperature): ReportEntry => ({
      kind: 'temperature',
      atMs: getEntryTimeMs(temperature),
      temperature,
    })),
    ...doses.map((dose): ReportEntry => ({
      kind: 'dose',
      atMs: getEntryTimeMs(dose),
      dose,
      assessment: assessmentByDose.get(dose) ?? null,
    })),
  ].sort((left, right) => left.atMs - right.atMs);
}

/** Returns `null` when `period` holds no entry. */
export function createReport({
  records,
  ...request
}: ReportRequest): Report | null {
  const { profile, period, locale } = request;
  const range = getTimeRange(period, locale.timeZone);
  const episodeIds = records.episodeIdsByProfileId[profile.id] ?? [];

  const collectPeriodEntries = <E extends Entry>(
    entriesByEpisodeId: Record<string, E[]>,
  ): E[] =>
    period.kind === 'episode'
      ? (entriesByEpisodeId[period.episode.id] ?? [])
      : getEntriesBetween(
          episodeIds.map(id => entriesByEpisodeId[id] ?? []),
          range.fromMs,
          range.toMs,
        );
  const doses = collectPeriodEntries(records.dosesByEpisodeId);
  const temperatures = collectPeriodEntries(records.temperaturesByEpisodeId);
  const entriesRange = findEntriesRange({ temperatures, doses });
  if (!entriesRange) {
    return null;
  }

  const profileDoses = getEntriesBetween(
    episodeIds.map(id => records.dosesByEpisodeId[id] ?? []),
    range.fromMs - CONTEXT_MARGIN_MS,
    range.toMs + CONTEXT_MARGIN_MS,
  );
  const flaggedDoses = assessFlaggedDoses(doses, profileDoses);
  const entries = createReportEntries(temperatures, doses, flaggedDoses);
  const days = createDays(entries, profileDoses, locale.timeZone);
  const totalledDoseCount = days.reduce(
    (count, { totals }) =>
      count + totals.paracetamol.doseCount + totals.ibuprofen.doseCount,
    0,
  );
  // A doctor needs the last dose even if another episode holds it.
  const countingDoses = getEntriesBetween(
    [profileDoses],
    range.fromMs - DOSE_WINDOW_MS,
    range.toMs,
  );
  const findLastDose = (drug: Drug): DoseEntry | null =>
    countingDoses.filter(dose => dose.drug === drug).at(-1) ?? null;

  return {
    ...request,
    chart: createReportChart({ temperatures, doses }, entriesRange),
    doseCounts: {
      paracetamol: sumDrugDoses(doses, 'paracetamol').doseCount,
      ibuprofen: sumDrugDoses(doses, 'ibuprofen').doseCount,
    },
    peak: findPeakTemperature(temperatures),
    lastDoses: {
      paracetamol: findLastDose('paracetamol'),
      ibuprofen: findLastDose('ibuprofen'),
    },
    flaggedDoses,
    days,
    otherEpisodeDoseCount: totalledDoseCount - doses.length,
  };
}
