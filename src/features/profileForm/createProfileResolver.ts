import type { Resolver } from 'react-hook-form';

import type { Profile } from '../../shared/schemas';
import {
  createProfileFormSchema,
  type ProfileFormFields,
  type ProfileFormValues,
} from './profileForm';

/** `@hookform/resolvers` would do this, but it makes Metro bundle react-hook-form twice. */
export function createProfileResolver(
  today: string,
  otherProfiles: readonly Profile[],
): Resolver<ProfileFormValues, unknown, ProfileFormFields> {
  return values => {
    const result = createProfileFormSchema(today, otherProfiles).safeParse(
      values,
    );
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors = result.error.issues.map(({ path, code, message }) => [
      path[0],
      { type: code, message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}
