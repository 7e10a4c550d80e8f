import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../features/store';
import {
  formatTemperature,
  HIGH_BAND_MIN_CELSIUS,
  VERY_HIGH_BAND_MIN_CELSIUS,
} from '../../features/temperature';
import { TONE_BY_BAND } from '../common/temperatureBands';
import { FigureTiles } from '../guidance/FigureTiles';

/** Where each fever band starts, at the user's threshold. */
export function BandScale(): ReactElement {
  const { t } = useTranslation('temperature');
  const { feverThresholdC, tempUnit } = useSettings();
  const bandStarts = [
    { band: 'fever', celsius: feverThresholdC },
    { band: 'high', celsius: HIGH_BAND_MIN_CELSIUS },
    { band: 'veryHigh', celsius: VERY_HIGH_BAND_MIN_CELSIUS },
  ] as const;
  return (
    <FigureTiles
      figures={bandStarts.map(({ band, celsius }) => ({
        value: formatTemperature({ celsius }, tempUnit),
        label: t(`band.${band}`),
        tone: TONE_BY_BAND[band],
      }))}
    />
  );
}
