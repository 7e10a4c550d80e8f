import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectEpisodeDoses,
  selectEpisodeTemperatures,
  useAppSelector,
  useLocalDate,
  useSettings,
} from '../../features/store';
import {
  getDurationAdvice,
  getReadingAdvice,
} from '../../features/temperature';
import { getAgeInMonths } from '../../shared/datetime';
import type { Episode, Profile } from '../../shared/schemas';
import { AdviceNotice } from '../guidance/AdviceNotice';

type Props = { profile: Profile; episode: Episode };

/** Advice on the latest reading and on the length of the episode. */
export function EpisodeAdvice({ profile, episode }: Props): ReactElement {
  const { t } = useTranslation('temperature');
  const { feverThresholdC: thresholdC } = useSettings();
  const ageInMonths = getAgeInMonths(profile.birthDate, useLocalDate());
  const temperatures = useAppSelector(state =>
    selectEpisodeTemperatures(state, episode.id),
  );
  const doses = useAppSelector(state => selectEpisodeDoses(state, episode.id));
  const latest = temperatures.at(-1);
  const adviceList = [
    latest && getReadingAdvice({ celsius: latest.celsius, ageInMonths }),
    getDurationAdvice({ temperatures, doses, ageInMonths, thresholdC }),
  ];

  return (
    <>
      {adviceList.map(
        advice =>
          advice && (
            <AdviceNotice
              key={advice.id}
              message={t(`advice.${advice.id}`)}
              severity={advice.severity}
            />
          ),
      )}
    </>
  );
}
