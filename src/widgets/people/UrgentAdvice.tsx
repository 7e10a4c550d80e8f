import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalDate } from '../../features/store';
import { getReadingAdvice } from '../../features/temperature';
import { getAgeInMonths } from '../../shared/datetime';
import type { Profile, TemperatureEntry } from '../../shared/schemas';
import { Notice } from '../../shared/ui';

type Props = { profile: Profile; latest: TemperatureEntry };

/** The band ignores age, so a baby's card could otherwise read "Normal" at a dangerous temperature. */
export function UrgentAdvice({ profile, latest }: Props): ReactElement | null {
  const { t } = useTranslation('temperature');
  const ageInMonths = getAgeInMonths(profile.birthDate, useLocalDate());
  const advice = getReadingAdvice({ celsius: latest.celsius, ageInMonths });
  return advice?.severity === 'urgent' ? (
    <Notice tone="danger" isUrgent message={t(`advice.${advice.id}`)} />
  ) : null;
}
