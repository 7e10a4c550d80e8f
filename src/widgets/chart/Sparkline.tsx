import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { computeSparkline } from '../../features/chart';
import type { TemperatureEntry } from '../../shared/schemas';

const DOT_RADIUS = 4;

type Props = {
  /** Oldest first. */
  temperatures: readonly TemperatureEntry[];
  color: string;
  width: number;
  height: number;
};

/** Decorative: the text beside it carries the values. Renders nothing for fewer than two readings. */
export function Sparkline({ color, ...input }: Props): ReactElement | null {
  const sparkline = computeSparkline({ ...input, padding: DOT_RADIUS });
  if (!sparkline) {
    return null;
  }
  const { path, lastPoint } = sparkline;
  return (
    <View aria-hidden>
      <Svg width={input.width} height={input.height}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
