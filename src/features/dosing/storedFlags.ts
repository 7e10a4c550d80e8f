import type { DoseEntry, FlagReason } from '../../shared/schemas';
import { assessAgainstLimits, type DoseAssessment } from './assessment';

/** Stored timestamps have a fixed width, so string order equals time order. */
function precedesDose(other: DoseEntry, dose: DoseEntry): boolean {
  if (other.givenAt === dose.givenAt && other.loggedAt === dose.loggedAt) {
    return other.id < dose.id;
  }
  return other.givenAt < dose.givenAt || other.loggedAt < dose.loggedAt;
}

/**
 * Checks `dose` against the doses given or logged before it, by the limits that it keeps.
 * `profileDoses` may contain `dose`, and needs only the doses within 24 h of it.
 */
export function assessStoredDose(
  dose: DoseEntry,
  profileDoses: readonly DoseEntry[],
): DoseAssessment {
  const precedingDoses = profileDoses.filter(
    other => other.id !== dose.id && precedesDose(other, dose),
  );
  return assessAgainstLimits(dose, precedingDoses, dose.limits);
}

export function findStoredFlagReasons(
  dose: DoseEntry,
  profileDoses: readonly DoseEntry[],
): FlagReason[] {
  return assessStoredDose(dose, profileDoses).reasons;
}
