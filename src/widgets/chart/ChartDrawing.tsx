import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { type ChartGeometry, getChartItemId } from '../../features/chart';
import type { TemperatureBand } from '../../features/temperature';
import { hues, useTheme } from '../../shared/theme';
import { TONE_BY_BAND } from '../common/temperatureBands';
import { MarkerDrawing } from './MarkerDrawing';
import { SvgLabel } from './SvgLabel';

const HUE_BY_BAND: Record<TemperatureBand, string> = {
  low: hues.red,
  normal: hues.teal,
  fever: hues.yellow,
  high: hues.orange,
  veryHigh: hues.red,
};

type Props = { geometry: ChartGeometry };

function Axes({ geometry }: Props): ReactElement {
  const { colors } = useTheme();
  const { plot, fontSize, thresholdY, temperatureTicks, timeTicks } = geometry;
  return (
    <G>
      {geometry.bands.map(({ band, y, height }) => (
        <Rect
          key={band}
          x={plot.left}
          y={y}
          width={plot.right - plot.left}
          height={height}
          fill={colors.tones[TONE_BY_BAND[band]].tint}
          fillOpacity={0.7}
        />
      ))}
      {temperatureTicks.map(({ y }) => (
        <Line
          key={y}
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={colors.iconMuted}
          strokeOpacity={0.4}
        />
      ))}
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={thresholdY}
        y2={thresholdY}
        stroke={colors.tones.warning.text}
        strokeDasharray="3 4"
      />
      {[...temperatureTicks, ...timeTicks].map(({ label }) => (
        <SvgLabel
          key={`${label.x},${label.y}`}
          label={label}
          fontSize={fontSize}
          color={colors.textSecondary}
        />
      ))}
    </G>
  );
}

function Readings({ geometry }: Props): ReactElement {
  const { colors } = useTheme();
  const { pointRadius, peakLabel } = geometry;
  return (
    <G>
      <Path
        d={geometry.gapPath}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.5}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      <Path
        d={geometry.solidPath}
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={Math.max(1, pointRadius * 0.42)}
        strokeLinecap="round"
      />
      {geometry.points.map(point => (
        <Circle
          key={getChartItemId(point)}
          cx={point.x}
          cy={point.y}
          r={pointRadius + 0.5}
          fill={HUE_BY_BAND[point.band]}
          stroke={colors.surface}
          strokeWidth={pointRadius / 3}
        />
      ))}
      {peakLabel && (
        <SvgLabel
          isBold
          label={peakLabel}
          fontSize={geometry.fontSize}
          color={colors.tones[TONE_BY_BAND[peakLabel.band]].text}
        />
      )}
    </G>
  );
}

/** Hidden from screen readers, because SVG shapes are not accessible on Android. */
export const ChartDrawing = memo(function Drawing({
  geometry,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={geometry.width} height={geometry.height}>
        <Axes geometry={geometry} />
        {geometry.markers.map(marker => (
          <Path
            key={getChartItemId(marker)}
            d={marker.stemPath}
            stroke={hues[marker.drug]}
            strokeOpacity={marker.doses.length === 1 ? 0.22 : 0.9}
          />
        ))}
        <Readings geometry={geometry} />
        {geometry.markers.map(marker => (
          <MarkerDrawing
            key={getChartItemId(marker)}
            marker={marker}
            fontSize={geometry.markerFontSize}
          />
        ))}
      </Svg>
    </View>
  );
});
