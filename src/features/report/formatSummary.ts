import {
  formatAge,
  formatDate,
  formatDateRange,
  formatDuration,
  getLocalDate,
  truncateToMinute,
} from '../../shared/datetime';
import {
  formatInlineDrugName,
  formatMg,
  formatWeight,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { type Drug, DRUGS } from '../../shared/schemas';
import { formatTemperature } from '../temperature';
import { formatInstant } from './formatRows';
import { getDateRange, getTimeRange } from './period';
import type { Report } from './types';

export type KeyFigure = { label: string; value: string; details: string[] };

type TimeFormatter = (epochMs: number) => string;

export type SummaryText = {
  period: string;
  age: string;
  weight: string;
  /** Null when the profile excludes no drug. */
  exclusions: string | null;
  episodeNote: string | null;
  keyFigures: KeyFigure[];
};

/** Adds the age at `periodEndDate` where it differs from today's. */
function formatAgeLine(
  { profile, locale }: Report,
  today: string,
  periodEndDate: string,
): string {
  const age = formatAge(profile.birthDate, today);
  const periodAge = formatAge(profile.birthDate, periodEndDate);
  return i18n.t(age === periodAge ? 'report:age' : 'report:ageWithEarlier', {
    age,
    periodAge,
    birthDate: formatDate(profile.birthDate, 'medium', locale),
  });
}

/** Always includes kg, the unit of the mg/kg figures. */
function formatWeightLine({ profile, settings, locale }: Report): string {
  const weighedAtMs = Date.parse(profile.weightUpdatedAt);
  const weighedDate = getLocalDate(weighedAtMs, locale.timeZone);
  return i18n.t(`report:weight.${settings.weightUnit}`, {
    kg: formatWeight(profile.weightKg, 'kg'),
    lb: formatWeight(profile.weightKg, 'lb'),
    date: formatDate(weighedDate, 'medium', locale),
  });
}

function formatExclusions({ profile, locale }: Report): string | null {
  const drugs = profile.excludedDrugs
    .map(drug => formatInlineDrugName(drug, locale.region))
    .join(', ');
  return drugs ? i18n.t('report:exclusions', { drugs }) : null;
}

function formatPeak(
  { peak, settings }: Report,
  formatTime: TimeFormatter,
): KeyFigure {
  const label = i18n.t('report:peak');
  if (!peak) {
    return { label, value: i18n.t('report:noReadings'), details: [] };
  }
  return {
    label,
    value: formatTemperature(peak, settings.tempUnit),
    details: [formatTime(Date.parse(peak.takenAt))],
  };
}

function formatPeriodDuration(
  { period, chart }: Report,
  nowMs: number,
  formatTime: TimeFormatter,
): KeyFigure {
  const label = i18n.t('report:duration.label');
  if (period.kind === 'dates') {
    return {
      label,
      value: formatDuration(chart.range.toMs - chart.range.fromMs),
      details: [i18n.t('report:duration.ofEntries')],
    };
  }
  const startMs = Date.parse(period.episode.startedAt);
  const { endedAt } = period.episode;
  const endMs = endedAt ? Date.parse(endedAt) : truncateToMinute(nowMs);
  return {
    label,
    value: formatDuration(endMs - startMs),
    details: [
      i18n.t('report:duration.from', { time: formatTime(startMs) }),
      endedAt
        ? i18n.t('report:duration.to', {
            time: formatTime(endMs),
          })
        : i18n.t('report:duration.ongoing'),
    ],
  };
}

function formatLastDose(
  report: Report,
  drug: Drug,
  formatTime: TimeFormatter,
): KeyFigure {
  const { locale } = report;
  const dose = report.lastDoses[drug];
  const count = report.doseCounts[drug];
  const label = i18n.t('report:lastDose.label', {
    drug: formatInlineDrugName(drug, locale.region),
  });
  if (!dose) {
    return { label, value: i18n.t('report:none'), details: [] };
  }
  const { fromMs } = getTimeRange(report.period, locale.timeZone);
  const source =
    Date.parse(dose.givenAt) < fromMs ? 'beforePeriod' : 'otherEpisode';
  return {
    label,
    value: formatMg(dose.mg),
    details: [
      formatTime(Date.parse(dose.givenAt)),
      count === 0
        ? i18n.t(`report:lastDose.${source}`)
        : i18n.t('report:lastDose.periodCount', { count }),
    ],
  };
}

/** The only part of a report that depends on the current time. */
export function formatSummary(report: Report, nowMs: number): SummaryText {
  const { period, locale } = report;
  const today = getLocalDate(nowMs, locale.timeZone);
  const { startDate, endDate } = getDateRange(period, today, locale.timeZone);
  const isSingleYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const formatTime: TimeFormatter = epochMs =>
    formatInstant(
      epochMs,
      locale,
      isSingleYear ? 'weekdayDayMonth' : 'weekdayMedium',
    );
  return {
    period: formatDateRange(startDate, endDate, 'medium', locale),
    age: formatAgeLine(report, today, endDate),
    weight: formatWeightLine(report),
    exclusions: formatExclusions(report),
    episodeNote: period.kind === 'episode' ? period.episode.note : null,
    keyFigures: [
      formatPeak(report, formatTime),
      formatPeriodDuration(report, nowMs, formatTime),
      ...DRUGS.map(drug => formatLastDose(report, drug, formatTime)),
    ],
  };
}
