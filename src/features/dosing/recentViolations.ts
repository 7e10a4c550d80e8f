import { assessDose } from './assessment';
import { applyDefaultLimitsChoice } from './limits';
import type { DoseRecord, DosingProfile } from './types';

/** `urgent` is an overdose that needs a doctor or poison line now. */
export type ViolationSeverity = 'none' | 'violation' | 'urgent';

type Input = {
  profile: DosingProfile;
  localDate: string;
  /** The doses to assess. Each is also an item of `doses`. */
  candidateDoses: readonly DoseRecord[];
  doses: readonly DoseRecord[];
};

/**
 * Assesses given doses against the doses on both sides, by the person's present limits.
 * Unlike a stored flag, this finds an overdose that an import or a corrected weight reveals.
 */
export function findWorstSeverity({
  profile,
  localDate,
  candidateDoses,
  doses,
}: Input): ViolationSeverity {
  const assessments = candidateDoses.map(candidateDose =>
    assessDose({
      profile: applyDefaultLimitsChoice(profile, localDate),
      localDate,
      candidateDose,
      drug: candidateDose.drug,
      doses: doses.filter(dose => dose !== candidateDose),
    }),
  );
  if (assessments.some(({ isUrgent }) => isUrgent)) {
    return 'urgent';
  }
  return assessments.some(({ reasons }) => reasons.length > 0)
    ? 'violation'
    : 'none';
}
