import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useSheets } from '../../shared/ui';
import { EpisodeNoteSheet } from './EpisodeNoteSheet';
import type { EpisodeProps } from './useEpisodeActions';

export function EpisodeNoteRow(props: EpisodeProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { openSheet } = useSheets();
  const { note, profileId } = props.episode;

  function openNoteSheet(): void {
    openSheet(close => <EpisodeNoteSheet {...props} onDone={close} />, {
      profileId,
    });
  }

  return (
    <ListRow
      icon="square-pen"
      title={note ? t('note.title') : t('note.add')}
      description={note ?? undefined}
      onPress={openNoteSheet}
    />
  );
}
