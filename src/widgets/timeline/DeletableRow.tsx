import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, durations } from '../../shared/theme';
import { Icon, Touchable } from '../../shared/ui';

const DELETE_DISTANCE = 88;
const ACTIVATION_DISTANCE = 12;

type Props = {
  label: string;
  hint: string;
  /** A change of identity moves the row back, because the list recycles this view for other entries. */
  resetKey: unknown;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
};

/**
 * Releasing a left swipe beyond `DELETE_DISTANCE` deletes; a shorter one moves the row back.
 * The row never rests open. `withTiming` skips the motion under Reduce Motion.
 * Screen readers get a Delete action instead.
 */
export function DeletableRow({
  label,
  hint,
  resetKey,
  onPress,
  onDelete,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const offsetX = useSharedValue(0);

  useLayoutEffect(() => offsetX.set(0), [offsetX, resetKey]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          offsetX.set(Math.min(0, translationX));
        })
        .onEnd(({ translationX }, isReleased) => {
          const timing = { duration: durations.fast };
          if (isReleased && translationX <= -DELETE_DISTANCE) {
            offsetX.set(
              withTiming(-windowWidth, timing, () => scheduleOnRN(onDelete)),
            );
          } else {
            offsetX.set(withTiming(0, timing));
          }
        }),
    [offsetX, onDelete, windowWidth],
  );
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  // Hidden at rest, so that no red shows at the antialiased corners of the card.
  const actionStyle = useAnimatedStyle(() => ({
    opacity: offsetX.get() < 0 ? 1 : 0,
  }));

  function handlePress(): void {
    // The row follows the pointer, so the release that ends a swipe is still inside it.
    if (offsetX.get() === 0) {
      onPress();
    }
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.action, actionStyle]}>
          <View style={styles.icon}>
            <Icon name="trash-2" color="onGradient" />
          </View>
        </Animated.View>
        <Animated.View style={[styles.row, rowStyle]}>
          <Touchable
            label={label}
            accessibilityHint={hint}
            accessibilityActions={[{ name: 'delete', label: t('delete') }]}
            onAccessibilityAction={onDelete}
            onPress={handlePress}
          >
            {children}
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.destructiveFill,
  },
  icon: { width: DELETE_DISTANCE, alignItems: 'center' },
  row: { backgroundColor: colors.surface },
}));
