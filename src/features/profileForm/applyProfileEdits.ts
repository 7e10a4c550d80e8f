import { shallowEqual } from 'react-redux';

import type { Profile } from '../../shared/schemas';
import type { ProfileFields } from '../store';
import type { ProfileFormFields } from './profileForm';

/**
 * Returns `current` with only the fields that the user changed from `initial` or typed again.
 * An import can change the profile while its form is open, and must not be overwritten.
 */
export function applyProfileEdits(
  current: Profile,
  initial: Profile,
  { isWeightTyped, ...formFields }: ProfileFormFields,
): ProfileFields {
  const edits = Object.entries(formFields).filter(
    ([key, value]) =>
      (key === 'weightKg' && isWeightTyped) ||
      !shallowEqual(value, initial[key as keyof ProfileFields]),
  );
  return { ...current, ...Object.fromEntries(edits) };
}
