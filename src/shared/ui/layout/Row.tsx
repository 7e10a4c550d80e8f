import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, useTheme } from '../../theme';

type Props = ViewProps & {
  gap?: number;
  /** Between wrapped or stacked lines. It defaults to `gap`. */
  rowGap?: number;
  /** At large text the children stack, either at their own width or at the full width. */
  stacking?: 'start' | 'stretch';
  wraps?: boolean;
};

export function Row({
  gap = spacing.sm,
  rowGap = gap,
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
      style={[
        direction,
        wraps && styles.wrapping,
        { columnGap: gap, rowGap },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  start: { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
  wrapping: { flexWrap: 'wrap' },
});
