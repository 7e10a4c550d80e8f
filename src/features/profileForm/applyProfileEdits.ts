import { shallowEqual } from 'react-redux';

import type { Profile } from '../../shared/schemas';
import type { ProfileFields } from '../store';

/**
 * Returns `current` with only the fields that the user changed from `initial`.
 * An import can change the profile while its form is open, and must not be overwritten.
 */
export function applyProfileEdits(
  current: Profile,
  initial: Profile,
  formFields: ProfileFields,
): ProfileFields {
  const edits = Object.entries(formFields).filter(
    ([key, value]) => !shallowEqual(value, initial[key as keyof ProfileFields]),
  );
  return { ...current, ...Object.fromEntries(edits) };
}
