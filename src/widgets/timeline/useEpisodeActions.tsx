import { useTranslation } from 'react-i18next';

import {
  deleteEpisode,
  endEpisode,
  reopenEpisode,
  resetEpisode,
  useAppDispatch,
  useDeviceLocale,
} from '../../features/store';
import type { Episode, Profile } from '../../shared/schemas';
import { useConfirm, useQuestion, useToasts } from '../../shared/ui';
import { useUndoToast } from '../common/useUndoToast';
import { formatEpisodeDates, getEndMs } from '../history/episodePeriod';
import { ForgottenDoses } from './ForgottenDoses';

export type EpisodeProps = { episode: Episode; profile: Profile };

type EpisodeActions = {
  requestReset(): Promise<void>;
  requestDeletion(): Promise<void>;
  requestReopening(): Promise<void>;
};

export function useEpisodeActions({
  episode,
  profile: { name },
}: EpisodeProps): EpisodeActions {
  const { t } = useTranslation(['timeline', 'common']);
  const dispatch = useAppDispatch();
  const locale = useDeviceLocale();
  const confirm = useConfirm();
  const askQuestion = useQuestion();
  const { showToast } = useToasts();
  const showUndoToast = useUndoToast();

  return {
    async requestReset() {
      const isConfirmed = await confirm({
        icon: 'rotate-ccw',
        title: t('reset.title', { name }),
        message: t('reset.message'),
        details: <ForgottenDoses episode={episode} />,
        confirmTitle: t('reset.confirm'),
      });
      if (isConfirmed) {
        dispatch(resetEpisode(episode.id));
        showToast({ message: t('reset.done') });
      }
    },

    async requestDeletion() {
      const dates = formatEpisodeDates(episode, 'medium', locale);
      const isConfirmed = await confirm({
        title: t('delete.title', { name }),
        message: t('delete.message', { dates }),
        details: <ForgottenDoses episode={episode} />,
        confirmTitle: t('common:delete'),
      });
      if (isConfirmed) {
        dispatch(deleteEpisode(episode.id));
        showToast({ message: t('delete.done') });
      }
    },

    async requestReopening() {
      if (dispatch(reopenEpisode(episode.id))) {
        showUndoToast(t('reopen.done'), () => {
          dispatch(endEpisode(episode.id, getEndMs(episode)));
        });
        return;
      }
      await askQuestion({
        icon: 'info',
        tone: 'accent',
        title: t('reopen.refusedTitle', { name }),
        message: t('reopen.refusedMessage'),
        answers: [
          { value: true, title: t('reopen.refusedAction'), variant: 'primary' },
        ],
      });
    },
  };
}
