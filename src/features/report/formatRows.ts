import {
  type DateStyle,
  type DeviceLocale,
  formatDate,
  formatDuration,
  formatTime,
  getLocalDate,
} from '../../shared/datetime';
import { formatDoseAmount, formatMg, formatWeight } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { formatNumber } from '../../shared/numbers';
import type { DoseEntry, FlagReason } from '../../shared/schemas';
import type { DoseAssessment } from '../dosing';
import { formatTemperature, getTemperatureBand } from '../temperature';
import type {
  DrugTotal,
  FlaggedDose,
  ReportEntry,
  ReportFormat,
} from './types';

export type ReasonText = { title: string; detail: string };

export type EntryText = {
  time: string;
  /** "38.5 °C" or "Paracetamol". */
  title: string;
  /** The band of a reading, or the amount and strength of a dose. */
  detail: string;
  /** "15 mg/kg at 16 kg". Null for a reading. */
  weightBasis: string | null;
  reasons: ReasonText[];
  note: string | null;
};

/** "Tue 12 Jan 2027, 14:00". */
export function formatInstant(
  epochMs: number,
  locale: DeviceLocale,
  dateStyle: DateStyle = 'weekdayMedium',
): string {
  const date = getLocalDate(epochMs, locale.timeZone);
  return i18n.t('report:instant', {
    date: formatDate(date, dateStyle, locale),
    time: formatTime(epochMs, locale),
  });
}

function formatMgPerKg(mgPerKg: number): string {
  return i18n.t('report:mgPerKg', { value: formatNumber(mgPerKg, 1) });
}

/** The cells of a daily total: "2 doses", "480 mg", "30 mg/kg". Empty without a dose. */
export function formatDrugTotal(total: DrugTotal): string[] {
  return total.doseCount === 0
    ? []
    : [
        i18n.t('report:doseCount', { count: total.doseCount }),
        formatMg(total.mg),
        formatMgPerKg(total.mgPerKg),
      ];
}

function formatReasonDetail(
  reason: FlagReason,
  { dose, assessment }: FlaggedDose,
): string {
  const { limits, conflictingDose, windowTotalMg } = assessment;
  switch (reason) {
    case 'contraindicated':
      return i18n.t('report:reason.contraindicated');
    case 'dailyMax':
      return i18n.t('report:reason.dailyMax', {
        doses: i18n.t('report:doseCount', {
          count: assessment.windowDoseCount,
        }),
        mg: formatMg(windowTotalMg),
        mgPerKg: formatMgPerKg(windowTotalMg / dose.weightKgAtDose),
        maxDoses: i18n.t('report:doseCount', { count: limits.dailyMaxCount }),
        maxMg: formatMg(limits.dailyMaxMg),
      });
    case 'singleMax':
      return i18n.t('report:reason.singleMax', {
        mg: formatMg(dose.mg),
        maxMg: formatMg(limits.singleMaxMg),
      });
    case 'early':
      return i18n.t(`report:reason.early.${conflictingDose!.position}`, {
        gap: formatDuration(conflictingDose!.gapMs),
        hours: limits.intervalHours,
      });
  }
}

function formatReasons(flagged: FlaggedDose): ReasonText[] {
  return flagged.assessment.reasons.map(reason => ({
    title: i18n.t(`format:flagReason.${reason}`),
    detail: formatReasonDetail(reason, flagged),
  }));
}

export function formatDose(
  dose: DoseEntry,
  assessment: DoseAssessment | null,
  locale: DeviceLocale,
): EntryText {
  return {
    time: formatTime(Date.parse(dose.givenAt), locale),
    title: i18n.t(`format:drug.${dose.drug}`),
    detail: formatDoseAmount(dose),
    weightBasis: i18n.t('report:weightBasis', {
      mgPerKg: formatMgPerKg(dose.mg / dose.weightKgAtDose),
      weight: formatWeight(dose.weightKgAtDose, 'kg'),
    }),
    reasons: assessment ? formatReasons({ dose, assessment }) : [],
    note: dose.note,
  };
}

export function formatEntry(
  entry: ReportEntry,
  { settings, locale }: ReportFormat,
): EntryText {
  if (entry.kind === 'dose') {
    return formatDose(entry.dose, entry.assessment, locale);
  }
  const { temperature } = entry;
  const band = getTemperatureBand(
    temperature.celsius,
    settings.feverThresholdC,
  );
  return {
    time: formatTime(entry.atMs, locale),
    title: formatTemperature(temperature, settings.tempUnit),
    detail: i18n.t(`temperature:band.${band}`),
    weightBasis: null,
    reasons: [],
    note: temperature.note,
  };
}
