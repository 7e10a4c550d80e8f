import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isWeightStale, needsLimitsChoice } from '../../features/dosing';
import { selectAvailability } from '../../features/people';
import {
  confirmWeight,
  selectNowMs,
  useAppDispatch,
  useAppSelector,
  useLocalDate,
  useSettings,
} from '../../features/store';
import { formatWeight } from '../../shared/format';
import { DRUGS, type Profile } from '../../shared/schemas';
import { Button, Notice } from '../../shared/ui';
import { useDayFormatter } from '../common/useDayFormatter';
import { useLimitsChoice } from '../profile/useLimitsChoice';

type Props = { profile: Profile; onEditProfile: () => void };

/** Notices about the inputs of the dose calculation: the device's time, the weight and the limits. */
export function ProfileNotices({
  profile,
  onEditProfile,
}: Props): ReactElement {
  const { t } = useTranslation('dashboard');
  const dispatch = useAppDispatch();
  const today = useLocalDate();
  const { weightUnit } = useSettings();
  const formatDayOf = useDayFormatter();
  const ensureLimitsChoice = useLimitsChoice();
  const hasClockSkew = useAppSelector(state =>
    DRUGS.some(
      drug => selectAvailability(state, profile.id, drug) === 'clockSkew',
    ),
  );
  const hasStaleWeight = useAppSelector(state =>
    isWeightStale(profile, selectNowMs(state), today),
  );

  return (
    <>
      {hasClockSkew && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('clockSkew.title')}
          message={t('clockSkew.message')}
        />
      )}
      {hasStaleWeight && (
        <Notice
          tone="warning"
          icon="scale"
          title={t('staleWeight.title', { name: profile.name })}
          message={t('staleWeight.message', {
            date: formatDayOf(Date.parse(profile.weightUpdatedAt)),
          })}
          actions={
            <>
              <Button
                variant="surface"
                title={t('staleWeight.confirm', {
                  weight: formatWeight(profile.weightKg, weightUnit),
                })}
                onPress={() => dispatch(confirmWeight(profile.id))}
              />
              <Button
                variant="surface"
                title={t('staleWeight.update')}
                onPress={onEditProfile}
              />
            </>
          }
        />
      )}
      {needsLimitsChoice(profile, today) && (
        <Notice
          icon="scale"
          message={t('limitsChoice.message')}
          actions={
            <Button
              variant="surface"
              title={t('limitsChoice.choose')}
              onPress={() => ensureLimitsChoice(profile.id)}
            />
          }
        />
      )}
    </>
  );
}
