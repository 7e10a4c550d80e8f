import type { DoseEntry, Drug, Profile } from '../../shared/schemas';

export type DosingProfile = Pick<
  Profile,
  'birthDate' | 'weightKg' | 'isAdultOverride'
> & { excludedDrugs?: readonly Drug[] };

export type DoseRecord = Pick<DoseEntry, 'drug' | 'givenAt' | 'mg'>;

/** The fields of a `Strength` or `Product` that determine an amount. */
export type DosingStrength =
  | { form: 'liquid'; mgPerMl: number }
  | { form: 'tablet' | 'suppository'; mgPerUnit: number };

export type Contraindication = 'excluded' | 'age' | 'weight';

export type LimitsInput = {
  profile: DosingProfile;
  drug: Drug;
  /** The device's calendar date, `YYYY-MM-DD`, which determines the age. */
  localDate: string;
};
