import { DAY_MS } from '../../shared/datetime';
import type {
  DoseEntry,
  Drug,
  Profile,
  TemperatureEntry,
} from '../../shared/schemas';
import { findEntriesRange, type TimeRange } from '../chart';
import { DOSE_WINDOW_MS } from '../dosing';
import type { RecordsState } from '../store';
import { findPeakTemperature } from '../temperature';
import { selectChartEntries } from './chartEntries';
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

const getGivenAtMs = (dose: DoseEntry): number => Date.parse(dose.givenAt);
const getTakenAtMs = (temperature: TemperatureEntry): number =>
  Date.parse(temperature.takenAt);

/** Oldest first. Each group is sorted, so one that lies outside the range is skipped unread. */
function collectEntries<Entry>(
  groups: Entry[][],
  getAtMs: (entry: Entry) => number,
  { fromMs, toMs }: TimeRange,
): Entry[] {
  const overlapsRange = (first?: Entry, last?: Entry): boolean =>
    first !== undefined &&
    last !== undefined &&
    getAtMs(last) >= fromMs &&
    getAtMs(first) <= toMs;
  return groups
    .filter(group => overlapsRange(group[0], group.at(-1)))
    .flatMap(group => group.filter(entry => overlapsRange(entry, entry)))
    .sort((left, right) => getAtMs(left) - getAtMs(right));
}

/** Oldest first. Within one minute a reading precedes a dose. */
function mergeEntries(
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
      atMs: getTakenAtMs(temperature),
      temperature,
    })),
    ...doses.map((dose): ReportEntry => ({
      kind: 'dose',
      atMs: getGivenAtMs(dose),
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

  const collectPeriodEntries = <Entry>(
    entriesByEpisodeId: Record<string, Entry[]>,
    getAtMs: (entry: Entry) => number,
  ): Entry[] =>
    period.kind === 'episode'
      ? (entriesByEpisodeId[period.episode.id] ?? [])
      : collectEntries(
          episodeIds.map(id => entriesByEpisodeId[id] ?? []),
          getAtMs,
          range,
        );
  const doses = collectPeriodEntries(records.dosesByEpisodeId, getGivenAtMs);
  const temperatures = collectPeriodEntries(
    records.temperaturesByEpisodeId,
    getTakenAtMs,
  );
  const entriesRange = findEntriesRange({ temperatures, doses });
  if (!entriesRange) {
    return null;
  }

  const profileDoses = collectEntries(
    episodeIds.map(id => records.dosesByEpisodeId[id] ?? []),
    getGivenAtMs,
    {
      fromMs: range.fromMs - CONTEXT_MARGIN_MS,
      toMs: range.toMs + CONTEXT_MARGIN_MS,
    },
  );
  const flaggedDoses = assessFlaggedDoses(doses, profileDoses);
  const entries = mergeEntries(temperatures, doses, flaggedDoses);
  const days = createDays(entries, profileDoses, locale.timeZone);
  const totalledDoseCount = days.reduce(
    (count, { totals }) =>
      count + totals.paracetamol.doseCount + totals.ibuprofen.doseCount,
    0,
  );
  // A doctor needs the last dose even if another episode holds it.
  const countingDoses = collectEntries([profileDoses], getGivenAtMs, {
    fromMs: range.fromMs - DOSE_WINDOW_MS,
    toMs: range.toMs,
  });
  const findLastDose = (drug: Drug): DoseEntry | null =>
    countingDoses.filter(dose => dose.drug === drug).at(-1) ?? null;

  return {
    ...request,
    chart: selectChartEntries({ temperatures, doses }, entriesRange),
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
