import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { needsLimitsChoice } from '../../features/dosing';
import {
  applyProfileEdits,
  type ProfileFormFields,
} from '../../features/profileForm';
import {
  addProfile,
  confirmWeight,
  updateProfile,
  useAppDispatch,
  useLocalDate,
} from '../../features/store';
import type { Profile, WeightUnit } from '../../shared/schemas';
import { useToasts } from '../../shared/ui';
import { useLimitsQuestion } from './useLimitsQuestion';
import { useWeightQuestion } from './useWeightQuestion';

type SaveProfile = (
  fields: ProfileFormFields,
  enteredUnit: WeightUnit,
) => Promise<boolean>;

/** Returns a function that asks the safety questions, then stores the person. It resolves with whether it stored. */
export function useSaveProfile(profile: Profile | undefined): SaveProfile {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const today = useLocalDate();
  const { showToast } = useToasts();
  const askWeight = useWeightQuestion();
  const askLimits = useLimitsQuestion();
  const [initialProfile] = useState(profile);

  return async (formFields, enteredUnit) => {
    const typedFields =
      profile && initialProfile
        ? applyProfileEdits(profile, initialProfile, formFields)
        : formFields;
    const isWeightKnown =
      profile?.weightKg === typedFields.weightKg &&
      profile.birthDate === typedFields.birthDate;
    const weightKg = isWeightKnown
      ? typedFields.weightKg
      : await askWeight(typedFields, enteredUnit);
    if (weightKg === undefined) {
      return false;
    }

    const weighedFields = { ...typedFields, weightKg };
    const isAdultOverride = needsLimitsChoice(weighedFields, today)
      ? await askLimits(weighedFields)
      : weighedFields.isAdultOverride;
    if (isAdultOverride === undefined) {
      return false;
    }

    const fields = { ...weighedFields, isAdultOverride };
    if (profile) {
      dispatch(updateProfile(profile.id, fields));
      if (formFields.isWeightTyped && weightKg === profile.weightKg) {
        dispatch(confirmWeight(profile.id));
      }
      showToast({ message: t('saved', { name: fields.name }) });
    } else {
      dispatch(addProfile(fields));
    }
    return true;
  };
}
