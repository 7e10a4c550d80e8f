import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocale, useNowMs } from '../../features/store';
import { formatDuration, formatTimeWithDay } from '../../shared/datetime';
import type { ToneName } from '../../shared/theme';
import { ProgressPill } from '../../shared/ui';

type Props = { lastDoseAtMs: number; nextAllowedAtMs: number; tone?: ToneName };

/** "Next allowed at 14:00" with the countdown, filled by the share of the wait that has passed. */
export function WaitPill({
  lastDoseAtMs,
  nextAllowedAtMs,
  tone = 'accent',
}: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const locale = useDeviceLocale();
  const progress = (nowMs - lastDoseAtMs) / (nextAllowedAtMs - lastDoseAtMs);
  return (
    <ProgressPill
      icon="clock"
      tone={tone}
      title={t('nextAllowedAt', {
        time: formatTimeWithDay(nextAllowedAtMs, nowMs, locale),
      })}
      value={formatDuration(nextAllowedAtMs - nowMs)}
      progress={Math.min(1, Math.max(0, progress))}
    />
  );
}
