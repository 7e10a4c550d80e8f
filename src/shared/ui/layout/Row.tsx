import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, useTheme } from '../../theme';

type Props = ViewProps & {
  gap?: number;
  /** At large text the children stack, either at their own width or at the full width. */
  stacking?: 'start' | 'stretch';
  wraps?: boolean;
};

export function Row({
  gap = spacing.sm,
  stacking,
  wraps = false,
  style,
  ...viewProps
}: Props): ReactElement {
  const { isLargeText } = useTheme();
  const direction = isLargeText && stacking ? styles[stacking] : styles.row;
  return (
    <View
      {...viewProps}
      style={[direction, wraps && styles.wrapping, { gap }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  start: { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
  wrapping: { flexWrap: 'wrap' },
});
