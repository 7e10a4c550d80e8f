import { type ReactElement, useId } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { FONT_FAMILY, fontWeights, useTheme } from '../../theme';

type Props = {
  /** The outline, in a 100 × 100 box. */
  path: string;
  hue: string;
  initial: string;
  size: number;
};

/** Decorative: the text beside it carries the name. */
export function Badge({ path, hue, initial, size }: Props): ReactElement {
  const gradientId = useId();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={hue} stopOpacity={0.5} />
            <Stop offset={1} stopColor={hue} stopOpacity={0.15} />
          </LinearGradient>
        </Defs>
        <Path d={path} fill={`url(#${gradientId})`} />
      </Svg>
      <NativeText
        allowFontScaling={false}
        style={[
          styles.initial,
          { fontSize: size * 0.4, color: colors.textPrimary },
        ]}
      >
        {initial}
      </NativeText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: FONT_FAMILY, fontWeight: fontWeights.bold },
});
