import { useTranslation } from 'react-i18next';

import { checkWeightPlausibility } from '../../features/dosing';
import { getWeightAnswers } from '../../features/profileForm';
import { useLocalDate } from '../../features/store';
import { formatAge } from '../../shared/datetime';
import { formatWeight } from '../../shared/format';
import type { Profile, WeightUnit } from '../../shared/schemas';
import { useQuestion } from '../../shared/ui';

type ConfirmWeight = (
  person: Pick<Profile, 'weightKg' | 'birthDate'>,
  enteredUnit: WeightUnit,
) => Promise<number | undefined>;

/** Returns a function that queries an unusual weight, and resolves with the kg to store, or `undefined` to keep editing. */
export function useWeightQuestion(): ConfirmWeight {
  const { t } = useTranslation('profile', { keyPrefix: 'weightQuestion' });
  const localDate = useLocalDate();
  const askQuestion = useQuestion();

  return async ({ weightKg, birthDate }, enteredUnit) => {
    const check = checkWeightPlausibility({
      weightKg,
      birthDate,
      enteredUnit,
      localDate,
    });
    if (check.status === 'plausible') {
      return weightKg;
    }
    const weight = formatWeight(weightKg, enteredUnit);
    const suggested = check.status === 'otherUnit' ? check : null;
    return askQuestion({
      icon: 'scale',
      title: suggested
        ? t('otherUnitTitle', {
            weight: formatWeight(suggested.weightKg, suggested.unit),
          })
        : t('implausibleTitle'),
      message: t('message', { weight, age: formatAge(birthDate, localDate) }),
      answers: getWeightAnswers({ weightKg, unit: enteredUnit }, suggested),
    });
  };
}
