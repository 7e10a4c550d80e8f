import { compareKeys, indexById } from '../../../shared/collections';
import { BADGE_COUNT, DRUGS, type Profile } from '../../../shared/schemas';
import { findLeastUsedBadgeIndex } from '../records/queries';

/** The `isAdultOverride` values, from the lowest limits to the highest. */
const OVERRIDES_BY_STRICTNESS = [false, null, true];

/** On a tie, the lower weight wins. */
function pickLaterWeight(left: Profile, right: Profile): Profile {
  if (left.weightUpdatedAt === right.weightUpdatedAt) {
    return left.weightKg <= right.weightKg ? left : right;
  }
  return left.weightUpdatedAt > right.weightUpdatedAt ? left : right;
}

/** The later value wins, but "automatic" never replaces "by weight". On a tie, the stricter wins. */
function mergeAdultOverride(earlier: Profile, later: Profile): boolean | null {
  if (earlier.updatedAt === later.updatedAt) {
    const overrides = [earlier.isAdultOverride, later.isAdultOverride];
    return OVERRIDES_BY_STRICTNESS.find(value => overrides.includes(value))!;
  }
  return (
    later.isAdultOverride ?? (earlier.isAdultOverride === false ? false : null)
  );
}

/** The fields that affect a dose do not depend on the order of the arguments. */
export function mergeProfile(local: Profile, incoming: Profile): Profile {
  const isIncomingLater =
    compareKeys(
      [incoming.updatedAt, incoming.birthDate, incoming.name],
      [local.updatedAt, local.birthDate, local.name],
    ) > 0;
  const [earlier, later] = isIncomingLater
    ? [local, incoming]
    : [incoming, local];
  const { weightKg, weightUpdatedAt } = pickLaterWeight(local, incoming);
  const excludedDrugs = [...local.excludedDrugs, ...incoming.excludedDrugs];
  const localIds = local.preselectedProductIds;
  const incomingIds = incoming.preselectedProductIds;
  return {
    ...local,
    name: later.name,
    birthDate: later.birthDate,
    weightKg,
    weightUpdatedAt,
    isAdultOverride: mergeAdultOverride(earlier, later),
    excludedDrugs: DRUGS.filter(drug => excludedDrugs.includes(drug)),
    preselectedProductIds: {
      paracetamol: incomingIds.paracetamol ?? localIds.paracetamol,
      ibuprofen: incomingIds.ibuprofen ?? localIds.ibuprofen,
    },
    updatedAt: later.updatedAt,
  };
}

/** While unused badges remain, an added person gets one that nobody here has. */
function assignBadge(
  profile: Profile,
  profilesById: Map<string, Profile>,
): Profile {
  if (profilesById.size >= BADGE_COUNT) {
    return profile;
  }
  const profiles = [...profilesById.values()];
  return profiles.some(({ badgeIndex }) => badgeIndex === profile.badgeIndex)
    ? { ...profile, badgeIndex: findLeastUsedBadgeIndex(profiles) }
    : profile;
}

/** A matched incoming profile must already have its local id. */
export function mergeProfiles(
  localProfiles: Profile[],
  incomingProfiles: Profile[],
): Map<string, Profile> {
  const profilesById = indexById(localProfiles);
  for (const incoming of incomingProfiles) {
    const local = profilesById.get(incoming.id);
    profilesById.set(
      incoming.id,
      local
        ? mergeProfile(local, incoming)
        : assignBadge(incoming, profilesById),
    );
  }
  return profilesById;
}
