import { useTranslation } from 'react-i18next';

import { selectSettings, useAppSelector } from '../../features/store';
import {
  getTemperatureBand,
  type TemperatureBand,
} from '../../features/temperature';
import type { ToneName } from '../../shared/theme';

export const TONE_BY_BAND: Record<TemperatureBand, ToneName> = {
  low: 'danger',
  normal: 'success',
  fever: 'warning',
  high: 'high',
  veryHigh: 'danger',
};

export type BandAppearance = { title: string; tone: ToneName };

/** The name and tone of the band of `celsius`, at the user's threshold. Spread it into a `Tag`. */
export function useBandAppearance(celsius: number): BandAppearance {
  const { t } = useTranslation('temperature');
  const thresholdC = useAppSelector(
    state => selectSettings(state).feverThresholdC,
  );
  const band = getTemperatureBand(celsius, thresholdC);
  return { title: t(`band.${band}`), tone: TONE_BY_BAND[band] };
}
