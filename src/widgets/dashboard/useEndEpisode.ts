import { useTranslation } from 'react-i18next';

import { endEpisode, useAppDispatch } from '../../features/store';
import type { Episode, Profile } from '../../shared/schemas';
import { useUndoToast } from '../common/useUndoToast';

/** Returns a function that ends an episode at `endedAtMs` (by default now) and offers Undo. */
export function useEndEpisode(): (
  profile: Profile,
  episode: Episode,
  endedAtMs?: number,
) => void {
  const { t } = useTranslation('dashboard');
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  return ({ name }, episode, endedAtMs) =>
    showUndoToast(
      t('episodeEnded', { name }),
      dispatch(endEpisode(episode.id, endedAtMs)),
    );
}
