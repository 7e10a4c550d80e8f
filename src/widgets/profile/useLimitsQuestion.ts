import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ADULT_RULES } from '../../features/dosing';
import { useSettings } from '../../features/store';
import { formatWeight } from '../../shared/format';
import type { Profile } from '../../shared/schemas';
import { useQuestion } from '../../shared/ui';

type AskLimits = (
  profile: Pick<Profile, 'name' | 'weightKg'>,
) => Promise<boolean | undefined>;

/** Returns a function that resolves with the `isAdultOverride` to store, or `undefined` on dismissal. */
export function useLimitsQuestion(): AskLimits {
  const { t } = useTranslation('profile', { keyPrefix: 'limitsQuestion' });
  const { weightUnit } = useSettings();
  const askQuestion = useQuestion();
  return useCallback(
    ({ name, weightKg }) =>
      askQuestion({
        icon: 'scale',
        title: t('title', { name }),
        message: t('message', {
          name,
          weight: formatWeight(weightKg, weightUnit),
          threshold: formatWeight(ADULT_RULES.choiceBelowWeightKg, weightUnit),
        }),
        answers: [
          { value: false, title: t('byWeight'), variant: 'primary' },
          { value: true, title: t('adult'), variant: 'secondary' },
        ],
      }),
    [askQuestion, t, weightUnit],
  );
}
