import { groupBy } from '../../shared/collections';
import { getLocalDate } from '../../shared/datetime';
import type { DoseEntry, Drug } from '../../shared/schemas';
import { findPeakTemperature } from '../temperature';
import type { DrugTotal, ReportDay, ReportEntry } from './types';

/** Each dose is divided by its own `weightKgAtDose`, so a later weight changes no total. */
export function sumDrugDoses(
  doses: readonly DoseEntry[],
  drug: Drug,
): DrugTotal {
  const total = { doseCount: 0, mg: 0, mgPerKg: 0 };
  for (const dose of doses.filter(candidate => candidate.drug === drug)) {
    total.doseCount += 1;
    total.mg += dose.mg;
    total.mgPerKg += dose.mg / dose.weightKgAtDose;
  }
  return total;
}

/** Splits `entries`, which are oldest first, at local midnight. */
export function createDays(
  entries: readonly ReportEntry[],
  profileDoses: readonly DoseEntry[],
  timeZone: string,
): ReportDay[] {
  const entriesByDate = groupBy(entries, entry =>
    getLocalDate(entry.atMs, timeZone),
  );
  const dosesByDate = groupBy(profileDoses, dose =>
    getLocalDate(Date.parse(dose.givenAt), timeZone),
  );

  return Array.from(entriesByDate, ([date, dayEntries]) => {
    const doses = dosesByDate.get(date) ?? [];
    const temperatures = dayEntries.flatMap(entry =>
      entry.kind === 'temperature' ? entry.temperature : [],
    );
    return {
      date,
      entries: dayEntries,
      peak: findPeakTemperature(temperatures),
      totals: {
        paracetamol: sumDrugDoses(doses, 'paracetamol'),
        ibuprofen: sumDrugDoses(doses, 'ibuprofen'),
      },
    };
  });
}
