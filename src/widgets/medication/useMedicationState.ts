import { useTranslation } from 'react-i18next';

import type { DoseStatus } from '../../features/dosing';
import { type Availability, selectAvailability } from '../../features/people';
import {
  selectDoseStatus,
  selectNowMs,
  useAppSelector,
  useDeviceLocale,
} from '../../features/store';
import { formatDuration, formatTimeWithDay } from '../../shared/datetime';
import type { Drug } from '../../shared/schemas';
import type { ToneName } from '../../shared/theme';

const TONE_BY_AVAILABILITY: Record<Availability, ToneName> = {
  notSuitable: 'danger',
  clockSkew: 'warning',
  atLimit: 'high',
  waiting: 'accent',
  unknown: 'warning',
  allowed: 'success',
  unused: 'neutral',
};

export type MedicationState = {
  status: DoseStatus;
  availability: Availability;
  tone: ToneName;
  /** Set while a countdown runs. */
  wait: { duration: string; time: string } | null;
  /** "next dose allowed in 1 hour 20 minutes. At 14:00" */
  spokenAvailability: string;
};

/** What the tile and the pill both show. A minute tick renders the caller only while a countdown runs. */
export function useMedicationState(
  profileId: string,
  drug: Drug,
): MedicationState | null {
  const { t } = useTranslation('dashboard', { keyPrefix: 'spoken' });
  const locale = useDeviceLocale();
  const status = useAppSelector(state =>
    selectDoseStatus(state, profileId, drug),
  );
  const availability = useAppSelector(state =>
    selectAvailability(state, profileId, drug),
  );
  const isWaiting = availability === 'waiting' || availability === 'atLimit';
  const nowMs = useAppSelector(state =>
    isWaiting ? selectNowMs(state) : null,
  );

  if (!status || !availability) {
    return null;
  }
  const state = {
    status,
    availability,
    tone: TONE_BY_AVAILABILITY[availability],
  };
  if (nowMs === null || status.nextAllowedAtMs === null) {
    return { ...state, wait: null, spokenAvailability: t(availability) };
  }
  const waitMs = status.nextAllowedAtMs - nowMs;
  const time = formatTimeWithDay(status.nextAllowedAtMs, nowMs, locale);
  const spokenWait = t(availability, {
    duration: formatDuration(waitMs, 'spoken'),
  });
  return {
    ...state,
    wait: { duration: formatDuration(waitMs), time },
    spokenAvailability: `${spokenWait}. ${t('time', { time })}`,
  };
}
