import type { DoseEntry, Profile } from '../../shared/schemas';
import type { ViolationSeverity } from '../dosing';

const PROFILE_FIELDS = [
  'name',
  'birthDate',
  'weightKg',
  'weightUpdatedAt',
  'isAdultOverride',
  'excludedDrugs',
] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

export const COUNT_NAMES = [
  'addedDoses',
  'addedTemperatures',
  'addedEpisodes',
  'editedEntries',
  'endedEpisodes',
  'reopenedEpisodes',
  'editedEpisodes',
] as const;
export type CountName = (typeof COUNT_NAMES)[number];

export type RecentDoseChange = { dose: DoseEntry } & (
  | { kind: 'added'; isLikelyDuplicate: boolean }
  | { kind: 'edited'; previous: DoseEntry }
  | { kind: 'movedFrom' | 'movedTo'; otherName: string }
);

export type PersonChanges = {
  profile: Profile;
  /** `undefined` for a new person. */
  previous: Profile | undefined;
  changedFields: ProfileField[];
  counts: Partial<Record<CountName, number>>;
  /** The changes to doses that are or were in the last 24 h, newest first. */
  recentDoses: RecentDoseChange[];
  /** The worst violation among `recentDoses`, with both phones' doses counted. */
  severity: ViolationSeverity;
};

export function findChangedFields(
  previous: Profile,
  profile: Profile,
): ProfileField[] {
  return PROFILE_FIELDS.filter(field =>
    field === 'excludedDrugs'
      ? profile[field].some(drug => !previous[field].includes(drug))
      : profile[field] !== previous[field],
  );
}

export function createPersonChanges(
  previous: Profile | undefined,
  profile: Profile,
): PersonChanges {
  const changedFields = previous ? findChangedFields(previous, profile) : [];
  return {
    profile,
    previous,
    changedFields,
    counts: {},
    recentDoses: [],
    severity: 'none',
  };
}

export function incrementCount(
  { counts }: PersonChanges,
  name: CountName,
): void {
  counts[name] = (counts[name] ?? 0) + 1;
}
