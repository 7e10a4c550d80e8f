import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { findWorstSeverity } from '../../features/dosing';
import {
  selectRecentDoses,
  useAppSelector,
  useLocalDate,
} from '../../features/store';
import type { Profile } from '../../shared/schemas';
import { ViolationNotice } from './ViolationNotice';

type Props = { profile: Profile };

/** People stays mounted under the Dashboard, so only the focused screen announces, each time it gains focus. */
function UrgentNotice({ name }: { name: string }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ViolationNotice name={name} severity="urgent" isAnnounced={isFocused} />
  );
}

/** Shown while the doses of the last 24 h are an overdose at the person's present weight. */
export function OverdoseNotice({ profile }: Props): ReactElement | null {
  const localDate = useLocalDate();
  const doses = useAppSelector(state => selectRecentDoses(state, profile.id));
  const severity = findWorstSeverity({
    profile,
    localDate,
    doses,
    candidateDoses: doses,
  });
  return severity === 'urgent' ? <UrgentNotice name={profile.name} /> : null;
}
