import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  createStyles,
  durations,
  radii,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '../../theme';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';
import { useToastInset } from '../toast/ToastProvider';

const DIAMETER = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * spacing.lg;

type Props = { label: string; onPress: () => void };

/** It rises above the toasts. */
export function FloatingAddButton({ label, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const toastInset = useToastInset();
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(-toastInset, { duration: durations.normal }) },
    ],
  }));
  return (
    <Animated.View style={[styles.anchor, liftStyle]}>
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <GradientFill gradient={colors.buttonGradient} />
        <Icon name="plus" size={28} color="onGradient" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(() => ({
  anchor: {
    position: 'absolute',
    right: SCREEN_GUTTER + spacing.xs,
    bottom: spacing.lg,
  },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
}));
