import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type ChartEntries,
  computeChartGeometry,
  DEFAULT_CHART_FONT_SIZE,
  type TimeRange,
} from '../../features/chart';
import { useDeviceLocale, useSettings } from '../../features/store';
import { textVariants, useTheme } from '../../shared/theme';
import { ChartDrawing } from './ChartDrawing';
import { ChartOverlay } from './ChartOverlay';

const DEFAULT_HEIGHT = 220;

type Props = ChartEntries & {
  range: TimeRange;
  /** At the default text size. The chart grows with its text. */
  height?: number;
  /** Adds a spoken label to each point and marker, and selection by tap. Otherwise the chart is one image. */
  isInteractive?: boolean;
};

/** Fills the width of its parent, and draws in the user's unit, fever threshold and time zone. */
export function TemperatureChart({
  temperatures,
  doses,
  range: { fromMs, toMs },
  height: baseHeight = DEFAULT_HEIGHT,
  isInteractive = false,
}: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { tempUnit, feverThresholdC } = useSettings();
  const locale = useDeviceLocale();
  const scale = Math.min(useTheme().fontScale, textVariants.tabLabel.maxScale);
  const height = baseHeight * scale;
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () =>
      width > 0
        ? computeChartGeometry({
            temperatures,
            doses,
            range: { fromMs, toMs },
            width,
            height,
            unit: tempUnit,
            thresholdC: feverThresholdC,
            locale,
            fontSize: DEFAULT_CHART_FONT_SIZE * scale,
          })
        : null,
    [
      temperatures,
      doses,
      fromMs,
      toMs,
      width,
      height,
      tempUnit,
      feverThresholdC,
      locale,
      scale,
    ],
  );
  const summary = t('summary', {
    readings: t('readingCount', { count: temperatures.length }),
    doses: t('doseCount', { count: doses.length }),
  });

  return (
    <View
      accessible={!isInteractive}
      role={isInteractive ? 'group' : 'img'}
      aria-label={isInteractive ? t('title') : summary}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {geometry && <ChartDrawing geometry={geometry} />}
      {geometry && isInteractive && <ChartOverlay geometry={geometry} />}
    </View>
  );
}
