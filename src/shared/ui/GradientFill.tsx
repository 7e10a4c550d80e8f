import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Gradient } from '../theme';

type Props = {
  gradient: Gradient;
  opacities?: readonly [start: number, end: number];
};

/** Fills its parent, which sets `overflow: 'hidden'` to round the corners. */
export function GradientFill({
  gradient,
  opacities = [1, 1],
}: Props): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop
              offset={0}
              stopColor={gradient[0]}
              stopOpacity={opacities[0]}
            />
            <Stop
              offset={1}
              stopColor={gradient[1]}
              stopOpacity={opacities[1]}
            />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
