import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { createStyles, radii, spacing } from '../../theme';

const HANDLE = { height: 4, marginTop: 10, marginBottom: spacing.xs };

export const HANDLE_HEIGHT =
  HANDLE.marginTop + HANDLE.height + HANDLE.marginBottom;
/** The gap between the status bar and a sheet of full height. */
export const SHEET_TOP_MARGIN = spacing.sm;

type BackdropProps = {
  /** From -1 (closed) to 0 (open). */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
};

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BackdropProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.value + 1,
  }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  handle: {
    ...HANDLE,
    alignSelf: 'center',
    width: 36,
    borderRadius: radii.round,
    backgroundColor: colors.iconMuted,
  },
}));
