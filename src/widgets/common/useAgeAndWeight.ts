import { useLocalDate, useSettings } from '../../features/store';
import { formatAgeAndWeight } from '../../shared/format';
import type { Profile } from '../../shared/schemas';

/** "4 years · 16 kg", in the user's weight unit. */
export function useAgeAndWeight(profile: Profile): string {
  return formatAgeAndWeight(profile, useLocalDate(), useSettings().weightUnit);
}
