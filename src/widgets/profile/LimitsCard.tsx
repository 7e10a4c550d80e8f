import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ADULT_RULES,
  canUseAdultLimits,
  hasAdultLimits,
} from '../../features/dosing';
import {
  LIMITS_CHOICES,
  type LimitsChoice,
  parseWeight,
  type ProfileFormValues,
  resolveLimitsChoice,
} from '../../features/profileForm';
import { useLocalDate } from '../../features/store';
import { formatWeight } from '../../shared/format';
import { Card, SegmentedControl, Text } from '../../shared/ui';
import { CardHeading } from './CardHeading';

type Summary =
  'unknown' | 'automaticChild' | 'automaticAdult' | 'child' | 'adult';

function getSummary(
  choice: LimitsChoice,
  birthDate: string,
  weightKg: number | null,
  today: string,
): Summary {
  if (choice !== 'automatic') {
    return choice;
  }
  if (birthDate === '' || weightKg === null) {
    return 'unknown';
  }
  return hasAdultLimits({ birthDate, weightKg, isAdultOverride: null }, today)
    ? 'automaticAdult'
    : 'automaticChild';
}

export function LimitsCard(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'limits' });
  const today = useLocalDate();
  const { field } = useController<ProfileFormValues, 'limits'>({
    name: 'limits',
  });
  const [birthDate, weight] = useWatch<
    ProfileFormValues,
    ['birthDate', 'weight']
  >({
    name: ['birthDate', 'weight'],
  });
  const { weightKg } = parseWeight(weight);
  const choice = resolveLimitsChoice(field.value, weightKg);
  const isAdultUnavailable = weightKg !== null && !canUseAdultLimits(weightKg);

  return (
    <Card>
      <CardHeading
        title={t('title')}
        description={t(
          `summary.${getSummary(choice, birthDate, weightKg, today)}`,
        )}
      />
      <SegmentedControl
        label={t('title')}
        segments={LIMITS_CHOICES.map(value => ({
          value,
          title: t(value),
          isDisabled: value === 'adult' && isAdultUnavailable,
        }))}
        value={choice}
        onChange={field.onChange}
      />
      {isAdultUnavailable && (
        <Text variant="caption" color="textSecondary">
          {t('adultUnavailable', {
            weight: formatWeight(ADULT_RULES.minWeightKg, weight.unit),
          })}
        </Text>
      )}
    </Card>
  );
}
