import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectRecentDoses,
  useAppSelector,
  useDeviceLocale,
  useNowMs,
} from '../../features/store';
import { formatTimeWithDay } from '../../shared/datetime';
import { formatDrugName, formatMg } from '../../shared/format';
import type { Episode } from '../../shared/schemas';
import { Notice } from '../../shared/ui';

type Props = { episode: Episode };

/** Lists the episode's doses of the last 24 h, newest first. Renders nothing without any. */
export function ForgottenDoses({ episode }: Props): ReactElement | null {
  const { t } = useTranslation('timeline');
  const nowMs = useNowMs();
  const locale = useDeviceLocale();
  const doses = useAppSelector(state =>
    selectRecentDoses(state, episode.profileId),
  ).filter(dose => dose.episodeId === episode.id);
  if (doses.length === 0) {
    return null;
  }
  const doseLines = doses.reverse().map(dose =>
    t('forgottenDoses.dose', {
      drug: formatDrugName(dose.drug, locale.region),
      mg: formatMg(dose.mg),
      time: formatTimeWithDay(Date.parse(dose.givenAt), nowMs, locale),
    }),
  );
  return (
    <Notice
      tone="warning"
      title={t('forgottenDoses.title', { count: doses.length })}
      message={[t('forgottenDoses.message'), ...doseLines].join('\n')}
    />
  );
}
