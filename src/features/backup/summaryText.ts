import { type DeviceLocale, formatDate } from '../../shared/datetime';
import {
  capitalizeFirstLetter,
  formatInlineDrugName,
  formatWeight,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { Profile, WeightUnit } from '../../shared/schemas';
import {
  COUNT_NAMES,
  type PersonChanges,
  type ProfileField,
} from './personChanges';

/** "2 new doses, 1 new temperature"; empty without counts. */
export function describeCounts(counts: PersonChanges['counts']): string {
  const texts = COUNT_NAMES.flatMap(name => {
    const count = counts[name];
    return count ? i18n.t(`backup:preview.count.${name}`, { count }) : [];
  });
  return capitalizeFirstLetter(texts.join(', '));
}

function describeLimits({ isAdultOverride }: Profile): string {
  if (isAdultOverride === null) {
    return i18n.t('backup:preview.limits.automatic');
  }
  return i18n.t(
    `backup:preview.limits.${isAdultOverride ? 'adult' : 'byWeight'}`,
  );
}

function listShownFields({
  profile,
  previous,
  changedFields,
}: PersonChanges): ProfileField[] {
  if (!previous) {
    return profile.excludedDrugs.length > 0 ? ['excludedDrugs'] : [];
  }
  return changedFields.includes('weightKg')
    ? changedFields.filter(field => field !== 'weightUpdatedAt')
    : changedFields;
}

/** One line for each changed field. For a new person, only their exclusions. */
export function describeProfileChanges(
  changes: PersonChanges,
  locale: DeviceLocale,
  weightUnit: WeightUnit,
): string[] {
  const describeWeight = ({ weightKg }: Profile): string =>
    formatWeight(weightKg, weightUnit);
  const formatters: Record<ProfileField, (profile: Profile) => string> = {
    name: ({ name }) => name,
    birthDate: ({ birthDate }) => formatDate(birthDate, 'medium', locale),
    weightKg: describeWeight,
    weightUpdatedAt: describeWeight,
    isAdultOverride: describeLimits,
    excludedDrugs: ({ excludedDrugs }) =>
      excludedDrugs
        .map(drug => formatInlineDrugName(drug, locale.region))
        .join(', '),
  };
  const { profile, previous = profile } = changes;
  return listShownFields(changes).map(field =>
    i18n.t(`backup:preview.field.${field}`, {
      before: formatters[field](previous),
      after: formatters[field](profile),
    }),
  );
}
