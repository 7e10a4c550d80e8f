import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, durations, radii, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export type Segment<Value> = {
  value: Value;
  title: string;
  isDisabled?: boolean;
};

type Props<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  /** For titles of a few characters, such as units: the control keeps its own width and never stacks. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  isCompact = false,
  style,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText, fontScale } = useTheme();
  const isStacked = isLargeText && !isCompact;
  const segmentPercent = 100 / segments.length;
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * segmentPercent}%` as const, {
      duration: durations.normal,
    }),
  }));
  const compactWidth = segments.length * (32 + 20 * Math.min(fontScale, 2.2));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isStacked && styles.row,
        isCompact && { width: compactWidth },
        style,
      ]}
    >
      {!isStacked && (
        <Animated.View
          style={[
            styles.thumbFrame,
            { width: `${segmentPercent}%` },
            thumbStyle,
          ]}
        >
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {segments.map((segment, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={segment.value}
            label={segment.title}
            role="radio"
            aria-checked={isSelected}
            isDisabled={segment.isDisabled}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, !isStacked && styles.equalWidth]}
          >
            {isStacked && isSelected && <View style={styles.thumb} />}
            <Text
              isCentered
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {segment.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.control, backgroundColor: colors.progressTrack },
  row: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  equalWidth: { flex: 1 },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0 },
  thumb: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.control - spacing.xs,
    backgroundColor: colors.surface,
  },
}));
