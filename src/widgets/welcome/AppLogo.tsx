import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../shared/theme';

const SIZE = 104;

/** The thermometer of assets/icon.svg, in the same coordinates. */
export function AppLogo(): ReactElement {
  const { colors } = useTheme();
  const [handColor] = colors.buttonGradient;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="18 18 72 72">
        <Path
          d="M47 34.5a7 7 0 0 1 14 0V51.4a4 4 0 0 0 1.5 3.1A13.9 13.9 0 1 1 45.5 54.5a4 4 0 0 0 1.5-3.1Z"
          fill={colors.onGradient}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M66 34.5h6.5M66 40.5h3.5M66 46.5h6.5"
            stroke={colors.onGradient}
            strokeWidth={2.6}
          />
          <Path
            d="M54 39V65.5L59.4 69.6"
            stroke={handColor}
            strokeWidth={3.8}
          />
        </G>
        <G fill={handColor}>
          <Circle cx={44.4} cy={65.5} r={1.05} />
          <Circle cx={54} cy={75.1} r={1.05} />
          <Circle cx={63.6} cy={65.5} r={1.05} />
        </G>
      </Svg>
    </View>
  );
}
