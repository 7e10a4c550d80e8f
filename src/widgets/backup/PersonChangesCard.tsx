import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeCounts,
  describeProfileChanges,
  type PersonChanges,
} from '../../features/backup';
import {
  useDeviceLocale,
  useLocalDate,
  useSettings,
} from '../../features/store';
import { formatAgeAndWeight } from '../../shared/format';
import { Notice, PersonBadge, Text } from '../../shared/ui';
import { ViolationNotice } from '../common/ViolationNotice';
import { BadgeRow } from './BadgeRow';
import { DoseChangeRow } from './DoseChangeRow';
import { OutlinedCard } from './OutlinedCard';

type Props = { changes: PersonChanges };

export function PersonChangesCard({ changes }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const locale = useDeviceLocale();
  const localDate = useLocalDate();
  const { weightUnit } = useSettings();
  const { profile, previous, counts, recentDoses, severity } = changes;
  const ageAndWeight = formatAgeAndWeight(profile, localDate, weightUnit);
  const countsText = describeCounts(counts);
  const profileChanges = describeProfileChanges(changes, locale, weightUnit);

  return (
    <OutlinedCard>
      <BadgeRow
        isHeading
        badge={<PersonBadge profile={profile} />}
        title={profile.name}
        descriptions={[
          previous
            ? ageAndWeight
            : `${t('preview.newPerson')} · ${ageAndWeight}`,
        ]}
      />
      {severity !== 'none' && (
        <ViolationNotice isAnnounced name={profile.name} severity={severity} />
      )}
      {countsText !== '' && <Text weight="medium">{countsText}</Text>}
      {profileChanges.length > 0 && (
        <Notice
          tone="warning"
          icon="pencil"
          message={profileChanges.join('\n')}
        />
      )}
      {recentDoses.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('preview.recentDoses')}
        </Text>
      )}
      {recentDoses.map(change => (
        <DoseChangeRow key={change.dose.id} change={change} />
      ))}
    </OutlinedCard>
  );
}
