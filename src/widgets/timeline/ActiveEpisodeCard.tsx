import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../shared/ui';
import { EpisodeNoteRow } from './EpisodeNoteRow';
import { type EpisodeProps, useEpisodeActions } from './useEpisodeActions';

type Props = EpisodeProps & { hasEntries: boolean };

export function ActiveEpisodeCard({
  hasEntries,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation('timeline');
  const { requestReset } = useEpisodeActions(props);
  return (
    <ListCard>
      <EpisodeNoteRow {...props} />
      {hasEntries && (
        <ListRow
          isDestructive
          icon="rotate-ccw"
          title={t('reset.action')}
          onPress={requestReset}
        />
      )}
    </ListCard>
  );
}
