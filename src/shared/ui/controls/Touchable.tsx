import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TOUCH_TARGET } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'aria-label' | 'disabled'> & {
  /** What a screen reader says. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Added to the usual press feedback. */
  pressedStyle?: StyleProp<ViewStyle>;
};

/** The base of every control: a name, a role, a 48-point target and press feedback. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  pressedStyle,
  ...pressableProps
}: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && [styles.pressed, pressedStyle],
        pressed && !isMotionReduced && styles.pressedScale,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.72 },
  pressedScale: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
