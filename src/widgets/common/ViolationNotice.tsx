import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViolationSeverity } from '../../features/dosing';
import { Notice } from '../../shared/ui';

type Props = {
  name: string;
  severity: Exclude<ViolationSeverity, 'none'>;
  isAnnounced: boolean;
};

/** What to do about doses that have already been given. */
export function ViolationNotice({
  name,
  severity,
  isAnnounced,
}: Props): ReactElement {
  const { t } = useTranslation('dose', { keyPrefix: 'given' });
  return (
    <Notice
      isAnnounced={isAnnounced}
      tone="danger"
      isUrgent={severity === 'urgent'}
      icon={severity === 'urgent' ? 'phone' : 'triangle-alert'}
      title={t(`${severity}.title`, { name })}
      message={t(`${severity}.message`, { name })}
    />
  );
}
